import { MINUTE_MS, SECOND_MS } from '@belfry/core/time/durations';
import { useEffect, useEffectEvent, useState } from 'react';

import { combineUnsubscribes } from '../../services/combineUnsubscribes';
import { useServices } from '../../services/scopes';
import type { PageFailure, PageFields } from '../../services/university';

const FIRST_RESPONSE_TIMEOUT_MS = 20 * SECOND_MS;
const FIRST_RESTART_DELAY_MS = 15 * SECOND_MS;
const MAX_RESTART_DELAY_MS = 5 * MINUTE_MS;
/** Both platforms report about 0.1 until a response arrives. */
const MIN_RESPONSE_PROGRESS = 0.2;

interface BrowserPage {
  /** The WebView's key, so that a restart recreates it. */
  restartCount: number;
  initialUrl: string;
  url: string;
  canGoBack: boolean;
  progress: number;
  hasLoaded: boolean;
  fields: PageFields | null;
  failure: PageFailure | null;
}

interface BrowserPageControl {
  page: BrowserPage;
  updatePage: (changes: Partial<BrowserPage>) => void;
  /** Recreates the WebView at a new result of `createStartUrl`. */
  restartPage: () => void;
}

function createPage(url: string, restartCount: number): BrowserPage {
  const loadState = { progress: 0, hasLoaded: false, fields: null, failure: null };
  return { ...loadState, restartCount, initialUrl: url, url, canGoBack: false };
}

export function useBrowserPage(createStartUrl: () => string): BrowserPageControl {
  const { network } = useServices();
  const [page, setPage] = useState(() => createPage(createStartUrl(), 0));
  const updatePage = (changes: Partial<BrowserPage>): void =>
    setPage((current) => ({ ...current, ...changes }));
  const restartPage = (): void => setPage(createPage(createStartUrl(), page.restartCount + 1));

  const handleTimeout = useEffectEvent(() => updatePage({ failure: 'unreachable' }));
  const isLoading = page.failure === null && !page.hasLoaded && page.progress > 0;
  const awaitsResponse = isLoading && page.progress < MIN_RESPONSE_PROGRESS;
  useEffect(() => {
    if (!awaitsResponse) return undefined;
    const timer = setTimeout(handleTimeout, FIRST_RESPONSE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [awaitsResponse]);

  const restartIfOnline = useEffectEvent(() => {
    if (network.getState().isOnline) restartPage();
  });
  useEffect(() => {
    if (page.failure === null) return undefined;
    const delayMs = Math.min(FIRST_RESTART_DELAY_MS * 2 ** page.restartCount, MAX_RESTART_DELAY_MS);
    const timer = setTimeout(() => restartIfOnline(), delayMs);
    return combineUnsubscribes([
      network.subscribe(() => restartIfOnline()),
      () => clearTimeout(timer),
    ]);
  }, [network, page.failure, page.restartCount]);

  return { page, updatePage, restartPage };
}
