import {
  getMembershipId,
  membershipSchema,
  type Community,
  type CommunitySummary,
  type Membership,
} from '@belfry/core/model/community';
import { getConnectionId } from '@belfry/core/model/connection';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import type { ServerServices } from '../ServerServices';

export type MembershipServices = Pick<ServerServices, 'firestore' | 'clock'>;

export interface MembershipKey {
  userId: string;
  communityId: string;
}

function getMembershipReference(firestore: Firestore, key: MembershipKey): DocumentReference {
  return firestore.doc(`memberships/${getMembershipId(key.userId, key.communityId)}`);
}

/**
 * Sets the role that `selectRole` returns, or with null removes the membership. The community
 * changes in the same transaction, so its count is exact. `newCommunity` is used if none exists.
 */
export async function updateMembership(
  { firestore, clock }: MembershipServices,
  key: MembershipKey,
  selectRole: (currentRole: Membership['role'] | undefined) => Membership['role'] | null,
  newCommunity?: CommunitySummary,
): Promise<void> {
  const { userId, communityId } = key;
  const communityReference = firestore.doc(`communities/${communityId}`);
  const membershipReference = getMembershipReference(firestore, key);
  const userReference = firestore.doc(`users/${userId}`);

  await firestore.runTransaction(async (transaction) => {
    const [communityDocument, membershipDocument, userDocument] = await transaction.getAll(
      communityReference,
      membershipReference,
      userReference,
    );
    const stored = communityDocument?.data() as Community | undefined;
    const current = membershipDocument?.data() as Membership | undefined;
    const role = selectRole(current?.role);
    if (role === (current?.role ?? null)) return;
    if (role !== null && !userDocument?.exists) throw new Error(`User ${userId} does not exist`);
    if (!stored && !newCommunity) throw new Error(`Community ${communityId} does not exist`);

    const community = membershipSchema.shape.community.parse(stored ?? newCommunity);
    const otherMemberCount = (stored?.memberCount ?? 0) - (current ? 1 : 0);
    const otherModeratorIds = (stored?.moderatorIds ?? []).filter((id) => id !== userId);
    transaction.set(communityReference, {
      ...community,
      memberCount: role === null ? otherMemberCount : otherMemberCount + 1,
      moderatorIds: role === 'moderator' ? [...otherModeratorIds, userId] : otherModeratorIds,
    } satisfies Community);

    const joinedAt = current?.joinedAt ?? clock.getNowMs();
    if (role === null) transaction.delete(membershipReference);
    else transaction.set(membershipReference, { userId, communityId, role, joinedAt, community });
  });
}

export async function leaveCommunity(
  services: MembershipServices,
  key: MembershipKey,
): Promise<null> {
  await updateMembership(services, key, () => null);
  return null;
}

/** Also makes the user a member. Throws when the user or the community does not exist. */
export function appointModerator(services: MembershipServices, key: MembershipKey): Promise<void> {
  return updateMembership(services, key, () => 'moderator');
}

/** As in firestore.rules, a membership counts only while the user is connected to its institution. */
export async function readActiveMembership(
  firestore: Firestore,
  key: MembershipKey,
): Promise<Membership | null> {
  const document = await getMembershipReference(firestore, key).get();
  if (!document.exists) return null;
  const membership = membershipSchema.parse(document.data());
  const connectionId = getConnectionId(key.userId, membership.community.institutionId);
  const connection = await firestore.doc(`connections/${connectionId}`).get();
  return connection.get('deleted') === false ? membership : null;
}
