import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { usePlanStatus } from '../billing/usePlanStatus';
import { useDevice } from '../services/scopes';
import { showToast } from '../ui/toast';
import { useAsyncAction } from '../ui/useAsyncAction';
import { copyCode } from './copyCode';
import { linkHost, useEntries, type AuthEntry } from './vault/entries';
import { getVault, type UnlockedVault } from './vault/Vault';

export interface AutofillTarget {
  host: string;
  onFill: (code: string) => void;
}

interface CodeAutofill {
  /** Filling needs Lite or Pro. */
  mode: 'fill' | 'copy';
  /** The entry that one tap fills; null unless exactly one is linked to the host. */
  linkedEntry: AuthEntry | null;
  /** Null while the picker is closed. */
  pickerVault: UnlockedVault | null;
  /** Runs the lock check, then fills the code of `entry`, or opens the picker if it is null. */
  startAutofill: (entry: AuthEntry | null) => void;
  pickEntry: (entry: AuthEntry, code: string) => void;
  closePicker: () => void;
}

/** The calling component must be keyed by `host`, so that no code reaches a later page. */
export function useCodeAutofill({ host, onFill }: AutofillTarget): CodeAutofill {
  const { t } = useTranslation();
  const device = useDevice();
  const vault = getVault(device);
  const vaultState = useStore(vault.store);
  const canFill = usePlanStatus().activePlan !== 'free';
  const linkedEntries = useEntries().filter((entry) => entry.linkedHosts.includes(host));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);
  useEffect(() => (isPickerOpen ? vault.retain() : undefined), [vault, isPickerOpen]);

  const autofill = useAsyncAction(async (entry: AuthEntry | null) => {
    const releaseVault = vault.retain();
    const state = await vault.unlock();
    releaseVault();
    if (!isMounted.current || state.status === 'cancelled') return;
    if (state.status === 'key-missing') return showToast(t('authenticator.missingKey.title'));
    if (state.status !== 'unlocked') return showToast(t('authenticator.lock.failed'));
    setIsPickerOpen(entry === null);
    if (entry === null) return;

    const code = state.getCode(entry, device.services.clock.getNowMs());
    if (code === null) return showToast(t('authenticator.list.damaged'));
    onFill(code);
  });

  const pick = useAsyncAction(async (entry: AuthEntry, code: string) => {
    setIsPickerOpen(false);
    if (canFill) {
      onFill(code);
      await linkHost(device, entry, host);
    } else {
      await copyCode(device.services, code);
      showToast(t('authenticator.autofill.copied'));
    }
  });

  return {
    mode: canFill ? 'fill' : 'copy',
    linkedEntry: canFill && linkedEntries.length === 1 ? (linkedEntries[0] ?? null) : null,
    pickerVault: isPickerOpen && vaultState.status === 'unlocked' ? vaultState : null,
    startAutofill: autofill.run,
    pickEntry: pick.run,
    closePicker: () => setIsPickerOpen(false),
  };
}
