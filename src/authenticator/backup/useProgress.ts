import { useState } from 'react';

import type { ProgressListener } from './backupFile';

const STEP_COUNT = 25;

/** scrypt reports its progress 10,000 times; rounding limits that to `STEP_COUNT` renders. */
export function useProgress(): [fraction: number, onProgress: ProgressListener] {
  const [stepIndex, setStepIndex] = useState(0);
  return [stepIndex / STEP_COUNT, (fraction) => setStepIndex(Math.floor(fraction * STEP_COUNT))];
}
