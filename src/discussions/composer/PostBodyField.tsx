import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { TextField, type TextFieldProps } from '../../ui/TextField';

export function PostBodyField(
  props: Pick<TextFieldProps, 'value' | 'onChangeText' | 'hint'>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      autoFocus
      multiline
      label={t('discussions.composer.body')}
      placeholder={t('discussions.composer.bodyPlaceholder')}
      contentStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The field scrolls beyond its maximum height, which keeps the cursor above the keyboard.
  content: {
    minHeight: 160,
    maxHeight: 220,
    paddingTop: SPACING.card,
    paddingBottom: SPACING.card,
  },
});
