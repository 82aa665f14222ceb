import type { Preview } from '../Preview';
import { capturePending } from '../steps/capturePending';
import { selectUniversity } from '../steps/connectUniversity';
import { holdRequests, refuseFirestoreAccess } from '../steps/serverFaults';

async function captureUnlistedForm(preview: Preview): Promise<void> {
  const { t } = preview;
  const { feedUrl } = preview.backend.simulators.calendarFeed;
  await preview.capture('universityList-link');

  await preview.selectOption(t('university.unlisted.kinds.file'));
  await preview.capture('universityList-file');

  await preview.selectOption(t('university.unlisted.kinds.icalendar'));
  await preview.enterText(t('university.unlisted.labels.icalendar'), `${feedUrl}-revoked`);
  await preview.pressButton(t('university.unlisted.import'));
  await preview.waitForText(t('university.calendarFailures.session_expired'));
  await preview.capture('universityList-link-refused');

  await preview.enterText(t('university.unlisted.labels.icalendar'), feedUrl);
  await preview.setOnline(false);
  await preview.pressButton(t('university.unlisted.import'));
  await preview.waitForText(t('common.errors.network'));
  await preview.capture('universityList-link-offline');
  await preview.setOnline(true);

  await capturePending(preview, 'universityList-link-loading', 'portals', () =>
    preview.pressButton(t('university.unlisted.import')),
  );
  await preview.waitForText(t('university.progress.doneTitle'));
  await preview.capture('universityList-link-imported');
}

/** Without its secure store, the preview is like a second phone. */
async function captureMissingLink(preview: Preview): Promise<void> {
  const { t, page } = preview;
  await page.evaluate(() => {
    const secureKeys = Object.keys(localStorage).filter((key) => key.startsWith('secure:'));
    for (const key of secureKeys) localStorage.removeItem(key);
  });
  await page.goto(new URL('/home', page.url()).href);
  await preview.waitForText(t('university.actions.addLink'));
  await preview.capture('universityList-second-phone');

  await preview.pressButton(t('university.actions.addLink'));
  await preview.capture('universityList-replace-link');
  await preview.pressButton(t('common.back'));

  await preview.pressButton(t('home.settings'));
  await preview.capture('universityList-settings');
}

async function captureUnavailableList(preview: Preview): Promise<void> {
  const { t } = preview;
  const releaseRequests = await holdRequests(preview, 'firestore');
  await preview.pressButton(t('university.actions.add'));
  await preview.waitForLoadingState();
  await preview.capture('universityList-loading');

  const restoreAccess = await refuseFirestoreAccess(preview);
  releaseRequests();
  await preview.waitForText(t('common.errors.unexpectedTitle'));
  await preview.capture('universityList-failed');
  await restoreAccess();

  await preview.setOnline(false);
  await preview.capture('universityList-offline');
}

export async function runScenario(preview: Preview): Promise<void> {
  const { t } = preview;
  await preview.signIn();
  await preview.waitForText(`${t('university.features.timetable')} ·`);
  await preview.capture('universityList-onboarding');

  await preview.enterText(t('university.connect.search'), 'Atlantis');
  await preview.capture('universityList-no-match');

  await selectUniversity(preview, 'unsupported');
  await preview.capture('universityList-not-supported');
  await preview.pressButton(t('university.connect.useCalendar'));
  await captureUnlistedForm(preview);

  await captureMissingLink(preview);

  await preview.openLink('belfry://connections/removed');
  await preview.capture('universityList-missing');
  await captureUnavailableList(preview);
}
