import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HiddenItemRow } from '../calendar/HiddenItemRow';
import { useHiddenItems } from '../calendar/hiddenItems';
import type { ScreenProps } from '../navigation/types';
import { RowGroupItem } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenList } from '../ui/ScreenList';
import { StackHeader } from '../ui/StackHeader';

export function HiddenItemsScreen({ navigation }: ScreenProps<'HiddenItems'>): ReactNode {
  const { t } = useTranslation();
  const items = useHiddenItems();
  return (
    <Screen header={<StackHeader title={t('calendar.hidden.title')} />}>
      {items.length === 0 ? (
        <EmptyState
          icon="eye-outline"
          title={t('calendar.hidden.emptyTitle')}
          message={t('calendar.hidden.emptyMessage')}
          action={{
            label: t('calendar.hidden.openCalendar'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Calendar' }),
          }}
        />
      ) : (
        <ScreenList
          data={items}
          keyExtractor={(item) => item.subject.id}
          renderItem={({ item, index }) => (
            <RowGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
              <HiddenItemRow item={item} />
            </RowGroupItem>
          )}
        />
      )}
    </Screen>
  );
}
