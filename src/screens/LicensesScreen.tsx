import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../navigation/types';
import { DataFacts } from '../settings/DataFacts';
import { LICENSES } from '../settings/licenses';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { ScrollScreen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { StackHeader } from '../ui/StackHeader';

export function LicensesScreen({ navigation }: ScreenProps<'Licenses'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<StackHeader title={t('settings.licenses.title')} />}>
      <DataFacts title={t('settings.licenses.content')} facts={['holidays', 'fonts']} />
      <Section title={t('settings.licenses.texts')}>
        <RowGroup>
          {LICENSES.map(({ id, packages }) => (
            <ListRow
              key={id}
              title={id}
              value={t('settings.licenses.packages', { count: packages.length })}
              onPress={() => navigation.navigate('LicenseDetail', { licenseId: id })}
            />
          ))}
        </RowGroup>
      </Section>
    </ScrollScreen>
  );
}
