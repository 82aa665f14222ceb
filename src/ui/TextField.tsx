import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { createStyles } from '../theme/createStyles';
import { RADIUS, SPACING } from '../theme/metrics';
import { FieldNote } from './FieldNote';
import { Icon } from './Icon';
import { Text } from './Text';

export interface TextFieldProps extends Omit<ComponentProps<typeof TextInput>, 'label' | 'error'> {
  label: string;
  /** Keeps `label` for screen readers only, where a section title already names the field. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Masks the text, with a button that shows it. */
  isSecret?: boolean;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  isSecret,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isRevealed, setIsRevealed] = useState(false);
  const secretProps = isSecret && {
    secureTextEntry: !isRevealed,
    autoCapitalize: 'none' as const,
    autoCorrect: false,
    right: (
      <TextInput.Icon
        accessibilityLabel={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
        icon={() => (
          <Icon name={isRevealed ? 'eye-off-outline' : 'eye-outline'} color="textSecondary" />
        )}
        onPress={() => setIsRevealed(!isRevealed)}
      />
    ),
  };
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="label" color="textSecondary" style={styles.text}>
          {label}
        </Text>
      )}
      <TextInput
        mode="outlined"
        accessibilityLabel={label}
        accessibilityHint={error ?? hint}
        error={error !== undefined}
        outlineStyle={styles.outline}
        style={[styles.input, style]}
        contentStyle={inputProps.multiline && styles.multiline}
        {...secretProps}
        {...inputProps}
      />
      <FieldNote hint={hint} error={error} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: 6 },
  text: { paddingHorizontal: 2 },
  input: { backgroundColor: colors.surface },
  outline: { borderRadius: RADIUS.input },
  multiline: { minHeight: 88, paddingTop: SPACING.card, paddingBottom: SPACING.card },
}));
