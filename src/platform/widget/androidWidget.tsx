import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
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
import { ScheduleWidget } from './ScheduleWidget';

/** The widget's `name` in app.json. */
const WIDGET_NAME = 'ScheduleWidget';
const STORAGE_KEY = 'widget/timeline';

/** A timeline in the format of another app version is replaced when the app next opens. */
async function loadTimeline(): Promise<WidgetTimeline> {
  const text = await AsyncStorage.getItem(STORAGE_KEY);
  const result = widgetTimelineSchema.safeParse(text === null ? null : JSON.parse(text));
  if (result.success) return result.data;
  const language = selectLanguage(getLocales().map(({ languageTag }) => languageTag));
  return createSignedOutTimeline(createI18n(language).t);
}

async function renderStoredTimeline({ width, height }: WidgetInfo): Promise<WidgetRepresentation> {
  const timeline = await loadTimeline();
  const props = { timeline, entry: selectCurrentEntry(timeline, Date.now()), width, height };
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
