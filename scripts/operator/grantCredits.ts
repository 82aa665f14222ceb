import { z } from 'zod';

import { defineCommand } from './OperatorCommand';
import { GRANT_OPTIONS, redeemOperatorGrant } from './redeemOperatorGrant';

export const grantCreditsCommand = defineCommand({
  usage: '--email <address> --credits <1-1000> [--reference <text>]',
  options: { ...GRANT_OPTIONS, credits: z.coerce.number().int().min(1).max(1000) },
  run: (services, { credits, ...recipient }) =>
    redeemOperatorGrant(services, recipient, { credits, period: null }),
});
