import { getConnectionId } from '@belfry/core/model/connection';
import { FieldValue } from 'firebase-admin/firestore';

import { getMediaOrigin } from '../../fakes/discussions/sampleFiles';
import type { Preview } from '../Preview';
import { captureLoadStates, captureOffline } from '../steps/captureLoadStates';
import { seedDemoCommunities } from '../steps/discussions';
import { selectMenuItem } from '../steps/selectMenuItem';
import { holdRequests, refuseFirestoreAccess } from '../steps/serverFaults';

async function captureCommunities(preview: Preview): Promise<void> {
  const { t } = preview;
  await captureLoadStates(preview, 'discussionsStates-communities', () =>
    preview.openTab('Discuss'),
  );
  await preview.waitForText(t('discussions.communities.members', { count: 16 }));
  await captureOffline(preview, 'discussionsStates-communities-stored');

  await captureLoadStates(preview, 'discussionsStates-blocked', () =>
    selectMenuItem(preview, t('common.more'), t('discussions.block.listTitle')),
  );
  await preview.waitForText(t('discussions.block.empty.title'));
  await preview.capture('discussionsStates-blocked-empty');
  await preview.pressButton(t('common.back'));
}

async function captureThreads(preview: Preview): Promise<void> {
  const staleBanner = preview.findText(preview.t('common.stale.notUpdating'));
  await captureLoadStates(preview, 'discussionsStates-threads', () =>
    preview.pressButton(/^Databases/),
  );
  await preview.waitForText('Does the grade');

  const restoreAccess = await refuseFirestoreAccess(preview);
  await captureOffline(preview, 'discussionsStates-threads-stored');
  await staleBanner.waitFor();
  await preview.capture('discussionsStates-threads-not-updating');
  await restoreAccess();
  await staleBanner.waitFor({ state: 'hidden' });
}

async function captureThread(preview: Preview): Promise<void> {
  const { t } = preview;
  await preview.page.route(`${getMediaOrigin()}/**`, (route) => route.abort());
  const releasePhoto = await holdRequests(preview, 'media');
  const releasePosts = await holdRequests(preview, 'firestore');
  await preview.findText('Does the grade').click();
  await preview.capture('discussionsStates-thread-loading');
  await captureOffline(preview, 'discussionsStates-thread-offline');
  releasePosts();
  await preview.waitForText('On the relationship, as');
  await preview.capture('discussionsStates-thread-photo-loading');

  await preview.pressButton(t('discussions.attachments.viewPhoto'));
  await preview.capture('discussionsStates-photo-loading');
  releasePhoto();
  await preview.waitForText(t('common.errors.unexpectedTitle'));
  await preview.capture('discussionsStates-photo-failed');
  await preview.pressButton(t('common.close'));
}

async function captureReplyEditing(preview: Preview): Promise<void> {
  const { t } = preview;
  await preview.enterText(t('discussions.composer.reply'), 'That settles it.');
  await preview.pressButton(t('discussions.composer.send'));
  await preview.page.getByRole('button', { name: t('discussions.post.ownMenu') }).waitFor();
  await preview.findText(t('discussions.queue.pending')).waitFor({ state: 'hidden' });
  const releaseRequests = await holdRequests(preview, 'firestore');
  await selectMenuItem(preview, t('discussions.post.ownMenu'), t('common.edit'));
  await preview.capture('discussionsStates-edit-loading');
  await captureOffline(preview, 'discussionsStates-edit-offline');
  releaseRequests();
  await preview.pressButton(t('common.close'));
}

export async function runScenario(preview: Preview): Promise<void> {
  const { t, backend } = preview;
  const userId = await preview.signIn();
  await preview.skipOnboarding();
  const [university] = await seedDemoCommunities(preview, userId, 'student');
  await preview.page.getByRole('button', { name: 'Favourites' }).waitFor();
  await captureCommunities(preview);

  await holdRequests(preview, 'functions');
  await preview.findText(new RegExp(`^${t('discussions.communities.join')}$`)).click();
  await preview.capture('discussionsStates-joining');

  await captureThreads(preview);
  await captureThread(preview);
  await captureReplyEditing(preview);

  await backend.services.firestore
    .doc(`connections/${getConnectionId(userId, university?.id ?? '')}`)
    .update({ deleted: true, updatedAt: FieldValue.serverTimestamp() });
  await preview.waitForText(t('discussions.access.disconnectedTitle'));
  await preview.capture('discussionsStates-disconnected');
}
