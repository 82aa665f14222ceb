import AsyncStorage from '@react-native-async-storage/async-storage';
import { requireNativeModule } from 'expo';
import { getLocales } from 'expo-localization';
import { PixelRatio } from 'react-native';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { createI18n, selectLanguage } from '../../i18n/createI18n';
import {
  widgetTimelineSchema,
  type HomeScreenWidget,
  type WidgetTimeline,
} from '../../services/widget';
import { createSignedOutTimeline, selectCurrentEntry } from '../../widget/widgetTimeline';
import { getWidgetLayout } from './getWidgetLayout';
import { ScheduleWidget } from './ScheduleWidget';

/** The widget's `name` in app.json. */
const WIDGET_NAME = 'ScheduleWidget';
const STORAGE_KEY = 'widget/timeline';

/** Implemented in modules/widget-alarm. */
interface WidgetAlarmModule {
  /** Starts the headless task at `epochMs`, and replaces the widget's previous alarm. */
  scheduleUpdate: (widgetId: number, epochMs: number) => void;
}

/** A timeline in the format of another app version is replaced when the app next opens. */
async function loadTimeline(): Promise<WidgetTimeline> {
  const text = await AsyncStorage.getItem(STORAGE_KEY);
  const result = widgetTimelineSchema.safeParse(text === null ? null : JSON.parse(text));
  if (result.success) return result.data;
  const language = selectLanguage(getLocales().map(({ languageTag }) => languageTag));
  return createSignedOutTimeline(createI18n(language).t);
}

/** Android's own periodic update runs at most every 30 minutes. */
function scheduleNextUpdate(widgetId: number, { entries }: WidgetTimeline, nowMs: number): void {
  const nextEntry = entries.find(({ startsAt }) => startsAt > nowMs);
  if (nextEntry === undefined) return;
  requireNativeModule<WidgetAlarmModule>('WidgetAlarm').scheduleUpdate(
    widgetId,
    nextEntry.startsAt,
  );
}

async function renderStoredTimeline(widgetInfo: WidgetInfo): Promise<WidgetRepresentation> {
  const timeline = await loadTimeline();
  const nowMs = Date.now();
  scheduleNextUpdate(widgetInfo.widgetId, timeline, nowMs);
  const layout = getWidgetLayout(widgetInfo, PixelRatio.getFontScale());
  const props = { timeline, entry: selectCurrentEntry(timeline, nowMs), layout };
  return {
    light: <ScheduleWidget {...props} appearance="light" />,
    dark: <ScheduleWidget {...props} appearance="dark" />,
  };
}

/**
 * Call it while the entry module is evaluated: for a periodic update Android loads the bundle and
 * starts the headless task without rendering the app.
 */
export function createAndroidWidget(): HomeScreenWidget {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) =>
    renderWidget(await renderStoredTimeline(widgetInfo)),
  );
  return {
    setTimeline: async (timeline) => {
      if (timeline === null) await AsyncStorage.removeItem(STORAGE_KEY);
      else await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(timeline));
      await requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: renderStoredTimeline });
    },
  };
}
