import { generateCode, getTimeStep } from '../totp';
import { decryptSecret, type AuthEntry } from './entries';

/** The code of `entry` at `epochMs`; null when its secret cannot be decrypted. */
export type CodeReader = (entry: AuthEntry, epochMs: number) => string | null;

/** Computes each code once per time step, however often the list renders. */
export function createCodeReader(key: Uint8Array): CodeReader {
  const codesByEntryId = new Map<string, Map<number, string | null>>();

  return (entry, epochMs) => {
    const timeStep = getTimeStep(entry.periodSec, epochMs);
    const codesByTimeStep = codesByEntryId.get(entry.id) ?? new Map<number, string | null>();
    if (!codesByTimeStep.has(timeStep)) {
      const secret = decryptSecret(entry, key);
      const code = secret === null ? null : generateCode({ ...entry, secret }, timeStep);
      // The list shows at most two consecutive time steps.
      codesByTimeStep.delete(timeStep - 2);
      codesByEntryId.set(entry.id, codesByTimeStep.set(timeStep, code));
    }
    return codesByTimeStep.get(timeStep) ?? null;
  };
}
