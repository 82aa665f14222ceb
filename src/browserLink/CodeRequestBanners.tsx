import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../ui/Banner';
import { useCodeRequests } from './codeRequests';
import { ExpiryGate } from './ExpiryGate';

/** Leads to a pending request when its notification was missed or is not allowed. */
export function CodeRequestBanners(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return useCodeRequests().requests.map((request) => (
    <ExpiryGate key={request.id} expiresAt={request.expiresAt}>
      <Banner
        tone="info"
        icon="laptop-outline"
        message={t('browserLink.request.asking', { name: request.browserName })}
        action={{
          label: t('browserLink.request.open'),
          onPress: () => navigation.navigate('CodeRequest', { requestId: request.id }),
        }}
      />
    </ExpiryGate>
  ));
}
