import type { Preview } from '../Preview';
import { capturePending } from '../steps/capturePending';
import { captureLoadStates, captureOffline } from '../steps/captureLoadStates';
import { seedDemoCommunities } from '../steps/discussions';

export async function runScenario(preview: Preview): Promise<void> {
  const { t } = preview;
  const userId = await preview.signIn();
  await preview.skipOnboarding();
  await seedDemoCommunities(preview, userId, 'moderator');
  await preview.openTab('Discuss');
  await preview.pressButton(/^Linear Algebra/);
  await preview.waitForText('Problem 3');
  await preview.capture('discussionsModeration-community');

  await preview.setOnline(false);
  await preview.pressButton(t('discussions.moderation.review'));
  await preview.capture('discussionsModeration-reports-offline');
  await preview.setOnline(true);
  await preview.waitForText(t('discussions.moderation.actions.restore'));
  await preview.capture('discussionsModeration-reports');
  await captureOffline(preview, 'discussionsModeration-reports-stored');
  await captureLoadStates(preview, 'discussionsModeration-hidden', () =>
    preview.selectOption(t('discussions.moderation.hiddenPosts.title')),
  );
  await preview.waitForText('Deals4Students');
  await preview.capture('discussionsModeration-hidden');
  await preview.pressButton(t('discussions.moderation.openThread'));
  await preview.pressButton(t('discussions.post.menu', { name: 'Deals4Students' }));
  await preview.capture('discussionsModeration-thread');
  await preview.page.keyboard.press('Escape');
  await preview.pressButton(t('common.back'));

  await capturePending(preview, 'discussionsModeration-restoring', 'functions', () =>
    preview.pressButton(t('discussions.moderation.actions.restore')),
  );
  await preview.waitForText(t('discussions.moderation.hiddenPosts.emptyTitle'));
  await preview.capture('discussionsModeration-hidden-empty');
}
