import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/scopes';
import { Button } from '../../ui/Button';
import { showToast } from '../../ui/toast';
import { useAsyncAction } from '../../ui/useAsyncAction';
import type { ParsedOtpInput } from '../otpEntry';
import { isOtpUri, parseOtpInput } from '../parseOtpInput';
import { Viewfinder } from '../scan/Viewfinder';

interface ScanPanelProps {
  isCameraOn: boolean;
  onParsed: (input: ParsedOtpInput) => void;
}

export function ScanPanel({ isCameraOn, onParsed }: ScanPanelProps): ReactNode {
  const { t } = useTranslation();
  const { qrScanner } = useServices();
  const [cameraError, setCameraError] = useState<string | null>(null);

  function handleText(text: string, showError: (message: string) => void): void {
    if (!isOtpUri(text)) return showError(t('authenticator.add.unrelatedQrCode'));
    const result = parseOtpInput(text);
    if (!result.ok) return showError(t(`authenticator.errors.${result.error}`));
    onParsed(result);
  }

  // Android's image picker locks the vault, which unmounts this panel, so its errors are toasts.
  const scanImage = useAsyncAction(async () => {
    const texts = await qrScanner.scanPickedImage();
    if (texts === null) return;
    const text = texts.find(isOtpUri) ?? texts[0];
    if (text === undefined) showToast(t('authenticator.add.noQrCode'));
    else handleText(text, showToast);
  });

  return (
    <>
      <Viewfinder
        isCameraOn={isCameraOn}
        hint={t('authenticator.add.scanHint')}
        error={cameraError}
        onScan={(text) => handleText(text, setCameraError)}
      />
      <Button
        label={t('authenticator.add.pickImage')}
        icon="image-outline"
        variant="secondary"
        onPress={scanImage.run}
      />
    </>
  );
}
