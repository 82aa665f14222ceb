import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';

import type { PortalWebViewProps } from '../../services/university';
import { createFillCodeScript, WATCH_FIELDS_SCRIPT } from './pageScripts';

const WEB_URL = /^https?:\/\//i;
/** Moodle's text editor runs in an `about:srcdoc` frame. */
const INLINE_URL = /^(about|blob|data):/i;
/** The library opens any other URL in its app, even for a frame, so `shouldLoad` decides instead. */
const ALL_ORIGINS = ['*'];
const FIELDS_MESSAGE = /^{"hasPasswordField":(true|false),"hasCodeField":(true|false)}$/;

export function PortalWebView({ ref, initialUrl, ...handlers }: PortalWebViewProps): ReactNode {
  const { t } = useTranslation();
  const webView = useRef<WebView<object>>(null);
  useImperativeHandle(ref, () => ({
    goBack: () => webView.current?.goBack(),
    reload: () => webView.current?.reload(),
    fillCode: (code, origin) =>
      webView.current?.injectJavaScript(createFillCodeScript(code, origin)),
  }));

  function shouldLoad({ url }: { url: string }): boolean {
    if (WEB_URL.test(url) || INLINE_URL.test(url)) return true;
    handlers.onAppLink?.(url);
    return false;
  }

  /** Any page can post any text. The sender's URL comes from the system. */
  function handleMessage({ nativeEvent: { url, data } }: WebViewMessageEvent): void {
    const match = FIELDS_MESSAGE.exec(data);
    if (match === null || !WEB_URL.test(url)) return;
    handlers.onFieldsChange({
      origin: new URL(url).origin,
      hasPasswordField: match[1] === 'true',
      hasCodeField: match[2] === 'true',
    });
  }

  function openInSameView(url: string): void {
    if (!shouldLoad({ url }) || !WEB_URL.test(url)) return;
    webView.current?.injectJavaScript(`location.assign(${JSON.stringify(url)}); true;`);
  }

  return (
    <WebView<object>
      ref={webView}
      source={{ uri: initialUrl }}
      // On iOS, these two select the persistent cookie store that `browserCookies` reads.
      cacheEnabled
      incognito={false}
      originWhitelist={ALL_ORIGINS}
      allowsInlineMediaPlayback
      downloadingMessage={t('university.browser.downloading')}
      // patches/ also shows it for a download from a posted form.
      lackPermissionToDownloadMessage={t('university.browser.downloadUnavailable')}
      injectedJavaScript={WATCH_FIELDS_SCRIPT}
      onMessage={handleMessage}
      onShouldStartLoadWithRequest={shouldLoad}
      onOpenWindow={({ nativeEvent }) => openInSameView(nativeEvent.targetUrl)}
      onNavigationStateChange={({ url, canGoBack }) => handlers.onNavigate?.({ url, canGoBack })}
      onLoadProgress={({ nativeEvent }) => handlers.onProgress(nativeEvent.progress)}
      onLoad={({ nativeEvent }) => handlers.onLoad(nativeEvent.url)}
      onError={() => handlers.onFailure('unreachable')}
      onHttpError={({ nativeEvent: { statusCode } }) => {
        if (statusCode >= 500)
          handlers.onFailure(statusCode === 503 ? 'maintenance' : 'unreachable');
      }}
      onRenderProcessGone={() => handlers.onFailure('unreachable')}
      onContentProcessDidTerminate={() => handlers.onFailure('unreachable')}
    />
  );
}
