import { courseColorSchema, type CourseColor } from '@belfry/core/model/course';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { TONES, type Tone } from '../theme/tones';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function IconTile({ icon, tone = 'primary' }: { icon: IconName; tone?: Tone }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[TONES[tone].background] }]}>
      <Icon name={icon} color={TONES[tone].foreground} />
    </View>
  );
}

function getColorForName(name: string): CourseColor {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return courseColorSchema.options[checksum % courseColorSchema.options.length] ?? 'slate';
}

interface InitialsTileProps {
  name: string;
  /** The default is the first character of `name`. */
  initials?: string;
  /** The default is derived from `name`. */
  color?: CourseColor;
  isRound?: boolean;
}

export function InitialsTile({ name, initials, color, isRound }: InitialsTileProps): ReactNode {
  const palette = useTheme().courseColors[color ?? getColorForName(name)];
  return (
    <View
      aria-hidden
      style={[styles.tile, isRound && styles.round, { backgroundColor: palette.container }]}
    >
      <Text variant="row" allowFontScaling={false} style={{ color: palette.text }}>
        {initials ?? [...name.trim()][0]?.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: { width: 32, height: 32, borderRadius: RADIUS.pill },
});
