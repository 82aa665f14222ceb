import type { PortalFailure } from '@belfry/core/portal/PortalError';
import { useEffect, useRef, useState } from 'react';

import { useAccount } from '../../services/scopes';
import { getSignInConnector, type ConnectedPortal } from '../connectedPortal';
import { createSerialQueue } from '../createSerialQueue';
import { verifyBrowserSession } from './browserSessions';
import type { VerifiedSession } from './sessionLifecycle';

/** A guest page or a consent page: the sign-in is still in progress. */
const UNFINISHED_FAILURES: PortalFailure[] = ['session_expired', 'action_required'];

interface SignInProof {
  /** To be called for each loaded page. */
  verifyPage: (url: string) => void;
  isVerifying: boolean;
  /** Why the portal could neither accept nor refuse the session. */
  failure: PortalFailure | null;
}

/** Calls `onVerified` once, when the portal proves that the browser is signed in. */
export function useSignInProof(
  target: ConnectedPortal,
  onVerified: (session: VerifiedSession) => Promise<void>,
): SignInProof {
  const account = useAccount();
  const [enqueue] = useState(createSerialQueue);
  const [isVerifying, setIsVerifying] = useState(false);
  const [failure, setFailure] = useState<PortalFailure | null>(null);
  const needsProof = useRef(true);

  useEffect(() => {
    needsProof.current = true;
    return () => {
      needsProof.current = false;
    };
  }, []);

  async function verifySession(): Promise<void> {
    if (!needsProof.current) return;
    setIsVerifying(true);
    try {
      const result = await verifyBrowserSession(account, target);
      if (!result.ok) {
        setFailure(UNFINISHED_FAILURES.includes(result.failure) ? null : result.failure);
      } else if (needsProof.current) {
        await onVerified(result.value);
        needsProof.current = false;
      }
    } catch (error) {
      account.services.logger.logError(`Verifying a ${target.portal.kind} sign-in failed`, error);
      setFailure('unrecognized');
    }
    setIsVerifying(false);
  }

  function verifyPage(url: string): void {
    setFailure(null);
    if (getSignInConnector(target.portal).isLandingUrl(target.portal, url)) {
      void enqueue(verifySession);
    }
  }

  return { verifyPage, isVerifying, failure };
}
