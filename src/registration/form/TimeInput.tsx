import { Fragment, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { TYPOGRAPHY } from '../../theme/typography';
import { Text } from '../../ui/Text';
import type { RunTime } from './runTime';

const TIME_PARTS = ['hours', 'minutes', 'seconds'] as const;
const DIGIT_COUNT = 2;
type TimePart = (typeof TIME_PARTS)[number];

interface TimeInputProps {
  value: RunTime;
  hasError: boolean;
  onChange: (value: RunTime) => void;
}

/** Hours, minutes and seconds. The system's time pickers have no seconds. */
export function TimeInput({ value, hasError, onChange }: TimeInputProps): ReactNode {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const styles = useStyles();
  const inputs = useRef<(ComponentRef<typeof TextInput> | null)[]>([]);
  const [focusedPart, setFocusedPart] = useState<TimePart | null>(null);

  function changePart(part: TimePart, text: string): void {
    const digits = text.replace(/\D/g, '');
    onChange({ ...value, [part]: digits });
    if (digits.length === DIGIT_COUNT) inputs.current[TIME_PARTS.indexOf(part) + 1]?.focus();
  }

  function getText(part: TimePart): string {
    const digits = value[part];
    return part === focusedPart || digits === '' ? digits : digits.padStart(DIGIT_COUNT, '0');
  }

  return (
    <View style={styles.row}>
      {TIME_PARTS.map((part, index) => (
        <Fragment key={part}>
          {index > 0 && (
            <Text aria-hidden variant="mono" allowFontScaling={false}>
              :
            </Text>
          )}
          <TextInput
            ref={(input) => {
              inputs.current[index] = input;
            }}
            accessibilityLabel={t(`registration.form.${part}`)}
            inputMode="numeric"
            returnKeyType="done"
            maxLength={DIGIT_COUNT}
            maxFontSizeMultiplier={1.3}
            selectTextOnFocus
            cursorColor={colors.primary}
            keyboardAppearance={dark ? 'dark' : 'light'}
            value={getText(part)}
            onChangeText={(text) => changePart(part, text)}
            onFocus={() => setFocusedPart(part)}
            onBlur={() => setFocusedPart((current) => (current === part ? null : current))}
            style={[
              styles.input,
              hasError && styles.invalid,
              part === focusedPart && styles.focused,
            ]}
          />
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
  input: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    padding: 0,
    borderRadius: RADIUS.tile,
    borderWidth: 2,
    borderColor: colors.surfaceInset,
    backgroundColor: colors.surfaceInset,
    color: colors.text,
    fontFamily: TYPOGRAPHY.mono.fontFamily,
    fontSize: TYPOGRAPHY.mono.fontSize,
    textAlign: 'center',
  },
  invalid: { borderColor: colors.danger },
  focused: { borderColor: colors.primary },
}));
