import { toPortalResult } from '@belfry/core/portal/PortalError';
import type { HTMLElement } from 'node-html-parser';
import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactNode } from 'react';

import type { PortalWebViewProps } from '../../../src/services/university';
import type { FakeBrowser, FakePage, PageRequest } from './FakeBrowser';
import { HtmlPage } from './HtmlPage';

const CODE_FIELD_SELECTOR = 'input[autocomplete="one-time-code"]';

interface Navigation {
  request: PageRequest;
  previousUrls: string[];
}

export function FakeWebView({
  browser,
  ref,
  initialUrl,
  ...handlers
}: PortalWebViewProps & { browser: FakeBrowser }): ReactNode {
  const [navigation, navigate] = useState<Navigation>({
    request: { url: initialUrl },
    previousUrls: [],
  });
  const [page, setPage] = useState<FakePage | null>(null);
  const [inputValues, setInputValues] = useState(new Map<HTMLElement, string>());
  const { previousUrls } = navigation;

  function setInputValue(input: HTMLElement, value: string): void {
    setInputValues((values) => new Map(values).set(input, value));
  }

  const reportStart = useEffectEvent(() => handlers.onProgress(0.1));
  const showPage = useEffectEvent((loadedPage: FakePage | null) => {
    if (loadedPage === null || loadedPage.status >= 500) {
      return handlers.onFailure(loadedPage?.status === 503 ? 'maintenance' : 'unreachable');
    }
    const { url, document } = loadedPage;
    setPage(loadedPage);
    handlers.onNavigate?.({ url, canGoBack: previousUrls.length > 0 });
    handlers.onProgress(1);
    handlers.onLoad(url);
    handlers.onFieldsChange({
      origin: new URL(url).origin,
      hasPasswordField: document.querySelector('input[type="password"]') !== null,
      hasCodeField: document.querySelector(CODE_FIELD_SELECTOR) !== null,
    });
  });

  useEffect(() => {
    let isCurrent = true;
    reportStart();
    void toPortalResult(browser.loadPage(navigation.request)).then((result) => {
      if (isCurrent) showPage(result.ok ? result.value : null);
    });
    return () => {
      isCurrent = false;
    };
  }, [browser, navigation]);

  useImperativeHandle(ref, () => ({
    goBack: () => {
      const url = previousUrls.at(-1);
      if (url !== undefined)
        navigate({ request: { url }, previousUrls: previousUrls.slice(0, -1) });
    },
    reload: () => navigate({ request: { url: page?.url ?? initialUrl }, previousUrls }),
    fillCode: (code, origin) => {
      if (page === null || new URL(page.url).origin !== origin) return;
      const field = page.document.querySelector(CODE_FIELD_SELECTOR);
      if (field !== null) setInputValue(field, code);
    },
  }));

  if (page === null) return null;
  return (
    <HtmlPage
      page={page}
      inputValues={inputValues}
      onInput={setInputValue}
      onRequest={(request) => navigate({ request, previousUrls: [...previousUrls, page.url] })}
    />
  );
}
