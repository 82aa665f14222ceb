import type { Preview } from '../Preview';

const SAMPLE_CODE_URIS = [
  'otpauth://totp/University sign-in:e1234567?secret=JBSWY3DPEHPK3PXP',
  'otpauth://totp/GitLab:student@example.edu?secret=DUU2NNFXFHDVYTOL&period=60',
  'otpauth://totp/Campus VPN of the Faculty of Informatics:e1234567?secret=4LVZT4RTR2NIJ65N&digits=8',
];

export function scanQrCode(preview: Preview, text: string): Promise<void> {
  return preview.enterText('QR code text', text);
}

export async function setCameraPermission(preview: Preview, isGranted: boolean): Promise<void> {
  await preview.page.evaluate((value) => {
    window.belfry.qrScanner.isPermissionGranted = value;
    window.belfry.appState.setState({ status: 'active' });
  }, isGranted);
}

/** Starts and ends on the list of codes. */
export async function addCodes(preview: Preview): Promise<void> {
  for (const uri of SAMPLE_CODE_URIS) {
    await preview.pressButton(preview.t('authenticator.add.title'));
    await scanQrCode(preview, uri);
    await preview.pressButton(preview.t('authenticator.add.submit', { count: 1 }));
  }
  await preview
    .findText(preview.t('authenticator.add.done', { count: 1 }))
    .waitFor({ state: 'hidden' });
}
