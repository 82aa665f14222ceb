import { parsePairingCode, type PairingOffer } from '@belfry/core/relay/pairingCode';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCameraPermission } from '../authenticator/scan/useCameraPermission';
import { Viewfinder } from '../authenticator/scan/Viewfinder';
import { useServices } from '../services/scopes';
import { EmptyState } from '../ui/EmptyState';
import { useAsyncAction } from '../ui/useAsyncAction';

export function PairingScanner({ onOffer }: { onOffer: (offer: PairingOffer) => void }): ReactNode {
  const { t } = useTranslation();
  const openSettings = useAsyncAction(useServices().links.openSystemSettings);
  const cameraPermission = useCameraPermission(true);
  const [error, setError] = useState<string | null>(null);

  function handleScan(text: string): void {
    const offer = parsePairingCode(text);
    if (offer === null) setError(t('browserLink.pair.unrelatedQrCode'));
    else onOffer(offer);
  }

  if (cameraPermission === 'denied') {
    return (
      <EmptyState
        icon="videocam-off-outline"
        tone="warning"
        title={t('browserLink.pair.cameraDeniedTitle')}
        message={t('browserLink.pair.cameraDenied')}
        action={{ label: t('common.openSettings'), onPress: openSettings.run }}
      />
    );
  }
  return (
    <Viewfinder
      isCameraOn={cameraPermission === 'granted'}
      hint={t('browserLink.pair.scanHint')}
      error={error}
      onScan={handleScan}
    />
  );
}
