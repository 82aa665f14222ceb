import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { usePairedBrowsers, type BrowserWithStatus } from './pairedBrowsers';

function describeBrowsers(t: TFunction, browsers: BrowserWithStatus[]): string {
  if (browsers.length === 0) return t('browserLink.summary.none');
  const activeBrowsers = browsers.filter((browser) => browser.status === 'active');
  const count = activeBrowsers.length;
  if (count === 0) return t('browserLink.summary.inactive');
  return t('browserLink.summary.paired', { count, name: activeBrowsers[0]?.name });
}

export function BrowserLinkCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: browsers = [] } = usePairedBrowsers();
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="laptop-outline" />}
        title={t('browserLink.title')}
        subtitle={describeBrowsers(t, browsers)}
        onPress={() => navigation.navigate('BrowserLink')}
      />
    </RowGroup>
  );
}
