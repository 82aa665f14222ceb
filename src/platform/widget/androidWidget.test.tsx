import { AppRegistry, NativeModules, Platform } from 'react-native';

import { createEventRecord } from '../../../dev/seed/records';
import {
  createTextContext,
  parseJanuaryTime,
  resolveRecords,
} from '../../../test/support/courseworkViews';
import { createScheduleTimeline } from '../../widget/createScheduleTimeline';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-GB' }] }));
jest.mock('expo', () => ({ requireNativeModule: () => mockWidgetAlarm }));

const mockWidgetAlarm = { scheduleUpdate: jest.fn() };
const WIDGET_INFO = { widgetName: 'ScheduleWidget', widgetId: 1, width: 340, height: 180 };
const drawWidgetById = jest.fn();
const registerTaskSpy = jest.spyOn(AppRegistry, 'registerHeadlessTask');

// The library selects its native module when it is imported.
Platform.OS = 'android';
NativeModules.AndroidWidget = { drawWidgetById, getWidgetInfo: async () => [WIDGET_INFO] };
const widget = jest.requireActual('./androidWidget').createAndroidWidget();
const runHeadlessTask = registerTaskSpy.mock.calls[0][1]();

const { events } = resolveRecords({
  events: [
    createEventRecord('user', { startsAt: parseJanuaryTime('12T10:15') }, { id: 'algebra' }),
    createEventRecord('user', { title: 'Ethics', startsAt: parseJanuaryTime('13T14:00') }),
  ],
});
const timeline = createScheduleTimeline(events, createTextContext(), parseJanuaryTime('12T08:00'));

/** Resolves with the light and dark view trees that `action` passes to the native module. */
async function captureDrawing(time, action) {
  jest.spyOn(Date, 'now').mockReturnValue(parseJanuaryTime(time));
  const drawing = new Promise((resolve) => drawWidgetById.mockImplementationOnce(resolve));
  await action();
  return drawing;
}

function listPropValues({ props, children }, propName) {
  const childValues = children.flatMap((child) => listPropValues(child, propName));
  return props[propName] ? [props[propName], ...childValues] : childValues;
}

const drawTimeline = () => captureDrawing('12T08:00', () => widget.setTimeline(timeline));

afterEach(() => jest.restoreAllMocks());

it('draws a light and a dark view', async () => {
  const { light, dark } = await drawTimeline();
  expect([light.props.backgroundColor, dark.props.backgroundColor]).toEqual(['#FFFFFF', '#152327']);
});

it('links the background to Calendar and a row to its event', async () => {
  const { light } = await drawTimeline();
  expect(listPropValues(light, 'clickActionData')).toEqual([
    { uri: 'belfry://calendar' },
    { uri: 'belfry://events/algebra' },
  ]);
});

it('schedules the next update for the end of the first event', async () => {
  await drawTimeline();

  expect(mockWidgetAlarm.scheduleUpdate).toHaveBeenLastCalledWith(1, parseJanuaryTime('12T11:15'));
});

it('advances to the next day in the headless task', async () => {
  await drawTimeline();
  const { light } = await captureDrawing('12T12:00', () =>
    runHeadlessTask({ ...WIDGET_INFO, widgetAction: 'WIDGET_UPDATE' }),
  );
  expect(listPropValues(light, 'text')).toEqual(['Tomorrow', '14:00', '15:00', 'Ethics', 'HS 8']);
});

it('shows no event after the timeline is removed', async () => {
  await drawTimeline();
  const { light } = await captureDrawing('12T08:00', () => widget.setTimeline(null));
  expect(listPropValues(light, 'text')).toEqual(['Belfry', 'Open Belfry to see your schedule']);
});
