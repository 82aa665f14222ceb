import { z } from 'zod';

import { syncedRecordSchema } from './syncedRecord';

const attendanceStateSchema = z.enum(['present', 'absent', 'excused']);
export type AttendanceState = z.infer<typeof attendanceStateSchema>;

/** The attendance mark and note of one event. `id` equals the event's id. */
export const attendanceRecordSchema = syncedRecordSchema.extend({
  state: attendanceStateSchema.nullable(),
  note: z.string(),
});
export type AttendanceRecord = z.infer<typeof attendanceRecordSchema>;
