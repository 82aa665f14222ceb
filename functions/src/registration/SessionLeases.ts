import { randomUUID } from 'node:crypto';

import { SECOND_MS } from '@belfry/core/time/durations';

import { getSecretReference, hasLiveLease, updateSecret } from '../university/connectionSecret';
import { processConnections } from '../university/processConnections';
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
    await processConnections(connectionIds, async (connectionId) => {
      const nowMs = clock.getNowMs();
      const lease = { leaseOwnerId: this.ownerId, leaseExpiresAt: nowMs + LEASE_DURATION_MS };
      const previous = await updateSecret(
        firestore,
        connectionId,
        lease,
        (secret) => !hasLiveLease(secret, nowMs),
      );
      if (previous !== null) this.heldIds.add(connectionId);
    });
    return connectionIds.filter((connectionId) => this.hasLease(connectionId));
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
    const references = [...this.heldIds].map((id) => getSecretReference(firestore, id));
    for (const snapshot of await firestore.getAll(...references)) {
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
    await updateSecret(
      firestore,
      connectionId,
      { leaseOwnerId: null },
      (secret) => secret.leaseOwnerId === this.ownerId,
    );
  }
}
