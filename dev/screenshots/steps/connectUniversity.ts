import type { DemoInstitutions } from '../../seed/demoInstitutions';
import { portalTotp } from '../../simulators/identityProvider';
import { PORTAL_LOGIN } from '../../testLogins';
import type { Preview } from '../Preview';

export async function selectUniversity(
  preview: Preview,
  campus: keyof DemoInstitutions,
): Promise<void> {
  const { name } = preview.backend.institutions[campus];
  await preview.enterText(preview.t('university.connect.search'), name);
  await preview.page.getByText(name, { exact: true }).filter({ visible: true }).click();
}

export async function enterPortalPassword(preview: Preview): Promise<void> {
  await preview.enterText('User name', PORTAL_LOGIN.username);
  await preview.enterText('University password', PORTAL_LOGIN.password);
  await preview.pressButton('Log in');
}

export async function enterPortalCode(preview: Preview): Promise<void> {
  await preview.enterText('One-time code', portalTotp.generate());
  await preview.pressButton('Verify');
}

/** Leads from University Connect through the sign-in and the first import to Home. */
export async function connectUniversity(
  preview: Preview,
  campus: keyof DemoInstitutions = 'vienna',
): Promise<void> {
  await selectUniversity(preview, campus);
  await enterPortalPassword(preview);
  await enterPortalCode(preview);
  await preview.pressButton(preview.t('university.progress.finish'));
  await preview.page.getByTestId('tab-Home').waitFor();
}
