import { courseColorSchema, type CourseColor } from '@belfry/core/model/course';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Dot } from '../ui/Dot';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface CourseColorPickerProps {
  value: CourseColor;
  onChange: (color: CourseColor) => void;
}

/** Two rows of four, because eight touch targets do not fit one row at 360 dp. */
export function CourseColorPicker({ value, onChange }: CourseColorPickerProps): ReactNode {
  const { t } = useTranslation();
  const { courseColors } = useTheme();
  return (
    <View role="radiogroup" aria-label={t('courses.detail.color')} style={styles.grid}>
      {courseColorSchema.options.map((color) => {
        const { accent, container, text } = courseColors[color];
        const isSelected = color === value;
        return (
          <Touchable
            key={color}
            role="radio"
            aria-label={t(`courses.colors.${color}`)}
            aria-checked={isSelected}
            onPress={() => onChange(color)}
            style={[
              styles.swatch,
              { backgroundColor: container, borderColor: isSelected ? accent : container },
            ]}
          >
            {isSelected ? (
              <Icon name="checkmark" size={22} tint={text} />
            ) : (
              <Dot color={accent} size={16} />
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small, padding: SPACING.card },
  swatch: {
    flexBasis: '21%',
    flexGrow: 1,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    borderWidth: 2,
  },
});
