import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import { joinDetails } from '../../calendar/eventText';
import type { WidgetEvent, WidgetTimeline } from '../../services/widget';
import { RADIUS, SPACING } from '../../theme/metrics';
import { selectColor, WidgetText, type Appearance } from './widgetParts';

/** As wide as a digit. */
const FIGURE_SPACE = '\u2007';

interface WidgetEventRowProps {
  event: WidgetEvent;
  timeline: WidgetTimeline;
  appearance: Appearance;
  /** Uses smaller text, and shows the start time inside the card. */
  isCompact: boolean;
  /** The length of the longest time in the widget. Padding to it aligns the cards at any text size. */
  timeLength: number;
}

function TimeColumn(props: WidgetEventRowProps): ReactElement {
  const { event, timeline, appearance, timeLength } = props;
  const startTime = event.startTime.padEnd(timeLength, FIGURE_SPACE);
  const startColor = selectColor(timeline.textColor, appearance);
  const endColor = selectColor(timeline.secondaryTextColor, appearance);
  return (
    <FlexWidget>
      <WidgetText text={startTime} variant="row" color={startColor} />
      <WidgetText text={event.endTime} variant="secondary" color={endColor} />
    </FlexWidget>
  );
}

function EventCard({ event, appearance, isCompact }: WidgetEventRowProps): ReactElement {
  const color = selectColor(event.textColor, appearance);
  const details = joinDetails([isCompact && event.startTime, event.details]);
  return (
    <FlexWidget
      style={{
        width: 0,
        flex: 1,
        height: 'match_parent',
        flexDirection: 'row',
        alignItems: 'center',
        flexGap: isCompact ? 6 : 10,
        paddingHorizontal: isCompact ? 6 : SPACING.gap,
        borderRadius: isCompact ? RADIUS.tile : RADIUS.button,
        backgroundColor: selectColor(event.containerColor, appearance),
      }}
    >
      <FlexWidget
        style={{
          width: 4,
          height: isCompact ? 26 : 36,
          borderRadius: 2,
          backgroundColor: selectColor(event.accentColor, appearance),
        }}
      />
      <FlexWidget style={{ width: 0, flex: 1 }}>
        <WidgetText text={event.title} variant={isCompact ? 'label' : 'row'} color={color} />
        {details !== '' && (
          <WidgetText text={details} variant={isCompact ? 'caption' : 'secondary'} color={color} />
        )}
      </FlexWidget>
    </FlexWidget>
  );
}

export function WidgetEventRow(props: WidgetEventRowProps): ReactElement {
  const { title, startTime, endTime, details, link } = props.event;
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: link }}
      accessibilityLabel={joinDetails([title, `${startTime} – ${endTime}`, details])}
      style={{
        width: 'match_parent',
        height: 0,
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        flexGap: SPACING.gap,
      }}
    >
      {!props.isCompact && <TimeColumn {...props} />}
      <EventCard {...props} />
    </FlexWidget>
  );
}
