import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { ProgressBar } from '../../ui/ProgressBar';
import { ScrollScreen } from '../../ui/Screen';
import { VaultGate } from '../vault/VaultGate';

interface PassphraseScreenProps {
  operation: 'export' | 'import';
  header: ReactNode;
  isRunning: boolean;
  fraction: number;
  onSubmit: (vaultKey: Uint8Array) => void;
  children: ReactNode;
}

/** A form behind the lock check, whose footer shows the progress of the key derivation. */
export function PassphraseScreen(props: PassphraseScreenProps): ReactNode {
  const { operation, header, isRunning, fraction, onSubmit, children } = props;
  const { t } = useTranslation();
  const label = t(`authenticator.${operation}.${isRunning ? 'running' : 'submit'}`);
  return (
    <VaultGate header={header}>
      {({ key }) => (
        <ScrollScreen
          header={header}
          footer={
            <>
              {isRunning && <ProgressBar fraction={fraction} />}
              <Button label={label} isLoading={isRunning} onPress={() => onSubmit(key)} />
            </>
          }
        >
          {children}
        </ScrollScreen>
      )}
    </VaultGate>
  );
}
