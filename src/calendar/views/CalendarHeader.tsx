import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '../../account/formatter';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { IconButton } from '../../ui/IconButton';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { TabHeader } from '../../ui/TabHeader';
import { Touchable } from '../../ui/Touchable';
import { ZoneNotice } from '../ZoneNotice';
import { CalendarMenu } from './CalendarMenu';
import { describePeriod } from './describePeriod';
import { GridText } from './GridText';
import { CALENDAR_VIEWS, type CalendarView, type Direction } from './periods';
import type { CalendarPeriod } from './useCalendarPeriod';
import { useOpenEventForm } from './useOpenEventForm';

interface CalendarHeaderProps {
  period: CalendarPeriod;
  onSelectView: (view: CalendarView) => void;
  onShift: (direction: Direction) => void;
  onPressToday: () => void;
}

export function CalendarHeader(props: CalendarHeaderProps): ReactNode {
  const { period, onSelectView, onShift, onPressToday } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const openEventForm = useOpenEventForm();
  const options = CALENDAR_VIEWS.map((value) => ({ value, label: t(`calendar.views.${value}`) }));
  return (
    <>
      <TabHeader {...describePeriod(period, t, formatter)}>
        <Touchable onPress={onPressToday} style={styles.today}>
          <GridText variant="label">{t('common.today')}</GridText>
        </Touchable>
        <CalendarMenu />
        <IconButton
          icon="add"
          variant="filled"
          label={t('calendar.addEvent')}
          onPress={() => openEventForm(period.selectedDay.date)}
        />
      </TabHeader>
      <View style={styles.controls}>
        <IconButton
          icon="chevron-back"
          label={t(`calendar.previous.${period.view}`)}
          onPress={() => onShift(-1)}
        />
        <View style={styles.views}>
          <SegmentedControl options={options} value={period.view} onChange={onSelectView} />
        </View>
        <IconButton
          icon="chevron-forward"
          label={t(`calendar.next.${period.view}`)}
          onPress={() => onShift(1)}
        />
      </View>
      <ZoneNotice style={styles.zoneNotice} />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  today: {
    height: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.gap,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.small,
    paddingBottom: SPACING.gap,
  },
  views: { flex: 1 },
  zoneNotice: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.screen,
    paddingBottom: SPACING.gap,
  },
}));
