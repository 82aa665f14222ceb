import type { Unsubscribe } from '@belfry/core/model/primitives';

import { getProfileStore, updateProfile } from '../account/profile';
import { combineUnsubscribes } from '../services/combineUnsubscribes';
import type { AccountScope } from '../services/scopes';
import { getAppLanguage, getDeviceSettingsStore } from './deviceSettings';

/**
 * Writes the app's language to the profile's `locale`. A change by another phone is not answered,
 * or two phones with different languages would overwrite each other without end.
 */
export function startLocaleSync(account: AccountScope): Unsubscribe {
  const profileStore = getProfileStore(account);

  function updateLocale(): void {
    const profile = profileStore.getState();
    const isPulled = profile.createdAt !== 0;
    const locale = getAppLanguage(account.device);
    if (isPulled && profile.locale !== locale) updateProfile(account, { locale });
  }

  updateLocale();
  return combineUnsubscribes([
    getDeviceSettingsStore(account.device).subscribe(updateLocale),
    account.services.locale.subscribe(updateLocale),
    profileStore.subscribe((profile, previousProfile) => {
      if (profile.createdAt !== previousProfile.createdAt) updateLocale();
    }),
  ]);
}
