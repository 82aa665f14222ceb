import type { ReactNode } from 'react';

import { Button, type Action } from '../../ui/Button';
import { ProgressBar } from '../../ui/ProgressBar';

interface ProgressButtonProps extends Action {
  runningLabel: string;
  isRunning: boolean;
  fraction: number;
}

export function ProgressButton(props: ProgressButtonProps): ReactNode {
  const { label, runningLabel, isRunning, fraction, onPress } = props;
  return (
    <>
      {isRunning && <ProgressBar fraction={fraction} />}
      <Button label={isRunning ? runningLabel : label} isLoading={isRunning} onPress={onPress} />
    </>
  );
}
