import type { Push, PushPayload } from '@belfry/core/model/push';

export interface RecordingPush extends Push {
  sentPushes: { userId: string; payload: PushPayload }[];
}

/** Records every push, and replays a user's earlier pushes when that user registers. */
export function createRecordingPush(): RecordingPush {
  const sentPushes: RecordingPush['sentPushes'] = [];
  const listeners = new Set<(payload: PushPayload) => void>();
  let registeredUserId: string | null = null;

  function deliverPush(userId: string, payload: PushPayload): void {
    if (userId !== registeredUserId) return;
    for (const listener of listeners) listener(payload);
  }

  return {
    sentPushes,
    register: (userId) => {
      registeredUserId = userId;
      for (const push of sentPushes) deliverPush(push.userId, push.payload);
      return () => (registeredUserId = null);
    },
    onReceive: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    send: async (userId, payload) => {
      sentPushes.push({ userId, payload });
      deliverPush(userId, payload);
    },
  };
}
