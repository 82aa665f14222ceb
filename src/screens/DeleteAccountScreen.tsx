import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../navigation/types';
import { DataFacts } from '../settings/DataFacts';
import { DeletionWarnings } from '../settings/DeletionWarnings';
import { Button } from '../ui/Button';
import { ScrollScreen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollScreen
      header={<StackHeader title={t('settings.deletion.title')} />}
      footer={
        <Button
          variant="danger"
          label={t('common.continue')}
          onPress={() => navigation.navigate('ConfirmDeletion')}
        />
      }
    >
      <DeletionWarnings />
      <DataFacts
        title={t('settings.deletion.removed')}
        tone="danger"
        facts={['deletedStudies', 'deletedAccess', 'deletedPosts']}
      />
      <DataFacts title={t('settings.deletion.kept')} facts={['keptCodes', 'keptEnrolments']} />
    </ScrollScreen>
  );
}
