import * as logger from 'firebase-functions/logger';

/** Processes the connections in parallel. The failure of one is logged and stops no other. */
export async function processConnections(
  connectionIds: string[],
  processConnection: (connectionId: string) => Promise<void>,
): Promise<void> {
  await Promise.all(
    connectionIds.map((connectionId) =>
      processConnection(connectionId).catch((error: unknown) =>
        logger.error(`Processing connection ${connectionId} failed`, error),
      ),
    ),
  );
}
