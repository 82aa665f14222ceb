import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CodeAutofillBar } from '../../authenticator/CodeAutofillBar';
import { useServices } from '../../services/scopes';
import type { PortalWebViewHandle } from '../../services/university';
import { createStyles } from '../../theme/createStyles';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { ProgressBar } from '../../ui/ProgressBar';
import { Screen } from '../../ui/Screen';
import { showToast } from '../../ui/toast';
import { useAsyncAction } from '../../ui/useAsyncAction';
import { useIsKeyboardOpen } from '../../ui/useIsKeyboardOpen';
import { BrowserHeader } from './BrowserHeader';
import { PageFailureState } from './PageFailureState';
import { useBrowserPage } from './useBrowserPage';
import { useBrowserSessions } from './useBrowserSessions';
import { parseWebUrl } from './webAddress';

const PROGRESS_BAR_HEIGHT = 3;

interface InAppBrowserProps {
  title: string;
  /** Called for the first load and for each restart. */
  createStartUrl: () => string;
  /** For a sign-in, where loading the same page again would replay an old SAML request. */
  restartsOnReload?: boolean;
  onLoad?: (url: string) => void;
  /** Hidden while the keyboard is open, which leaves the page more room. */
  footer?: ReactNode;
}

/** A screen that shows web pages under the student's stored university sessions. */
export function InAppBrowser(props: InAppBrowserProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { PortalWebView, links } = useServices();
  const isKeyboardOpen = useIsKeyboardOpen();
  const webView = useRef<PortalWebViewHandle>(null);
  const { page, updatePage, restartPage } = useBrowserPage(props.createStartUrl);
  const sessionStatus = useBrowserSessions(page.url);
  const openApp = useAsyncAction(links.openExternalUrl);
  const isPageShown = sessionStatus === 'ready' && page.failure === null;
  const currentUrl = parseWebUrl(page.url);
  const canGoBack = isPageShown && page.canGoBack;

  // Android's Back button dispatches GO_BACK; Close and the iOS swipe dispatch POP.
  usePreventRemove(canGoBack, ({ data: { action } }) => {
    if (action.type === 'GO_BACK') webView.current?.goBack();
    else navigation.dispatch(action);
  });

  const header = (
    <BrowserHeader title={props.title} url={page.url}>
      <IconButton
        icon="arrow-back"
        label={t('university.browser.back')}
        disabled={!canGoBack}
        onPress={() => webView.current?.goBack()}
      />
      <IconButton
        icon="refresh"
        label={t('university.browser.reload')}
        disabled={sessionStatus !== 'ready'}
        onPress={
          isPageShown && !props.restartsOnReload ? () => webView.current?.reload() : restartPage
        }
      />
    </BrowserHeader>
  );
  // An empty footer keeps the page clear of the home indicator.
  const footer = props.footer ?? <View />;
  return (
    <Screen header={header} footer={!isKeyboardOpen && footer}>
      <View style={styles.progress}>
        {isPageShown && page.progress < 1 && (
          <ProgressBar fraction={page.progress} height={PROGRESS_BAR_HEIGHT} />
        )}
      </View>
      <View style={styles.page}>
        {sessionStatus === 'held' && (
          <EmptyState
            icon="flash"
            title={t('university.browser.heldTitle')}
            message={t('university.browser.heldMessage')}
          />
        )}
        {sessionStatus === 'ready' && page.failure !== null && (
          <PageFailureState failure={page.failure} onRetry={restartPage} />
        )}
        {isPageShown && (
          <PortalWebView
            key={page.restartCount}
            ref={webView}
            initialUrl={page.initialUrl}
            onNavigate={updatePage}
            onProgress={(progress) => updatePage({ progress })}
            onLoad={(url) => {
              updatePage({ hasLoaded: true });
              props.onLoad?.(url);
            }}
            onFieldsChange={(fields) => updatePage({ fields })}
            onFailure={(failure) => updatePage({ failure })}
            onAppLink={(url) =>
              showToast(t('university.browser.appLink'), {
                label: t('university.browser.openApp'),
                onPress: () => openApp.run(url),
              })
            }
          />
        )}
      </View>
      {isPageShown && currentUrl !== null && (
        <CodeAutofillBar
          host={currentUrl.host}
          hasCodeField={page.fields?.origin === currentUrl.origin && page.fields.hasCodeField}
          onFill={(code) => webView.current?.fillCode(code, currentUrl.origin)}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  progress: { height: PROGRESS_BAR_HEIGHT },
  page: { flex: 1, borderColor: colors.border, borderTopWidth: 1, borderBottomWidth: 1 },
}));
