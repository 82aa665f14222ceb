import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useDevice } from '../../services/scopes';
import { ScrollScreen } from '../../ui/Screen';
import { LockedState } from './LockedState';
import { getVault, type UnlockedVault } from './Vault';

interface VaultGateProps {
  /** The header of the locked screen. */
  header: ReactNode;
  /** Unmounted while locked, so state that must survive the background belongs above the gate. */
  children: (vault: UnlockedVault) => ReactNode;
}

/** Puts a screen behind the device lock check, and blocks its capture. */
export function VaultGate({ header, children }: VaultGateProps): ReactNode {
  const device = useDevice();
  const vault = getVault(device);
  const state = useStore(vault.store);
  const isFocused = useIsFocused();
  const isAppActive = useStore(device.services.appState, ({ status }) => status === 'active');
  const needsPrompt = isFocused && isAppActive && state.status === 'locked';

  useEffect(() => (isFocused ? vault.retain() : undefined), [vault, isFocused]);
  useEffect(() => {
    if (needsPrompt) void vault.unlock();
  }, [vault, needsPrompt]);

  if (state.status === 'unlocked') return children(state);
  return (
    <ScrollScreen header={header}>
      <LockedState status={state.status} onUnlock={() => void vault.unlock()} />
    </ScrollScreen>
  );
}
