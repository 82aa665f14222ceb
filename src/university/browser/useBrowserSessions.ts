import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { runInBackground } from '../../services/runInBackground';
import { useAccount, type AccountScope } from '../../services/scopes';
import {
  hasSignIn,
  isPortalUrl,
  listConnectedPortals,
  type ConnectedPortal,
} from '../connectedPortal';
import { listConnections } from '../connectionCollection';
import { runExclusively } from '../portalSessions';
import { captureBrowserSession, restoreBrowserSession } from '../sessions/browserSessions';
import { addHold, getHoldStore, isHeldForRegistration } from '../sessions/portalHolds';
import { cancelSilentSignIn } from '../sessions/silentSignIn';

function listBrowserPortals(account: AccountScope): ConnectedPortal[] {
  return listConnections(account).flatMap(listConnectedPortals).filter(hasSignIn);
}

function listAvailablePortals(account: AccountScope): ConnectedPortal[] {
  return listBrowserPortals(account).filter((target) => !isHeldForRegistration(account, target));
}

async function restoreSessions(account: AccountScope): Promise<void> {
  for (const target of listAvailablePortals(account)) {
    cancelSilentSignIn(account, target);
    await restoreBrowserSession(account, target);
  }
}

async function captureSessions(account: AccountScope, visitedUrls: string[]): Promise<void> {
  for (const target of listAvailablePortals(account)) {
    const wasVisited = visitedUrls.some((url) => isPortalUrl(target.portal, url));
    if (wasVisited)
      await runExclusively(account, target, () => captureBrowserSession(account, target));
  }
}

/**
 * Gives the browser the stored sessions while it is mounted, and stores their changes afterwards.
 * The result is `held` while a registration uses the portal of `currentUrl`.
 */
export function useBrowserSessions(currentUrl: string): 'restoring' | 'held' | 'ready' {
  const account = useAccount();
  const [isRestored, setIsRestored] = useState(false);
  const visitedUrls = useRef<string[]>([]);
  const isHeld = useStore(getHoldStore(account), () =>
    listBrowserPortals(account).some(
      (target) => isHeldForRegistration(account, target) && isPortalUrl(target.portal, currentUrl),
    ),
  );

  useEffect(() => {
    visitedUrls.current.push(currentUrl);
  }, [currentUrl]);

  useEffect(() => {
    const { logger } = account.services;
    const urls = visitedUrls.current;
    const releaseHold = addHold(account, { owner: 'browser' });
    const restoration = restoreSessions(account).finally(() => setIsRestored(true));
    runInBackground(logger, 'Restoring browser sessions', restoration);
    return () => {
      const capture = captureSessions(account, urls).finally(releaseHold);
      runInBackground(logger, 'Capturing browser sessions', capture);
    };
  }, [account]);

  if (isHeld) return 'held';
  return isRestored ? 'ready' : 'restoring';
}
