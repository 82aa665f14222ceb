import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

interface CircularTimerProps {
  size: number;
  strokeWidth: number;
  /** The filled part, from 0 to 1, clockwise from the top. */
  fraction: number;
  color: string;
  trackColor: string;
  children: ReactNode;
}

export function CircularTimer({
  size,
  strokeWidth,
  fraction,
  color,
  trackColor,
  children,
}: CircularTimerProps): ReactNode {
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  return (
    <View style={[styles.timer, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={trackColor} />
        {fraction > 0 && (
          <Circle
            {...circle}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={[circumference * Math.min(fraction, 1), circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ timer: { alignItems: 'center', justifyContent: 'center' } });
