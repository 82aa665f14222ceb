import { z } from 'zod';

type Refusable<Refusal> = { ok: true } | { ok: false; refusal: Refusal };

/** The response of a callable that either succeeds or names one of `refusals`. */
export function createRefusableSchema<const Refusal extends string>(
  refusals: Refusal[],
): z.ZodType<Refusable<Refusal>> {
  return z.discriminatedUnion('ok', [
    z.object({ ok: z.literal(true) }),
    z.object({ ok: z.literal(false), refusal: z.literal(refusals) }),
  ]);
}
