import type { CourseColor } from '@belfry/core/model/course';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { TONES, type Tone } from '../theme/tones';
import { Icon, type IconName } from './Icon';

function SketchedCard({ color, style }: { color: CourseColor; style: ViewStyle }): ReactNode {
  const { accent, container } = useTheme().courseColors[color];
  return (
    <View style={[styles.card, style, { backgroundColor: container }]}>
      <View style={[styles.line, { backgroundColor: accent }]} />
      <View style={[styles.line, styles.shortLine, { backgroundColor: accent }]} />
    </View>
  );
}

/** Three fanned cards; `icon` replaces the sketch on the middle one. */
export function StateIllustration({
  icon,
  tone = 'primary',
}: {
  icon?: IconName;
  tone?: Tone;
}): ReactNode {
  const backgroundColor = useTheme().colors[TONES[tone].background];
  return (
    <View aria-hidden style={styles.fan}>
      <SketchedCard color="blue" style={styles.left} />
      {icon ? (
        <View style={[styles.card, styles.middle, styles.iconCard, { backgroundColor }]}>
          <Icon name={icon} size={36} color={TONES[tone].foreground} />
        </View>
      ) : (
        <SketchedCard color="violet" style={styles.middle} />
      )}
      <SketchedCard color="orange" style={styles.right} />
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { flexDirection: 'row', marginBottom: SPACING.screen },
  card: { width: 62, height: 90, borderRadius: RADIUS.input, padding: 11, gap: 7 },
  left: { marginTop: 20, transform: [{ rotate: '-8deg' }] },
  middle: { zIndex: 1 },
  right: { marginTop: 24, transform: [{ rotate: '8deg' }] },
  iconCard: {
    width: 76,
    height: 96,
    marginHorizontal: -6,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: { height: 7, borderRadius: RADIUS.pill },
  shortLine: { width: '60%', opacity: 0.4 },
});
