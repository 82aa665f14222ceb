import type { Unsubscribe } from '@belfry/core/model/primitives';

import { getFormatter } from '../account/formatter';
import { listEvents } from '../calendar/events';
import { watchTimetable } from '../notifications/watchTimetable';
import { runInBackground } from '../services/runInBackground';
import type { AccountScope, AccountTask } from '../services/scopes';
import { createScheduleTimeline } from './createScheduleTimeline';

function updateWidget(account: AccountScope): void {
  const { clock, logger, widget } = account.services;
  const formatter = getFormatter(account);
  const t = account.device.i18n.getFixedT(formatter.language);
  const timeline = createScheduleTimeline(listEvents(account), { t, formatter }, clock.getNowMs());
  runInBackground(logger, 'Updating the widget', widget.setTimeline(timeline));
}

function startWidgetUpdates(account: AccountScope): Unsubscribe {
  account.signOutHandlers.push(() => account.services.widget.setTimeline(null));
  return watchTimetable(account, () => updateWidget(account));
}

export const widgetTasks: AccountTask[] = [startWidgetUpdates];
