import { decodeHTML } from 'entities';
import { z } from 'zod';

/** The values of `statusIndicator`. Institutions edit and translate the descriptions. */
export const STATUS = { registered: 'R', waitlisted: 'L', refused: 'F', pending: 'P' };

/** Banner escapes HTML inside JSON strings. */
const textSchema = z.string().transform((text) => decodeHTML(text).trim());

/** A list of terms or subjects. */
export const codeListSchema = z.array(z.object({ code: textSchema, description: textSchema }));
export type CodeList = z.infer<typeof codeListSchema>;

const meetingTimeSchema = z.object({
  beginTime: z
    .string()
    .regex(/^\d{4}$/)
    .nullable(),
  endTime: z
    .string()
    .regex(/^\d{4}$/)
    .nullable(),
  startDate: z.string().nullable(),
  endDate: z.string().nullable(),
  sunday: z.boolean(),
  monday: z.boolean(),
  tuesday: z.boolean(),
  wednesday: z.boolean(),
  thursday: z.boolean(),
  friday: z.boolean(),
  saturday: z.boolean(),
  building: textSchema.nullish(),
  room: textSchema.nullish(),
  meetingType: z.string().nullish(),
  meetingTypeDescription: textSchema.nullish(),
});
export type MeetingTime = z.infer<typeof meetingTimeSchema>;

const sectionBaseSchema = z.object({
  term: z.string(),
  courseReferenceNumber: z.string(),
  subject: textSchema,
  courseNumber: z.string(),
  sequenceNumber: z.string().nullish(),
  courseTitle: textSchema,
});

const sectionSchema = sectionBaseSchema.extend({
  termDesc: textSchema,
  scheduleTypeDescription: textSchema.nullish(),
  maximumEnrollment: z.number().nullable(),
  seatsAvailable: z.number().nullable(),
  waitCount: z.number().nullish(),
  crossListAvailable: z.number().nullish(),
  isSectionLinked: z.boolean().nullish(),
  meetingsFaculty: z.array(z.object({ meetingTime: meetingTimeSchema })),
});
export type Section = z.infer<typeof sectionSchema>;

export const searchResultsSchema = z.object({
  success: z.literal(true),
  totalCount: z.number(),
  data: z.array(sectionSchema).nullable(),
});

/** The response also holds grades, which this schema discards. */
const registrationSchema = sectionBaseSchema.extend({
  statusIndicator: z.string(),
  scheduleDescription: textSchema.nullish(),
  meetingTimes: z.array(meetingTimeSchema),
});
export type Registration = z.infer<typeof registrationSchema>;

export const activeRegistrationsSchema = z.object({
  data: z.object({ registrations: z.array(registrationSchema) }),
});

export const savedTermSchema = z.object({ enterPin: z.boolean().nullish() });

export const termAccessSchema = z.object({
  regAllowed: z.boolean().nullish(),
  studentEligValid: z.boolean().nullish(),
  studentEligFailures: z.array(textSchema).nullish(),
});
export type TermAccess = z.infer<typeof termAccessSchema>;

const modelFieldsSchema = z.object({
  term: z.string(),
  courseReferenceNumber: z.string(),
  statusIndicator: z.string().nullish(),
  courseRegistrationStatus: z.string().nullish(),
  selectedAction: z.string().nullish(),
  registrationActions: z
    .array(
      z.object({
        courseRegistrationStatus: z.string().nullish(),
        voiceType: z.string().nullish(),
      }),
    )
    .nullish(),
});
export type RegistrationModel = z.infer<typeof modelFieldsSchema>;

/** A model has hundreds of fields and is sent back whole, so this schema checks it and copies nothing. */
export const registrationModelSchema = z.custom<RegistrationModel>(
  (model) => modelFieldsSchema.safeParse(model).success,
);

export const stagingResultSchema = z.object({
  aaData: z.array(
    z.object({
      success: z.boolean(),
      courseReferenceNumber: z.string(),
      model: registrationModelSchema.nullish(),
      message: textSchema.nullish(),
    }),
  ),
  anyOLR: z.array(z.unknown()).nullish(),
  anyAuthorizationRequired: z.array(z.unknown()).nullish(),
});
export type StagingResult = z.infer<typeof stagingResultSchema>;

/** zod compiles an object schema on first use, which must not happen between the requests of an attempt. */
export function compileAttemptSchemas(): void {
  const model = { term: '', courseReferenceNumber: '', registrationActions: [{}] };
  termAccessSchema.parse({});
  stagingResultSchema.parse({ aaData: [{ success: true, courseReferenceNumber: '', model }] });
}

const rowErrorSchema = z.object({ messageType: z.string().nullish(), message: textSchema });
export type RowError = z.infer<typeof rowErrorSchema>;

const submittedRowSchema = z.object({
  courseReferenceNumber: z.string(),
  statusIndicator: z.string().nullish(),
  statusDescription: textSchema.nullish(),
  errorFlag: z.string().nullish(),
  crnErrors: z.array(rowErrorSchema).nullish(),
});
export type SubmittedRow = z.infer<typeof submittedRowSchema>;

/** The top-level `success` and `message` are omitted: they report success for a refusal too. */
export const submissionResultSchema = z.object({
  data: z.object({ update: z.array(submittedRowSchema) }),
});
