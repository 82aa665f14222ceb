import { z } from 'zod';

import { appointModerator } from '../../functions/src/discussions/memberships';
import { defineCommand, findUserId } from './OperatorCommand';

export const appointModeratorCommand = defineCommand({
  usage: '--email <address> --community <id>',
  options: { email: z.string(), community: z.string() },
  run: async (services, { email, community: communityId }) => {
    await appointModerator(services, { userId: await findUserId(services, email), communityId });
    return `${email} moderates ${communityId}`;
  },
});
