import { decodeHTML } from 'entities';
import { z } from 'zod';

import { SECOND_MS } from '../../time/durations';

const escapedTextSchema = z.string().transform((text) => decodeHTML(text).trim());
const secondsAsMsSchema = z.number().transform((seconds) => seconds * SECOND_MS);

export const sessionTimeSchema = z.object({ userid: z.number(), timeremaining: secondsAsMsSchema });

const courseSchema = z.object({
  id: z.number(),
  fullname: escapedTextSchema,
  shortname: escapedTextSchema,
  idnumber: z.string().nullish(),
  /** Both dates are 0 when unset. */
  startdate: secondsAsMsSchema,
  enddate: secondsAsMsSchema,
});
export type MoodleCourse = z.infer<typeof courseSchema>;

export const courseListSchema = z.object({ courses: z.array(courseSchema) });

const eventSchema = z.object({
  id: z.number(),
  name: escapedTextSchema,
  /** Empty or null unless the event belongs to an activity. */
  modulename: z.string().nullish(),
  eventtype: z.string(),
  timestart: secondsAsMsSchema,
  timeduration: secondsAsMsSchema,
  location: escapedTextSchema.nullish(),
  url: z.string().nullish(),
  course: z.object({ id: z.number() }).nullish(),
  groupname: escapedTextSchema.nullish(),
  repeatid: z.number().nullish(),
  action: z.object({}).nullish(),
});
export type MoodleEvent = z.infer<typeof eventSchema>;

const daySchema = z.object({ events: z.array(eventSchema) });

export const monthEventsSchema = z
  .object({ weeks: z.array(z.object({ days: z.array(daySchema) })) })
  .transform(({ weeks }) => weeks.flatMap((week) => week.days).flatMap((day) => day.events));

const courseModuleSchema = z.object({
  id: z.string(),
  name: escapedTextSchema,
  module: z.string(),
  uservisible: z.boolean(),
  completionstate: z.coerce.number().optional(),
});
export type CourseModule = z.infer<typeof courseModuleSchema>;

export const courseStateSchema = z.object({ cm: z.array(courseModuleSchema) });

export const courseUpdatesSchema = z.object({
  instances: z.array(
    z.object({ id: z.number(), updates: z.array(z.object({ name: z.string() })) }),
  ),
});
