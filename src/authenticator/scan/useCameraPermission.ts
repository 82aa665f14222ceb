import { useEffect, useState } from 'react';

import { useServices } from '../../services/scopes';

export type CameraPermission = 'pending' | 'granted' | 'denied';

/** Asks once `isNeeded` is true, and reads the permission again on return from the settings. */
export function useCameraPermission(isNeeded: boolean): CameraPermission {
  const { appState, logger, qrScanner } = useServices();
  const [permission, setPermission] = useState<CameraPermission>('pending');
  const [wasNeeded, setWasNeeded] = useState(isNeeded);
  if (isNeeded && !wasNeeded) setWasNeeded(true);

  useEffect(() => {
    if (!wasNeeded) return undefined;
    async function updatePermission(checkPermission: () => Promise<boolean>): Promise<void> {
      try {
        setPermission((await checkPermission()) ? 'granted' : 'denied');
      } catch (error) {
        logger.logError('Reading the camera permission failed', error);
        setPermission('denied');
      }
    }
    void updatePermission(qrScanner.requestPermission);
    return appState.subscribe(({ status }) => {
      if (status === 'active') void updatePermission(qrScanner.hasPermission);
    });
  }, [appState, logger, qrScanner, wasNeeded]);

  return permission;
}
