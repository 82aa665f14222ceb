import { getMediaOrigin } from '../../fakes/discussions/sampleFiles';
import type { Preview } from '../Preview';
import { seedDemoCommunities } from '../steps/discussions';
import { selectMenuItem } from '../steps/selectMenuItem';
import { holdRequests } from '../steps/serverFaults';

async function captureNewThread(preview: Preview): Promise<void> {
  const { t } = preview;
  await preview.pressButton(t('discussions.threads.new'));
  await preview.capture('discussionsComposer-empty');
  await preview.enterText(
    t('discussions.composer.body'),
    'Is this the model that we need for the survey data?',
  );
  const releaseUpload = await holdRequests(preview, 'media');
  await preview.setOnline(false);
  await preview.pressButton(t('discussions.attachments.kinds.image'));
  await preview.capture('discussionsComposer-offline');
  await preview.setOnline(true);
  await preview.capture('discussionsComposer-uploading');
  releaseUpload();
  await preview.pressButton(t('discussions.attachments.kinds.voice'));
  await preview.capture('discussionsComposer-recording');
  await preview.pressButton(t('discussions.composer.stopRecording'));
  await preview.capture('discussionsComposer-attachments');
  await preview.pressButton(t('discussions.composer.post'));
}

async function captureReply(preview: Preview): Promise<void> {
  const { t } = preview;
  await preview.pressButton(t('discussions.composer.record'));
  await preview.capture('discussionsComposer-reply-recording');
  await preview.pressButton(t('discussions.composer.stopRecording'));
  await preview.capture('discussionsComposer-reply-preview');

  await fetch(`${getMediaOrigin()}/failure`, { method: 'PUT' });
  await selectMenuItem(
    preview,
    t('discussions.composer.attach'),
    t('discussions.attachments.kinds.image'),
  );
  await preview.waitForText(t('discussions.composer.uploadFailed'));
  await fetch(`${getMediaOrigin()}/failure`, { method: 'DELETE' });
  await preview.enterText(t('discussions.composer.reply'), 'Here is a sharper photo.');
  await preview.page.evaluate(() => (window.belfry.voiceAudio.isMicrophoneGranted = false));
  await selectMenuItem(
    preview,
    t('discussions.composer.attach'),
    t('discussions.attachments.kinds.voice'),
  );
  await preview.capture('discussionsComposer-problems');
}

async function captureClosedThread(preview: Preview): Promise<void> {
  const { t } = preview;
  await selectMenuItem(preview, t('discussions.post.ownMenu'), t('common.delete'));
  await preview.capture('discussionsComposer-delete');
  await preview.pressButton(t('common.delete'));
  await preview.waitForText(t('discussions.post.unavailable.title'));
  await preview.capture('discussionsComposer-closed-thread');
}

export async function runScenario(preview: Preview): Promise<void> {
  const { t } = preview;
  const userId = await preview.signIn();
  await preview.skipOnboarding();
  await seedDemoCommunities(preview, userId, 'student');
  await preview.openTab('Discuss');
  await preview.pressButton(/^Statistics/);
  await captureNewThread(preview);

  await selectMenuItem(preview, t('discussions.post.ownMenu'), t('common.edit'));
  await preview.capture('discussionsComposer-edit');
  await preview.enterText(t('discussions.composer.body'), 'One more question. '.repeat(215));
  await preview.capture('discussionsComposer-too-long');
  await preview.pressButton(t('common.close'));
  await preview.pressButton(t('common.discard'));
  await preview.pressButton(t('discussions.threads.replyButton', { count: 0 }));
  await captureReply(preview);
  await captureClosedThread(preview);
}
