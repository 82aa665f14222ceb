import { randomUUID } from 'node:crypto';

import { SECOND_MS } from '@belfry/core/time/durations';
import type { DocumentReference } from 'firebase-admin/firestore';

import { getSecretReference, hasLiveLease, parseSecret } from '../university/connectionSecret';
import type { SessionServices } from '../university/SessionServices';

export const LEASE_RENEWAL_INTERVAL_MS = 10 * SECOND_MS;
const LEASE_DURATION_MS = 3 * LEASE_RENEWAL_INTERVAL_MS;

type LeaseServices = Pick<SessionServices, 'firestore' | 'clock'>;

/**
 * The sessions that one worker holds. The lease is on the session and not on a job, because two jobs
 * of one connection must not run in different workers.
 */
export class SessionLeases {
  private readonly ownerId = randomUUID();
  private readonly heldIds = new Set<string>();
  private readonly services: LeaseServices;

  constructor(services: LeaseServices) {
    this.services = services;
  }

  /** Returns the ids of the connections that have a session without a live lease. */
  async acquireLeases(connectionIds: string[]): Promise<string[]> {
    const { firestore, clock } = this.services;
    const acquiredIds = await firestore.runTransaction(async (transaction) => {
      const snapshots = await transaction.getAll(...this.getReferences(connectionIds));
      const nowMs = clock.getNowMs();
      const available = snapshots.filter((snapshot) => {
        const secret = parseSecret(snapshot);
        return secret !== null && !hasLiveLease(secret, nowMs);
      });
      const lease = { leaseOwnerId: this.ownerId, leaseExpiresAt: nowMs + LEASE_DURATION_MS };
      for (const { ref } of available) transaction.update(ref, lease);
      return available.map(({ id }) => id);
    });
    for (const connectionId of acquiredIds) this.heldIds.add(connectionId);
    return acquiredIds;
  }

  /** False after a renewal found the session revoked, deleted or held by another worker. */
  hasLease(connectionId: string): boolean {
    return this.heldIds.has(connectionId);
  }

  /** Needs no transaction: extending a lease that just changed its owner does no harm. */
  async renewLeases(): Promise<void> {
    const { firestore, clock } = this.services;
    if (this.heldIds.size === 0) return;
    const batch = firestore.batch();
    for (const snapshot of await firestore.getAll(...this.getReferences([...this.heldIds]))) {
      if (snapshot.get('leaseOwnerId') === this.ownerId) {
        batch.update(snapshot.ref, { leaseExpiresAt: clock.getNowMs() + LEASE_DURATION_MS });
      } else {
        this.heldIds.delete(snapshot.id);
      }
    }
    await batch.commit();
  }

  async releaseLease(connectionId: string): Promise<void> {
    const { firestore } = this.services;
    this.heldIds.delete(connectionId);
    await firestore.runTransaction(async (transaction) => {
      const snapshot = await transaction.get(getSecretReference(firestore, connectionId));
      if (snapshot.get('leaseOwnerId') !== this.ownerId) return;
      transaction.update(snapshot.ref, { leaseOwnerId: null });
    });
  }

  private getReferences(connectionIds: string[]): DocumentReference[] {
    return connectionIds.map((id) => getSecretReference(this.services.firestore, id));
  }
}
