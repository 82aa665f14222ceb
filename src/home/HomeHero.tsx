import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTimetableStatus } from '../calendar/useTimetableStatus';
import { ZoneNotice } from '../calendar/ZoneNotice';
import { SPACING } from '../theme/metrics';
import { GradientPanel } from '../ui/GradientPanel';
import { ServiceTiles } from '../university/ServiceTiles';
import { AwaitingTimetableCard } from './AwaitingTimetableCard';
import { FeaturedEventCard } from './FeaturedEventCard';
import { FreeTimeCard } from './FreeTimeCard';
import type { HomeContent } from './selectHomeContent';

interface HomeHeroProps {
  content: HomeContent;
  nowMs: number;
}

export function HomeHero({ content, nowMs }: HomeHeroProps): ReactNode {
  const { featuredEvent, today } = content;
  const status = useTimetableStatus();
  // Without an imported or a manual timetable, a day without events is not known to be free.
  const hasTimetable =
    status === 'imported' || (status === 'unconnected' && content.nextEvents.length > 0);
  return (
    <GradientPanel style={styles.panel}>
      {featuredEvent && (
        <FeaturedEventCard
          event={featuredEvent}
          isTomorrow={featuredEvent.startsAt >= today.range.endsAt}
          nowMs={nowMs}
        />
      )}
      {!featuredEvent && hasTimetable && <FreeTimeCard content={content} nowMs={nowMs} />}
      {!featuredEvent && !hasTimetable && <AwaitingTimetableCard />}
      <ZoneNotice color="onGradientSecondary" />
      <ServiceTiles />
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.gap, padding: SPACING.screen, paddingTop: 0 },
});
