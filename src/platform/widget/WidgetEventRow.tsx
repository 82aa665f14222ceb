import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import { joinDetails } from '../../calendar/eventText';
import type { WidgetEvent, WidgetTimeline } from '../../services/widget';
import { RADIUS, SPACING } from '../../theme/metrics';
import type { WidgetLayout } from './getWidgetLayout';
import { selectColor, WidgetText, type Appearance } from './widgetParts';

/** As wide as a digit. */
const FIGURE_SPACE = '\u2007';

interface WidgetEventRowProps {
  event: WidgetEvent;
  timeline: WidgetTimeline;
  appearance: Appearance;
  layout: WidgetLayout;
  /** The length of the longest time in the widget. Padding to it aligns the cards at any text size. */
  timeLength: number;
}

function TimeColumn(props: WidgetEventRowProps): ReactElement {
  const { event, timeline, appearance, layout, timeLength } = props;
  const startTime = event.startTime.padEnd(timeLength, FIGURE_SPACE);
  const startColor = selectColor(timeline.textColor, appearance);
  const endColor = selectColor(timeline.secondaryTextColor, appearance);
  return (
    <FlexWidget>
      <WidgetText text={startTime} variant="row" fontScale={layout.fontScale} color={startColor} />
      <WidgetText
        text={event.endTime}
        variant="secondary"
        fontScale={layout.fontScale}
        color={endColor}
      />
    </FlexWidget>
  );
}

function EventCard({ event, appearance, layout }: WidgetEventRowProps): ReactElement {
  const { isCompact } = layout;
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
        <WidgetText
          text={event.title}
          variant={layout.titleVariant}
          fontScale={layout.fontScale}
          color={color}
        />
        {details !== '' && (
          <WidgetText
            text={details}
            variant={layout.detailsVariant}
            fontScale={layout.fontScale}
            color={color}
          />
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
      {!props.layout.isCompact && <TimeColumn {...props} />}
      <EventCard {...props} />
    </FlexWidget>
  );
}
