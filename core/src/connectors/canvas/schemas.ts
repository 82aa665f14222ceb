import { z } from 'zod';

/** A number outside the safe integer range has lost digits, and is rejected. */
const idSchema = z.union([z.string(), z.int().transform(String)]);
const timestampSchema = z.iso.datetime({ offset: true }).transform((text) => Date.parse(text));

export const userSchema = z.object({ id: idSchema });

export const courseSchema = z.object({
  id: idSchema,
  /** Absent for a course that is closed by date. */
  name: z.string().nullish(),
  course_code: z.string().nullish(),
  term: z.object({ name: z.string().nullish() }).nullish(),
  enrollments: z.array(z.object({ type: z.string() })).nullish(),
});
export type CanvasCourse = z.infer<typeof courseSchema>;

const submissionSchema = z.object({
  workflow_state: z.string(),
  submitted_at: timestampSchema.nullish(),
  excused: z.boolean().nullish(),
  missing: z.boolean().nullish(),
});

export const assignmentSchema = z.object({
  id: idSchema,
  name: z.string(),
  due_at: timestampSchema.nullish(),
  submission_types: z.array(z.string()),
  quiz_id: idSchema.nullish(),
  is_quiz_lti_assignment: z.boolean().optional(),
  submission: submissionSchema.nullish(),
});
export type CanvasAssignment = z.infer<typeof assignmentSchema>;

export const plannerItemSchema = z.object({
  plannable_type: z.string(),
  plannable_id: idSchema,
  course_id: idSchema.nullish(),
  plannable: z.object({
    title: z.string().nullish(),
    due_at: timestampSchema.nullish(),
    assignment_id: idSchema.nullish(),
  }),
  planner_override: z.object({ marked_complete: z.boolean().nullish() }).nullish(),
});
export type PlannerItem = z.infer<typeof plannerItemSchema>;

export const calendarEventSchema = z.object({
  id: idSchema,
  title: z.string().nullish(),
  start_at: timestampSchema.nullish(),
  end_at: timestampSchema.nullish(),
  all_day: z.boolean().nullish(),
  all_day_date: z.iso.date().nullish(),
  location_name: z.string().nullish(),
  location_address: z.string().nullish(),
  context_code: z.string(),
  effective_context_code: z.string().nullish(),
  workflow_state: z.string().nullish(),
  hidden: z.boolean().nullish(),
  series_uuid: z.string().nullish(),
});
export type CanvasEvent = z.infer<typeof calendarEventSchema>;
