import { onLog } from 'firebase/app';
import { disableNetwork, enableNetwork } from 'firebase/firestore';

const clients = new Set();

onLog(({ message }) => {
  if (!message.includes('Using maximum backoff delay')) return;
  for (const { firestore, network } of clients) {
    if (network.getState().isOnline) {
      void Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
    }
  }
});

/**
 * After the emulator corrupts a listen stream, the SDK waits a minute. A reconnection ends that wait.
 * Returns the function that stops the recovery.
 */
export function startStreamRecovery(firestore, network) {
  const client = { firestore, network };
  clients.add(client);
  return () => void clients.delete(client);
}
