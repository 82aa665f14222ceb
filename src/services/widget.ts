import { z } from 'zod';

/** `#RRGGBB` for each appearance. */
const widgetColorSchema = z.object({ light: z.string(), dark: z.string() });
export type WidgetColor = z.infer<typeof widgetColorSchema>;

const widgetEventSchema = z.object({
  title: z.string(),
  startTime: z.string(),
  endTime: z.string(),
  /** The room and the teaching format; it can be empty. */
  details: z.string(),
  link: z.string(),
  accentColor: widgetColorSchema,
  containerColor: widgetColorSchema,
  textColor: widgetColorSchema,
});
export type WidgetEvent = z.infer<typeof widgetEventSchema>;

/** What the widget shows from `startsAt` until the next entry starts. */
const widgetEntrySchema = z.object({
  startsAt: z.number(),
  heading: z.string(),
  /** Shown beside `heading`; it can be empty. */
  headingDetail: z.string(),
  events: z.array(widgetEventSchema),
  /** Shown below `events` when there are fewer than two; it can be empty. */
  message: z.string(),
});
export type WidgetEntry = z.infer<typeof widgetEntrySchema>;

/** targets/widget/ScheduleTimeline.swift decodes the same JSON. */
export const widgetTimelineSchema = z.object({
  /** Opened by a tap outside an event. */
  link: z.string(),
  backgroundColor: widgetColorSchema,
  headingColor: widgetColorSchema,
  textColor: widgetColorSchema,
  secondaryTextColor: widgetColorSchema,
  /** In ascending order. The first one starts at 0. */
  entries: z.tuple([widgetEntrySchema], widgetEntrySchema),
});
export type WidgetTimeline = z.infer<typeof widgetTimelineSchema>;

export interface HomeScreenWidget {
  /** Stores `timeline` where the widget reads it, and redraws the widget. Null removes it. */
  setTimeline: (timeline: WidgetTimeline | null) => Promise<void>;
}

export interface WidgetServices {
  widget: HomeScreenWidget;
}
