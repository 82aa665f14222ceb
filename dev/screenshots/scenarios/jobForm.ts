import { PORTAL_LOGIN } from '../../testLogins';
import type { Preview } from '../Preview';
import { connectUniversity, selectUniversity } from '../steps/connectUniversity';
import { openTargets, pressText, submitJob } from '../steps/jobForm';

const PIN = '482913';

async function searchCatalogue(preview: Preview, query: string): Promise<void> {
  await preview.enterText(preview.t('registration.catalogue.search'), query);
  await pressText(preview, preview.t('registration.catalogue.searchFor', { query }));
}

async function captureCatalogue(preview: Preview): Promise<void> {
  const { t } = preview;
  await pressText(preview, t('registration.catalogue.chooseHint'));
  await preview.capture('jobForm-search-prompt');
  await searchCatalogue(preview, 'Alchemy');
  await preview.waitForText(t('registration.catalogue.noResultsTitle'));
  await preview.capture('jobForm-search-empty');

  preview.backend.simulators.banner.faults.push({
    matchesRequest: () => true,
    response: { status: 503 },
  });
  await searchCatalogue(preview, 'Geology');
  await preview.waitForText(t('registration.catalogue.unavailableMessage'));
  await preview.capture('jobForm-search-failed');
  await preview.pressButton(t('common.retry'));
  await preview.waitForText('Earthquakes');
  await preview.capture('jobForm-search-results');
  await pressText(preview, 'Earthquakes');
  await preview.waitForText('CRN 40117');
  await preview.capture('jobForm-sections');
  await pressText(preview, 'CRN 40117');
}

async function captureLinkedSection(preview: Preview): Promise<void> {
  await pressText(preview, 'CRN 40117');
  await searchCatalogue(preview, 'CHEM 111');
  await pressText(preview, 'General Chemistry');
  await pressText(preview, 'CRN 40520');
  await preview.waitForText(preview.t('registration.form.linkedSection'));
  await preview.capture('jobForm-linked-section');
}

async function captureUnsupportedUniversity(preview: Preview): Promise<void> {
  const { t, backend } = preview;
  const institution = backend.services.firestore.doc(
    `institutions/${backend.institutions.chicago.id}`,
  );
  await institution.update({ 'connectorSupports.registration': false });
  await preview.waitForText(t('registration.list.unsupportedTitle'));
  await preview.capture('jobForm-unsupported');
  await institution.update({ 'connectorSupports.registration': true });
}

async function captureRefusal(preview: Preview): Promise<void> {
  const { t, page } = preview;
  const json = { result: { ok: false, refusal: 'conflicting_job' } };
  await page.route('**/scheduleJob', (route) => route.fulfill({ json }));
  await preview.enterText(t('registration.form.pin'), PIN);
  await submitJob(preview);
  await preview.pressButton(t('registration.form.noticeConfirm'));
  await preview.waitForText(t('registration.errors.conflicting_job'));
  await preview.capture('jobForm-refused');
}

async function captureSecondUniversity(preview: Preview): Promise<void> {
  const { t, backend } = preview;
  await preview.openLink('belfry://settings');
  await pressText(preview, t('university.actions.add'));
  // The demo universities share one identity provider, which asks for no second sign-in.
  await selectUniversity(preview, 'vienna');
  await preview.pressButton(t('university.progress.finish'));
  await preview.openLink('belfry://jobs');
  await pressText(preview, 'General Chemistry');
  await preview.pressButton(new RegExp(backend.institutions.chicago.name));
  await preview.capture('jobForm-university-picker');
  await pressText(preview, backend.institutions.vienna.name);
  await openTargets(preview, 'group', 'Databases');
  await pressText(preview, 'Group 4');
  await preview.capture('jobForm-second-university');
}

/** The form on Banner, in another time zone than the phone's, and its problem states. */
export async function runScenario(preview: Preview): Promise<void> {
  const { t, backend } = preview;
  backend.simulators.banner.getStudent(PORTAL_LOGIN.username).pin = PIN;
  const userId = await preview.signIn({ credits: 1 });
  await preview.skipOnboarding();
  await pressText(preview, t('registration.title'));
  await preview.capture('jobForm-not-connected');
  await preview.pressButton(t('registration.list.connect'));
  await connectUniversity(preview, 'chicago');
  await pressText(preview, t('registration.title'));
  await captureUnsupportedUniversity(preview);
  await preview.pressButton(t('registration.form.title'));
  await captureCatalogue(preview);
  await captureLinkedSection(preview);
  await submitJob(preview);
  await preview.capture('jobForm-pin-required');
  await captureRefusal(preview);

  await pressText(preview, t('registration.form.date'));
  await preview.enterText('YYYY-MM-DD', '2030-11-03');
  await preview.pressButton(t('common.done'));
  await preview.enterText(t('registration.form.hours'), '01');
  await preview.capture('jobForm-repeated-time');

  await preview.setOnline(false);
  await preview.findText(t('registration.form.saveDraft')).scrollIntoViewIfNeeded();
  await preview.capture('jobForm-offline');
  await preview.setOnline(true);

  await backend.services.firestore.doc(`users/${userId}`).update({ credits: 0 });
  await preview.waitForText(t('registration.form.getCredits'));
  await preview.capture('jobForm-no-credits');

  await preview.pressButton(t('registration.form.saveDraft'));
  await captureSecondUniversity(preview);
}
