import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { RegistrationServices } from '../services/registration';

const KEEP_AWAKE_TAG = 'registration';

export function createRegistrationServices(): RegistrationServices {
  return {
    setKeepAwake: (isEnabled) =>
      isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
  };
}
