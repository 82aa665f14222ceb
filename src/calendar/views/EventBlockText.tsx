import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useCourse } from '../../courses/courses';
import { FONT_FAMILIES, TYPOGRAPHY } from '../../theme/typography';
import { Icon } from '../../ui/Icon';
import type { CalendarEvent } from '../events';
import { getEventTitle } from '../eventText';
import { useGridFontSize } from './gridMetrics';
import { GridLabel } from './GridLabel';
import { GridText } from './GridText';
import { layOutBlockText } from './layOutBlockText';

const PADDING = 4;
const LINE_HEIGHT_EM = TYPOGRAPHY.tab.lineHeight / TYPOGRAPHY.tab.fontSize;

interface Size {
  width: number;
  height: number;
}

/** A box with exchanged sides that covers the block after a quarter turn about their shared centre. */
function getRotatedFrame({ width, height }: Size): ViewStyle {
  return {
    position: 'absolute',
    left: (width - height) / 2,
    top: (height - width) / 2,
    width: height,
    height: width,
    justifyContent: 'center',
    transform: [{ rotate: '90deg' }],
  };
}

interface EventBlockTextProps {
  event: CalendarEvent;
  size: Size;
  color: string;
}

export function EventBlockText({ event, size, color }: EventBlockTextProps): ReactNode {
  const { t } = useTranslation();
  const course = useCourse(event.courseId);
  const fontSize = useGridFontSize();
  const isExam = event.kind === 'exam' && !event.cancelled;
  const isMoved = event.change !== null && !event.cancelled;
  const { titleLines, roomLines, freeLineCount, lineWidthEm, isRotated } = layOutBlockText(
    {
      title: getEventTitle(event, t),
      shortName: course?.shortName,
      room: event.cancelled ? null : event.room,
      reservedLineCount: isExam || event.cancelled ? 1 : 0,
    },
    {
      widthEm: (size.width - PADDING) / fontSize,
      heightEm: (size.height - PADDING) / fontSize,
      lineHeightEm: LINE_HEIGHT_EM,
    },
  );
  const labelProps = { color, widthEm: lineWidthEm };
  return (
    <View style={[styles.text, isRotated ? getRotatedFrame(size) : styles.upright]}>
      {isExam && freeLineCount >= 0 && (
        <GridLabel {...labelProps} text={t('calendar.kinds.exam')} icon="ribbon" />
      )}
      {titleLines.map((line, index) => (
        <GridText key={index} style={[{ color }, event.cancelled && styles.struck]}>
          {line}
        </GridText>
      ))}
      {roomLines.map((line, index) => (
        <GridText key={index} style={[styles.detail, { color }]}>
          {line}
        </GridText>
      ))}
      {event.cancelled && freeLineCount >= 0 && (
        <GridLabel
          {...labelProps}
          text={t('calendar.event.cancelled')}
          icon="close-circle-outline"
          style={styles.detail}
        />
      )}
      {isMoved && freeLineCount > 0 && <Icon name="swap-horizontal" size={13} tint={color} />}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { paddingLeft: PADDING },
  upright: { paddingTop: PADDING },
  struck: { textDecorationLine: 'line-through' },
  detail: { fontFamily: FONT_FAMILIES.regular },
});
