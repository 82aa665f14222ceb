import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import { joinDetails } from '../../calendar/eventText';
import type { WidgetEntry, WidgetTimeline } from '../../services/widget';
import { RADIUS, SPACING } from '../../theme/metrics';
import type { WidgetLayout } from './getWidgetLayout';
import { WidgetEventRow } from './WidgetEventRow';
import { selectColor, WidgetText, type Appearance } from './widgetParts';

interface ScheduleWidgetProps {
  timeline: WidgetTimeline;
  entry: WidgetEntry;
  appearance: Appearance;
  layout: WidgetLayout;
}

function WidgetHeader({ timeline, entry, appearance, layout }: ScheduleWidgetProps): ReactElement {
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        flexDirection: 'row',
        alignItems: 'center',
        flexGap: SPACING.tiny,
      }}
    >
      <WidgetText
        text={entry.heading}
        variant="label"
        fontScale={layout.fontScale}
        color={selectColor(timeline.headingColor, appearance)}
      />
      <FlexWidget style={{ width: 0, flex: 1 }}>
        <WidgetText
          text={entry.headingDetail}
          variant="caption"
          fontScale={layout.fontScale}
          color={selectColor(timeline.secondaryTextColor, appearance)}
          style={{ width: 'match_parent', textAlign: 'right' }}
        />
      </FlexWidget>
    </FlexWidget>
  );
}

function WidgetMessage({ timeline, entry, appearance, layout }: ScheduleWidgetProps): ReactElement {
  return (
    <FlexWidget style={{ width: 'match_parent', height: 0, flex: 1, justifyContent: 'center' }}>
      <WidgetText
        text={entry.message}
        variant={
          entry.events.length === 0 && !layout.isCompact ? 'rowRegular' : layout.detailsVariant
        }
        fontScale={layout.fontScale}
        color={selectColor(timeline.secondaryTextColor, appearance)}
        maxLines={4}
        style={{ width: 'match_parent', textAlign: 'center' }}
      />
    </FlexWidget>
  );
}

/**
 * The library calls widget components as plain functions, so none can use a hook or return null or
 * a fragment. `flex` is a LinearLayout weight, which shares the space evenly only from a size of 0.
 */
export function ScheduleWidget(props: ScheduleWidgetProps): ReactElement {
  const { timeline, entry, appearance, layout } = props;
  const times = entry.events.flatMap(({ startTime, endTime }) => [startTime, endTime]);
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: timeline.link }}
      accessibilityLabel={joinDetails([entry.heading, entry.headingDetail, entry.message])}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexGap: layout.gap,
        paddingHorizontal: layout.paddingHorizontal,
        paddingVertical: layout.paddingVertical,
        borderRadius: RADIUS.card,
        backgroundColor: selectColor(timeline.backgroundColor, appearance),
      }}
    >
      <WidgetHeader {...props} />
      {entry.events.map((event) => (
        <WidgetEventRow
          key={event.link}
          event={event}
          timeline={timeline}
          appearance={appearance}
          layout={layout}
          timeLength={Math.max(...times.map((time) => time.length))}
        />
      ))}
      {entry.events.length < 2 && <WidgetMessage {...props} />}
    </FlexWidget>
  );
}
