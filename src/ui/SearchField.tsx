import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { TYPOGRAPHY } from '../theme/typography';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  /** Also the placeholder. The default is "Search". */
  label?: string;
  value: string;
  onChange: (value: string) => void;
  onSubmit?: () => void;
}

export function SearchField({ label, value, onChange, onSubmit }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon name="search" color="textSecondary" />
      <TextInput
        accessibilityLabel={label ?? t('common.search')}
        placeholder={label ?? t('common.search')}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        keyboardAppearance={dark ? 'dark' : 'light'}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          tint={colors.textSecondary}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingLeft: SPACING.gap,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surfaceInset,
  },
  input: {
    flex: 1,
    minWidth: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    minHeight: TOUCH_TARGET_SIZE,
    color: colors.text,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
}));
