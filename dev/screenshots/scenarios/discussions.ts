import { DAY_MS } from '@belfry/core/time/durations';

import type { Preview } from '../Preview';
import { seedDemoCommunities } from '../steps/discussions';
import { selectMenuItem } from '../steps/selectMenuItem';

async function captureCommunities(preview: Preview): Promise<void> {
  const { t } = preview;
  await preview.page.getByRole('button', { name: /^Statistics/ }).waitFor();
  await preview.capture('discussions-communities');
  await preview.enterText(t('discussions.communities.search'), 'Botany');
  await preview.capture('discussions-no-match');
  await preview.pressButton(t('common.clearSearch'));

  await preview.pressButton(/^Statistics/);
  await preview.waitForText(t('discussions.threads.empty.title'));
  await preview.capture('discussions-no-threads');
  await selectMenuItem(preview, t('common.more'), t('discussions.leave.action'));
  await preview.capture('discussions-leave');
  await preview.pressButton(t('discussions.leave.confirm'));

  await preview.pressButton(/^Databases/);
  await preview.findText('Does the grade').click();
  await preview.waitForText('On the relationship, as');
  await preview.capture('discussions-thread-photo');
  await preview.pressButton(t('discussions.attachments.viewPhoto'));
  await preview.capture('discussions-photo');
  await preview.pressButton(t('common.close'));
  await preview.openLink('belfry://communities');
}

async function captureThread(preview: Preview): Promise<void> {
  const { t } = preview;
  await preview.pressButton(/^Linear Algebra/);
  await preview.waitForText('Problem 3');
  await preview.capture('discussions-threads');
  await preview.findText('Problem 3').click();
  await preview.pressButton(t('discussions.follow.action'));
  await preview.pressButton(
    t('discussions.vote.none', { votes: t('discussions.vote.count', { count: 14 }) }),
  );
  await preview.pressButton(t('discussions.attachments.play'));
  await preview.waitForText('0:46');
  await preview.capture('discussions-thread');

  const menuLabel = t('discussions.post.menu', { name: 'Amira' });
  await selectMenuItem(preview, menuLabel, t('discussions.report.action'));
  await preview.selectOption(t('discussions.report.reasons.spam'));
  await preview.capture('discussions-report');
  await preview.pressButton(t('common.close'));
  await selectMenuItem(preview, menuLabel, t('discussions.block.action'));
  await preview.capture('discussions-block');
  await preview.pressButton(t('discussions.block.confirm'));
  await preview.findText(t('discussions.block.message')).waitFor({ state: 'hidden' });
}

async function captureQueue(preview: Preview): Promise<void> {
  const { t } = preview;
  await preview.setOnline(false);
  await preview.enterText(t('discussions.composer.reply'), 'That helps, thank you!');
  await preview.pressButton(t('discussions.composer.send'));
  await preview.waitForText(t('discussions.queue.pending'));
  await preview.capture('discussions-pending');

  await preview.page.evaluate((offsetMs) => {
    window.belfry.clock.getNowMs = () => Date.now() + offsetMs;
  }, DAY_MS);
  await preview.setOnline(true);
  await preview.findText(t('common.discard')).scrollIntoViewIfNeeded();
  await preview.capture('discussions-failed');
  await preview.openLink('belfry://communities');
  await preview.pressButton(t('discussions.queue.show'));
  await preview.capture('discussions-unsent');
  await preview.pressButton(t('common.retry'));
  await preview.capture('discussions-unsent-empty');
  await preview.pressButton(t('common.back'));
}

export async function runScenario(preview: Preview): Promise<void> {
  const { t } = preview;
  const userId = await preview.signIn();
  await preview.skipOnboarding();
  await preview.openTab('Discuss');
  await preview.capture('discussions-not-connected');

  const communities = await seedDemoCommunities(preview, userId, 'student');
  await captureCommunities(preview);
  await captureThread(preview);
  await captureQueue(preview);

  await selectMenuItem(preview, t('common.more'), t('discussions.block.listTitle'));
  await preview.capture('discussions-blocked-people');
  await preview.openLink(`belfry://communities/${communities.at(-1)?.id}`);
  await preview.waitForText(t('discussions.access.membersOnly'));
  await preview.capture('discussions-members-only');
  await preview.openLink(`belfry://communities/${communities[0]?.id}/threads/removed`);
  await preview.waitForText(t('discussions.post.unavailable.title'));
  await preview.capture('discussions-unavailable');
}
