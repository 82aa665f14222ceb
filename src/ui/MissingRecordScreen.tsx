import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { ScrollScreen } from './Screen';
import { StackHeader } from './StackHeader';

/** Replaces a screen whose record no longer exists. */
export function MissingRecordScreen(texts: { title: string; message: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollScreen header={<StackHeader />}>
      <EmptyState
        {...texts}
        icon="trash-outline"
        tone="neutral"
        action={{ label: t('common.close'), onPress: () => navigation.goBack() }}
      />
    </ScrollScreen>
  );
}
