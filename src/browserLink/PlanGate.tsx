import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui/EmptyState';

export function PlanGate(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="laptop-outline"
      title={t('browserLink.gate.title')}
      message={t('browserLink.gate.message')}
      action={{ label: t('browserLink.gate.action'), onPress: () => navigation.navigate('Store') }}
    />
  );
}
