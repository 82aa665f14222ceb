import { SECOND_MS } from '@belfry/core/time/durations';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useAccount, useServices } from '../services/scopes';
import {
  getSilentSignInStore,
  SESSION_EXPIRED,
  type SilentSignInRequest,
} from './sessions/silentSignIn';
import { useSignInProof } from './sessions/useSignInProof';

/** A page that stays this long waits for the student, even without a password field. */
const IDLE_PAGE_TIMEOUT_MS = 6 * SECOND_MS;

function SilentSignIn({ target, entryUrl, finish }: SilentSignInRequest): ReactNode {
  const { PortalWebView } = useServices();
  const [progress, setProgress] = useState(0);
  const { verifyPage, isVerifying, failure } = useSignInProof(target, async (session) =>
    finish({ ok: true, value: session }),
  );

  useEffect(() => {
    if (progress < 1 || isVerifying) return undefined;
    const timer = setTimeout(
      () => finish(failure === null ? SESSION_EXPIRED : { ok: false, failure }),
      IDLE_PAGE_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [failure, finish, isVerifying, progress]);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.hidden]}>
      <PortalWebView
        initialUrl={entryUrl}
        onProgress={setProgress}
        onLoad={verifyPage}
        onFieldsChange={({ hasPasswordField, hasCodeField }) => {
          if (hasPasswordField || hasCodeField) finish(SESSION_EXPIRED);
        }}
        onFailure={(pageFailure) => finish({ ok: false, failure: pageFailure })}
      />
    </View>
  );
}

/** Runs single sign-on behind the screens, at full size: some phones load nothing at size 0. */
export function SilentSignInHost(): ReactNode {
  const { request } = useStore(getSilentSignInStore(useAccount()));
  return request && <SilentSignIn key={request.entryUrl} {...request} />;
}

const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: 'none' } });
