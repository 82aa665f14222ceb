import { PRODUCT_CONTENTS } from '@belfry/core/model/products';
import { DAY_MS } from '@belfry/core/time/durations';
import { z } from 'zod';

import { defineCommand } from './OperatorCommand';
import { GRANT_OPTIONS, redeemOperatorGrant } from './redeemOperatorGrant';

/** Grants one period that starts now, with the credits that the plan includes. */
export const grantPlanCommand = defineCommand({
  usage: '--email <address> --plan <lite|pro> --days <1-1000> [--reference <text>]',
  options: {
    ...GRANT_OPTIONS,
    plan: z.enum(['lite', 'pro']),
    days: z.coerce.number().int().min(1).max(1000),
  },
  run: (services, { plan, days, ...recipient }) =>
    redeemOperatorGrant(services, recipient, {
      credits: PRODUCT_CONTENTS[`plan_${plan}`].credits,
      period: { plan, planExpiresAt: services.clock.getNowMs() + days * DAY_MS },
    }),
});
