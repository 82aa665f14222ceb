import type { Preview } from '../Preview';
import { addCodes } from '../steps/addCodes';
import { enterPortalPassword, selectUniversity } from '../steps/connectUniversity';

export async function runScenario(preview: Preview): Promise<void> {
  const { t } = preview;
  await preview.findText(t('account.welcome.authenticator')).click();
  await addCodes(preview);
  await preview.pressButton(t('common.back'));
  const userId = await preview.signIn();
  await selectUniversity(preview, 'vienna');
  await enterPortalPassword(preview);

  await preview.pressButton(t('authenticator.autofill.copy.title'));
  await preview.capture('authenticatorAutofill-free');
  await preview.backend.services.firestore.doc(`users/${userId}`).update({ plan: 'lite' });
  await preview.waitForText(t('authenticator.autofill.fill.title'));
  await preview.pressButton(/^University sign-in/);
  await preview.capture('authenticatorAutofill-linked');
}
