import {
  pairedBrowserSchema,
  selectActiveBrowserIds,
  type PairedBrowser,
} from '@belfry/core/model/pairedBrowser';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { collection, getDocsFromServer, query, where } from 'firebase/firestore';
import { useStore } from 'zustand';

import { usePlanStatus } from '../billing/usePlanStatus';
import { useAccount, type AccountScope } from '../services/scopes';
import { assertOnline } from '../sync/callFunction';
import { getPinnedKeyStore } from './pinnedKeys';

const QUERY_KEY = ['pairedBrowsers'];

/** `unverified`: the plan covers the browser, but this phone has not scanned its public key. */
export type BrowserStatus = 'active' | 'inactive' | 'unverified';
export type BrowserWithStatus = PairedBrowser & { status: BrowserStatus };

async function fetchBrowsers({ services, userId }: AccountScope): Promise<PairedBrowser[]> {
  assertOnline(services);
  const snapshot = await getDocsFromServer(
    query(
      collection(services.firebase.firestore, 'pairedBrowsers'),
      where('userId', '==', userId),
      where('revoked', '==', false),
    ),
  );
  return snapshot.docs
    .map((document) => pairedBrowserSchema.parse(document.data()))
    .sort((first, second) => second.pairedAt - first.pairedAt);
}

export function refreshBrowsers(account: AccountScope): Promise<void> {
  return account.queryClient.invalidateQueries({ queryKey: QUERY_KEY });
}

/** The browsers that are not revoked, newest first. */
export function usePairedBrowsers(): UseQueryResult<BrowserWithStatus[]> {
  const account = useAccount();
  const plan = usePlanStatus().activePlan;
  const pinnedKeys = useStore(getPinnedKeyStore(account));

  function addStatuses(browsers: PairedBrowser[]): BrowserWithStatus[] {
    const activeIds = selectActiveBrowserIds(browsers, plan);
    return browsers.map((browser) => {
      if (!activeIds.includes(browser.id)) return { ...browser, status: 'inactive' };
      return { ...browser, status: browser.id in pinnedKeys ? 'active' : 'unverified' };
    });
  }

  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => fetchBrowsers(account),
    select: addStatuses,
  });
}
