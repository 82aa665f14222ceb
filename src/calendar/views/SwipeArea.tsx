import { useMemo, useState, type ReactNode } from 'react';
import { Animated, Easing, PanResponder, StyleSheet } from 'react-native';

import { DURATION_MS } from '../../theme/metrics';
import { useReducedMotion } from '../../ui/useReducedMotion';
import type { Direction } from './periods';

const START_DISTANCE = 12;
const COMMIT_DISTANCE = 56;
/** In dp per millisecond. */
const COMMIT_VELOCITY = 0.4;
const ENTER_DISTANCE = 80;
const FADE_DISTANCE = 240;

interface SwipeAreaProps {
  /** A new identity interrupts a swipe in progress. */
  onSwipe: (direction: Direction) => void;
  children: ReactNode;
}

/** Its content follows a horizontal drag, and the new content slides in from the other side. */
export function SwipeArea({ onSwipe, children }: SwipeAreaProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const [translateX] = useState(() => new Animated.Value(0));

  const { panHandlers } = useMemo(() => {
    function slideToRest(): void {
      Animated.timing(translateX, {
        toValue: 0,
        duration: DURATION_MS.medium,
        easing: Easing.out(Easing.poly(3)),
        useNativeDriver: true,
      }).start();
    }
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
        Math.abs(dx) > START_DISTANCE && Math.abs(dx) > 2 * Math.abs(dy),
      onPanResponderMove: (_, { dx }) => translateX.setValue(dx),
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: slideToRest,
      onPanResponderRelease: (_, { dx, vx }) => {
        if (Math.abs(dx) > COMMIT_DISTANCE || vx * Math.sign(dx) > COMMIT_VELOCITY) {
          const direction = dx < 0 ? 1 : -1;
          onSwipe(direction);
          translateX.setValue(direction * ENTER_DISTANCE);
        }
        slideToRest();
      },
    });
  }, [onSwipe, translateX]);

  const opacity = translateX.interpolate({
    inputRange: [-FADE_DISTANCE, 0, FADE_DISTANCE],
    outputRange: [0.2, 1, 0.2],
    extrapolate: 'clamp',
  });
  return (
    <Animated.View
      {...panHandlers}
      style={[styles.area, !isMotionReduced && { opacity, transform: [{ translateX }] }]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
