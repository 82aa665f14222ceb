import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../account/formatter';
import { RADIUS, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { Touchable } from '../../ui/Touchable';
import type { CalendarEvent } from '../events';
import {
  describeChange,
  formatEventTime,
  getEventDetails,
  getEventTitle,
  joinDetails,
} from '../eventText';
import { useEventPalette } from '../useEventPalette';
import { EventBlockText } from './EventBlockText';
import { useGridFontSize } from './gridMetrics';

interface EventBlockProps {
  event: CalendarEvent;
  frame: { top: number; left: number; width: number; height: number };
}

export function EventBlock({ event, frame }: EventBlockProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { container, text } = useEventPalette(event);
  const hasTextWidth = frame.width >= useGridFontSize();
  const verticalSlop = Math.max(0, (TOUCH_TARGET_SIZE - frame.height) / 2);
  return (
    <Touchable
      aria-label={joinDetails([
        getEventTitle(event, t),
        formatEventTime(event, formatter),
        getEventDetails(event, t),
        describeChange(event, t, formatter),
      ])}
      hitSlop={{ top: verticalSlop, bottom: verticalSlop }}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      style={[styles.block, frame, { backgroundColor: container }]}
    >
      {event.cancelled && (
        <View style={[StyleSheet.absoluteFill, styles.outline, { borderColor: text }]} />
      )}
      {hasTextWidth && <EventBlockText event={event} size={frame} color={text} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: { position: 'absolute', overflow: 'hidden', borderRadius: RADIUS.small },
  outline: { borderWidth: 1, borderStyle: 'dashed', borderRadius: RADIUS.small },
});
