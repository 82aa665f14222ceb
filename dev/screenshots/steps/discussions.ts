import { randomUUID } from 'node:crypto';

import type { CommunitySummary } from '@belfry/core/model/community';

import { updateMembership } from '../../../functions/src/discussions/memberships';
import { createAccount } from '../../seed/createAccount';
import { seedDiscussions } from '../../seed/seedDiscussions';
import { seedEnrolment } from '../../seed/seedEnrolment';
import { DEMO_COURSES } from '../../simulators/demoCourses';
import { MODERATOR_LOGIN } from '../../testLogins';
import type { Preview } from '../Preview';

const JOINED_COMMUNITY_COUNT = 5;

/**
 * Enrols the student at a new copy of the demo university, so that no run sees another's posts.
 * The copy is not added to `institutions`, where other scenarios would list it.
 */
export async function seedDemoCommunities(
  { backend: { services, institutions } }: Preview,
  userId: string,
  role: 'student' | 'moderator',
): Promise<CommunitySummary[]> {
  const institution = { ...institutions.vienna, id: randomUUID(), portals: [] };
  const moderatorId =
    role === 'moderator'
      ? userId
      : await createAccount(services, { ...MODERATOR_LOGIN, email: `${randomUUID()}@belfry.test` });
  await seedDiscussions(services, institution, moderatorId);
  const communities = await seedEnrolment(services.firestore, {
    userId,
    institution,
    courses: DEMO_COURSES,
  });
  for (const community of communities.slice(0, JOINED_COMMUNITY_COUNT)) {
    await updateMembership(
      services,
      { userId, communityId: community.id },
      (currentRole) => currentRole ?? 'member',
      community,
    );
  }
  return communities;
}
