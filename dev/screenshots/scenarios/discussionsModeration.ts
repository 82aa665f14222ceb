import type { Preview } from '../Preview';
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

  await preview.pressButton(t('discussions.moderation.review'));
  await preview.waitForText(t('discussions.moderation.actions.restore'));
  await preview.capture('discussionsModeration-reports');
  await preview.selectOption(t('discussions.moderation.hiddenPosts.title'));
  await preview.capture('discussionsModeration-hidden');
  await preview.pressButton(t('discussions.moderation.openThread'));
  await preview.pressButton(t('discussions.post.menu', { name: 'Deals4Students' }));
  await preview.capture('discussionsModeration-thread');
}
