import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../account/formatter';
import { EmptyTimetable } from '../calendar/EmptyTimetable';
import { joinDetails } from '../calendar/eventText';
import { useCalendarData } from '../calendar/useCalendarData';
import { useTimetableStatus } from '../calendar/useTimetableStatus';
import { ChangesSection } from '../home/ChangesSection';
import { DeadlinesSection } from '../home/DeadlinesSection';
import { ExamCountdown } from '../home/ExamCountdown';
import { HomeHero } from '../home/HomeHero';
import { selectHomeContent } from '../home/selectHomeContent';
import { UnreadNotificationsRow } from '../home/UnreadNotificationsRow';
import { UpNextSection } from '../home/UpNextSection';
import { BotCard } from '../registration/BotCard';
import { useTheme } from '../theme/theme';
import { IconButton } from '../ui/IconButton';
import { ScrollScreen } from '../ui/Screen';
import { SyncNotice } from '../ui/SyncNotice';
import { TabHeader } from '../ui/TabHeader';
import { useNowMs } from '../ui/useNowMs';
import { ConnectionBanners } from '../university/ConnectionBanners';
import { SyncPill } from '../university/SyncPill';
import { useImportRefresh } from '../university/useImportRefresh';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { formatDate, formatWeek } = useFormatter();
  const refresh = useImportRefresh();
  const nowMs = useNowMs();
  const content = selectHomeContent(useCalendarData(), nowMs);
  const { date } = content.today;
  const isSetupFirst = useTimetableStatus() !== 'imported' && content.deadlines.length === 0;
  const emptyState = content.nextEvents.length === 0 && content.allDayEvents.length === 0 && (
    <EmptyTimetable onAddEvent={() => navigation.navigate('EventForm')} />
  );
  return (
    <ScrollScreen
      headerColor={colors.gradientStart}
      header={
        <TabHeader
          isOnGradient
          title={formatDate(date, 'weekday')}
          subtitle={joinDetails([formatDate(date, 'long'), formatWeek(date)])}
        >
          <SyncPill />
          <IconButton
            icon="settings-outline"
            variant="onGradient"
            label={t('home.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </TabHeader>
      }
      hero={<HomeHero content={content} nowMs={nowMs} />}
      refresh={refresh}
    >
      <ConnectionBanners />
      <SyncNotice />
      <UnreadNotificationsRow />
      {isSetupFirst && emptyState}
      <BotCard />
      <UpNextSection content={content} nowMs={nowMs} />
      <ChangesSection content={content} nowMs={nowMs} />
      <DeadlinesSection deadlines={content.deadlines} />
      {content.nextExam && <ExamCountdown exam={content.nextExam} today={date} />}
      {!isSetupFirst && emptyState}
    </ScrollScreen>
  );
}
