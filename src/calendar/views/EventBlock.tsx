import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatter } from '../../account/formatter';
import { useCourse } from '../../courses/courses';
import { RADIUS, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { FONT_FAMILIES, TYPOGRAPHY } from '../../theme/typography';
import { Icon } from '../../ui/Icon';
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
import { fitTitle } from './fitTitle';
import { useGridFontScale } from './gridMetrics';
import { GridText } from './GridText';

const PADDING = 4;

interface EventBlockProps {
  event: CalendarEvent;
  frame: { top: number; left: number; width: number; height: number };
}

function BlockText({ event, frame, color }: EventBlockProps & { color: string }): ReactNode {
  const { t } = useTranslation();
  const course = useCourse(event.courseId);
  const fontScale = useGridFontScale();
  const lineCount = Math.floor((frame.height - PADDING) / (TYPOGRAPHY.tab.lineHeight * fontScale));
  const widthEm = (frame.width - PADDING) / (TYPOGRAPHY.tab.fontSize * fontScale);
  const kindLines = event.kind === 'exam' && lineCount > 1 ? [t('calendar.kinds.exam')] : [];
  const detail = event.cancelled ? t('calendar.event.cancelled') : event.room;
  const titleLines = fitTitle(getEventTitle(event, t), course?.shortName, {
    widthEm,
    lineCount: lineCount - kindLines.length - (detail === null ? 0 : 1),
  });
  const lines = [...kindLines, ...titleLines];
  const isMoved = event.change !== null && !event.cancelled;
  return (
    <>
      {lines.map((line, index) => (
        <GridText key={index} style={[{ color }, event.cancelled && styles.struck]}>
          {line}
        </GridText>
      ))}
      {detail !== null && lineCount > lines.length && (
        <GridText style={[styles.detail, { color }]}>{detail}</GridText>
      )}
      {isMoved && lineCount > lines.length + 1 && (
        <Icon name="swap-horizontal" size={13} tint={color} />
      )}
    </>
  );
}

export function EventBlock({ event, frame }: EventBlockProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { container, text } = useEventPalette(event);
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
      style={[
        styles.block,
        frame,
        { backgroundColor: container, borderColor: text },
        event.cancelled && styles.cancelled,
      ]}
    >
      <BlockText event={event} frame={frame} color={text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    overflow: 'hidden',
    paddingTop: PADDING,
    paddingLeft: PADDING,
    borderRadius: RADIUS.small,
  },
  cancelled: { borderWidth: 1, borderStyle: 'dashed', paddingLeft: PADDING - 2 },
  struck: { textDecorationLine: 'line-through' },
  detail: { fontFamily: FONT_FAMILIES.regular },
});
