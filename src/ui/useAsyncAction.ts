import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../services/scopes';
import { isNetworkError } from '../sync/firebaseErrors';
import { showToast } from './toast';

interface AsyncAction<Arguments extends unknown[]> {
  /** Ignored while an earlier call is running. */
  run: (...args: Arguments) => void;
  isRunning: boolean;
}

/** Makes an event handler of an async function. A rejection is logged and shown in a toast. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
): AsyncAction<Arguments> {
  const { t } = useTranslation();
  const { logger } = useServices();
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the state update is rendered.
  const isLocked = useRef(false);

  async function runAction(args: Arguments): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      logger.logError('Action failed', error);
      showToast(t(isNetworkError(error) ? 'common.errors.network' : 'common.errors.unexpected'));
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return { run: (...args) => void runAction(args), isRunning };
}
