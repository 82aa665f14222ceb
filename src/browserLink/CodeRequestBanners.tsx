import type { CodeRequest } from '@belfry/core/model/relayMessage';
import { SECOND_MS } from '@belfry/core/time/durations';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../ui/Banner';
import { useNowMs } from '../ui/useNowMs';
import { useCodeRequests } from './codeRequests';

function CodeRequestBanner({ request }: { request: CodeRequest }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useNowMs(SECOND_MS) >= request.expiresAt) return null;
  return (
    <Banner
      tone="info"
      icon="laptop-outline"
      message={t('browserLink.request.asking', { name: request.browserName })}
      action={{
        label: t('browserLink.request.open'),
        onPress: () => navigation.navigate('CodeRequest', { requestId: request.id }),
      }}
    />
  );
}

/** Leads to a pending request when its notification was missed or is not allowed. */
export function CodeRequestBanners(): ReactNode {
  const { requests } = useCodeRequests();
  return requests.map((request) => <CodeRequestBanner key={request.id} request={request} />);
}
