import { useTranslation } from 'react-i18next';

import { useDevice } from '../../services/scopes';
import { showToast } from '../../ui/toast';
import { addEntries, type NewEntry } from '../vault/entries';

/** Returns a function that stores entries, confirms that in a toast, and returns the added count. */
export function useSaveEntries(vaultKey: Uint8Array): (inputs: NewEntry[]) => Promise<number> {
  const { t } = useTranslation();
  const device = useDevice();
  return async (inputs) => {
    const count = (await addEntries(device, vaultKey, inputs)).length;
    if (count > 0) showToast(t('authenticator.add.done', { count }));
    return count;
  };
}
