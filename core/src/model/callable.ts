import type { z } from 'zod';

/**
 * The contract of a callable Cloud Function, shared by the app and the server. An expected refusal
 * is a variant of the response; a thrown error is unexpected or a network failure.
 */
export interface CallableContract<Request, Response> {
  name: string;
  requestSchema: z.ZodType<Request>;
  responseSchema: z.ZodType<Response>;
}
