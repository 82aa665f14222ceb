import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../navigation/types';
import { useServices } from '../services/scopes';
import { EmptyState } from '../ui/EmptyState';
import { ScrollScreen } from '../ui/Screen';
import { useAsyncAction } from '../ui/useAsyncAction';
import { BrowserHeader } from '../university/browser/BrowserHeader';
import { InAppBrowser } from '../university/browser/InAppBrowser';
import { isUniversityUrl, parseWebUrl } from '../university/browser/webAddress';
import { useConnections } from '../university/connectionCollection';

export function PortalBrowserScreen({ route }: ScreenProps<'PortalBrowser'>): ReactNode {
  const { t } = useTranslation();
  const { url, title } = route.params;
  const openExternally = useAsyncAction(useServices().links.openExternalUrl);
  const institutions = useConnections().map(({ institution }) => institution);
  const webUrl = parseWebUrl(url);

  // The normalized URL is loaded, so that the system's parser finds the host that was checked.
  if (webUrl !== null && isUniversityUrl(institutions, url)) {
    return <InAppBrowser key={url} title={title} createStartUrl={() => webUrl.href} />;
  }
  return (
    <ScrollScreen header={<BrowserHeader title={title} url={url} />}>
      {webUrl === null ? (
        <EmptyState
          icon="unlink-outline"
          tone="neutral"
          title={t('university.browser.invalidTitle')}
          message={t('university.browser.invalidMessage')}
        />
      ) : (
        <EmptyState
          icon="open-outline"
          title={t('university.browser.externalTitle')}
          message={t('university.browser.externalMessage', { host: webUrl.host })}
          action={{
            label: t('university.browser.openExternal'),
            onPress: () => openExternally.run(webUrl.href),
          }}
        />
      )}
    </ScrollScreen>
  );
}
