import type { TFunction } from 'i18next';

import { createAppLink } from '../notifications/appLinks';
import type { WidgetColor, WidgetEntry, WidgetTimeline } from '../services/widget';
import { DARK_COLORS, LIGHT_COLORS, type ColorRole } from '../theme/colors';

export function getThemeColor(role: ColorRole): WidgetColor {
  return { light: LIGHT_COLORS[role], dark: DARK_COLORS[role] };
}

export function createTimeline(entries: WidgetTimeline['entries']): WidgetTimeline {
  return {
    link: createAppLink('calendar'),
    backgroundColor: getThemeColor('surface'),
    headingColor: getThemeColor('primary'),
    textColor: getThemeColor('text'),
    secondaryTextColor: getThemeColor('textSecondary'),
    entries,
  };
}

export function createMessageEntry(
  t: TFunction,
  messageKey: 'noEvents' | 'openApp',
): Omit<WidgetEntry, 'startsAt'> {
  return {
    heading: t('common.appName'),
    headingDetail: '',
    events: [],
    message: t(`widget.${messageKey}`),
  };
}

export function createSignedOutTimeline(t: TFunction): WidgetTimeline {
  return createTimeline([{ startsAt: 0, ...createMessageEntry(t, 'openApp') }]);
}

export function selectCurrentEntry({ entries }: WidgetTimeline, nowMs: number): WidgetEntry {
  return entries.findLast(({ startsAt }) => startsAt <= nowMs) ?? entries[0];
}
