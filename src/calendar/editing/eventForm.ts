import type { EventFields } from '@belfry/core/model/event';
import { MAX_TITLE_LENGTH } from '@belfry/core/model/limits';
import { hasMaxLength } from '@belfry/core/model/textLength';
import { DAY_MS, WEEK_MS } from '@belfry/core/time/durations';
import { getMidnightMs } from '@belfry/core/time/wallTime';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import { DEFAULT_DURATION_MS, shiftTimes, toEventTimes, type EventTimes } from './eventTimes';

export const EVENT_KINDS = ['class', 'exam', 'other'] as const;
export const REPEATS = ['never', 'weekly', 'fortnightly'] as const;
export const SERIES_SCOPES = ['single', 'following', 'series'] as const;
export type SeriesScope = (typeof SERIES_SCOPES)[number];

const REPEAT_INTERVALS_MS = { weekly: WEEK_MS, fortnightly: 2 * WEEK_MS };
const DEFAULT_REPEAT_SPAN_MS = 14 * WEEK_MS;
const MAX_REPEAT_SPAN_MS = 366 * DAY_MS;

export interface EventFormValues extends Pick<EventFields, 'title' | 'kind' | 'courseId'> {
  room: string;
  times: EventTimes;
  repeat: (typeof REPEATS)[number];
  /** A wall time on the last day on which an occurrence can start; null until one is picked. */
  repeatUntilMs: number | null;
  /** The occurrences that an edit applies to. */
  scope: SeriesScope;
}

type Schedule = Pick<EventFormValues, 'times' | 'repeat' | 'repeatUntilMs'>;

export function getRepeatUntilMs({ times, repeatUntilMs }: Schedule): number {
  return repeatUntilMs ?? times.startMs + DEFAULT_REPEAT_SPAN_MS;
}

function getRepeatSpanMs(schedule: Schedule): number {
  return getMidnightMs(getRepeatUntilMs(schedule)) - getMidnightMs(schedule.times.startMs);
}

/** Steps in wall time, so that each occurrence keeps its time of day across daylight saving. */
export function listOccurrenceTimes(schedule: Schedule): EventTimes[] {
  if (schedule.repeat === 'never') return [schedule.times];
  const intervalMs = REPEAT_INTERVALS_MS[schedule.repeat];
  const spanMs = Math.min(getRepeatSpanMs(schedule), MAX_REPEAT_SPAN_MS);
  return Array.from({ length: Math.floor(spanMs / intervalMs) + 1 }, (_, index) =>
    shiftTimes(schedule.times, index * intervalMs),
  );
}

function areTimesOrdered({ allDay, startMs, endMs }: EventTimes): boolean {
  return endMs >= (allDay ? getMidnightMs(startMs) : startMs);
}

export function createEventFormSchema(
  t: TFunction,
  options: { allowsUntitled: boolean },
): z.ZodType<EventFormValues, EventFormValues> {
  const text = z
    .string()
    .trim()
    .refine(
      hasMaxLength(MAX_TITLE_LENGTH),
      t('calendar.form.errors.tooLong', { count: MAX_TITLE_LENGTH }),
    );
  return z
    .object({
      title: text,
      kind: z.enum(EVENT_KINDS),
      courseId: z.string().nullable(),
      room: text,
      times: z
        .object({ allDay: z.boolean(), startMs: z.number(), endMs: z.number() })
        .refine(areTimesOrdered, t('calendar.form.errors.endBeforeStart')),
      repeat: z.enum(REPEATS),
      repeatUntilMs: z.number().nullable(),
      scope: z.enum(SERIES_SCOPES),
    })
    .refine(({ title, courseId }) => options.allowsUntitled || title !== '' || courseId !== null, {
      path: ['title'],
      error: t('calendar.form.errors.titleMissing'),
    })
    .refine((values) => values.repeat === 'never' || listOccurrenceTimes(values).length > 1, {
      path: ['repeatUntilMs'],
      error: t('calendar.form.errors.repeatTooShort'),
    })
    .refine(
      (values) => values.repeat === 'never' || getRepeatSpanMs(values) <= MAX_REPEAT_SPAN_MS,
      {
        path: ['repeatUntilMs'],
        error: t('calendar.form.errors.repeatTooLong'),
      },
    );
}

export function createBlankFields(startsAt: number, courseId: string | null): EventFields {
  return {
    courseId,
    kind: courseId === null ? 'other' : 'class',
    format: null,
    title: '',
    subtitle: null,
    room: null,
    startsAt,
    endsAt: startsAt + DEFAULT_DURATION_MS,
    allDay: false,
    cancelled: false,
  };
}

export function toFormValues(fields: EventFields, timeZone: string): EventFormValues {
  const { title, kind, courseId, room } = fields;
  const times = toEventTimes(fields, timeZone);
  return {
    title,
    kind,
    courseId,
    room: room ?? '',
    times,
    repeat: 'never',
    repeatUntilMs: null,
    scope: 'single',
  };
}
