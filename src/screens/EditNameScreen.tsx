import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createAccountSchemas } from '../account/accountSchemas';
import { updateProfile, useProfile } from '../account/profile';
import type { ScreenProps } from '../navigation/types';
import { useAccount } from '../services/scopes';
import { EditorScreen } from '../ui/EditorScreen';
import { FormTextField } from '../ui/FormTextField';

export function EditNameScreen({ navigation }: ScreenProps<'EditName'>): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const displayName = useProfile((profile) => profile.displayName);
  const form = useForm({
    resolver: zodResolver(z.object({ displayName: createAccountSchemas(t).displayName })),
    defaultValues: { displayName },
  });

  function saveName(values: { displayName: string }): void {
    updateProfile(account, values);
    navigation.goBack();
  }

  return (
    <EditorScreen title={t('settings.name.title')} form={form} onSave={saveName}>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('account.name')}
        hint={t('settings.name.hint')}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
      />
    </EditorScreen>
  );
}
