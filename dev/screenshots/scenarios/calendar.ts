import type { Preview } from '../Preview';
import { seedSemester, signInAtSampleTime } from '../steps/seedSemester';

async function swipeLeft({ page }: Preview): Promise<void> {
  await page.mouse.move(320, 600);
  await page.mouse.down();
  await page.mouse.move(100, 600, { steps: 8 });
  await page.mouse.up();
}

export async function runScenario(preview: Preview): Promise<void> {
  const { t } = preview;
  const records = await signInAtSampleTime(preview);
  await preview.openTab('Calendar');
  await preview.capture('calendar-empty');

  await seedSemester(preview, records);
  await preview.capture('calendar-week');
  await preview.selectOption(t('calendar.views.day'));
  await preview.capture('calendar-day');
  await preview.selectOption(t('calendar.views.month'));
  await preview.pressButton(/ 15\b/);
  await preview.capture('calendar-month');
  await preview.pressButton(/ 6\b/);
  await preview.capture('calendar-holiday');

  await preview.pressButton(t('common.today'));
  await preview.selectOption(t('calendar.views.week'));
  await swipeLeft(preview);
  await preview.waitForText('Career fair');
  await preview.capture('calendar-busy-week');
  await preview.pressButton(/ 20\.? Januar/);
  await preview.capture('calendar-busy-day');

  await preview.pressButton(t('common.today'));
  await preview.selectOption(t('calendar.views.week'));
  await preview.page.evaluate(() =>
    window.belfry.locale.setState({ timeZone: 'America/New_York', uses24HourClock: false }),
  );
  await preview.capture('calendar-abroad');
  await preview.pressButton(t('common.more'));
  await preview.capture('calendar-menu');
}
