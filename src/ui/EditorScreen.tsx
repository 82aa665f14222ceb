import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ScrollScreen } from './Screen';
import { StackHeader } from './StackHeader';
import { useAsyncAction } from './useAsyncAction';
import { useDiscardGuard } from './useDiscardGuard';

interface EditorScreenProps<Values extends FieldValues> {
  title: string;
  form: UseFormReturn<Values, unknown, Values>;
  /** Stores the validated values and leaves the screen. */
  onSave: (values: Values) => void;
  children: ReactNode;
}

/** A form that slides up, with Save above the keyboard and a question before input is discarded. */
export function EditorScreen<Values extends FieldValues>({
  title,
  form,
  onSave,
  children,
}: EditorScreenProps<Values>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const guard = useDiscardGuard(useFormState({ control: form.control }).isDirty);
  const save = useAsyncAction(
    form.handleSubmit((values) => {
      // Save can be tapped again while the screen slides down.
      if (!navigation.isFocused()) return;
      guard.allowLeaving();
      onSave(values);
    }),
  );
  return (
    <ScrollScreen
      header={<StackHeader title={title} dismissal="close" />}
      footer={<Button label={t('common.save')} onPress={save.run} />}
    >
      {children}
      {guard.dialog}
    </ScrollScreen>
  );
}
