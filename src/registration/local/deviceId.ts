import { z } from 'zod';

import { memoizeByScope, type DeviceScope } from '../../services/scopes';
import { generateId } from '../../storage/generateId';

const STORAGE_KEY = 'deviceId';

/** Binds a Local Mode job to this installation. It survives signing out. */
export const getDeviceId = memoizeByScope(({ storage }: DeviceScope): string => {
  const storedId = storage.read(STORAGE_KEY, z.string());
  if (storedId !== undefined) return storedId;
  const deviceId = generateId();
  storage.write(STORAGE_KEY, () => deviceId);
  return deviceId;
});
