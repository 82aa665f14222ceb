import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useAccount } from '../../services/scopes';
import { SPACING } from '../../theme/metrics';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Pill } from '../../ui/Pill';
import { Text } from '../../ui/Text';
import { InAppBrowser } from '../browser/InAppBrowser';
import { getPortalKey, type ConnectedPortal } from '../connectedPortal';
import { saveConnection } from '../connections';
import { describeFailure, getPortalName } from '../describePortal';
import { createEntryUrl } from '../sessions/browserSessions';
import { NO_IMPORT_ATTEMPT, updateLocalState } from '../sessions/portalStates';
import { activateSession } from '../sessions/sessionLifecycle';
import { useSignInProof } from '../sessions/useSignInProof';

interface SignInStepProps {
  target: ConnectedPortal;
  stepLabel: string | null;
  onSignedIn: () => void;
  onSkip: (() => void) | null;
}

function SignInStep({ target, stepLabel, onSignedIn, onSkip }: SignInStepProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const portal = getPortalName(t, target);
  const { verifyPage, isVerifying, failure } = useSignInProof(target, async (session) => {
    saveConnection(account, target.connection);
    await activateSession(account, target, session);
    // This makes an import due, which starts when the browser closes.
    updateLocalState(account, target, NO_IMPORT_ATTEMPT);
    onSignedIn();
  });

  const footer = (
    <>
      {failure !== null && (
        <Banner
          tone="warning"
          message={describeFailure(t, target, failure)}
          detail={t('university.signIn.retryHint')}
        />
      )}
      <View style={styles.note}>
        {isVerifying ? (
          <ActivityIndicator size={18} />
        ) : (
          <Icon name="shield-checkmark-outline" size={18} color="primary" />
        )}
        <Text aria-live="polite" variant="secondary" color="textSecondary" style={styles.noteText}>
          {t(isVerifying ? 'university.signIn.verifying' : 'university.signIn.privacy')}
        </Text>
        {stepLabel !== null && <Pill label={stepLabel} tone="primary" />}
      </View>
      {onSkip && (
        <Button
          variant="text"
          isCompact
          label={t('university.signIn.skip', { portal })}
          onPress={onSkip}
        />
      )}
    </>
  );
  return (
    <InAppBrowser
      title={t('university.signIn.title', { portal })}
      createStartUrl={() => createEntryUrl(target.portal)}
      restartsOnReload
      onLoad={verifyPage}
      footer={footer}
    />
  );
}

interface SignInFlowProps {
  /** Read once, because each sign-in changes which portals still need one. */
  targets: ConnectedPortal[];
  /** Called after the last portal. At least one sign-in has then succeeded. */
  onFinish: () => void;
}

export function SignInFlow({ targets: initialTargets, onFinish }: SignInFlowProps): ReactNode {
  const { t } = useTranslation();
  const [targets] = useState(initialTargets);
  const [{ index, hasSignedIn }, setProgress] = useState({ index: 0, hasSignedIn: false });
  const target = targets[index];
  const isLastStep = index === targets.length - 1;
  if (target === undefined) throw new Error('targets must not be empty');

  function advanceStep(isSignedIn: boolean): void {
    if (isLastStep) onFinish();
    else setProgress({ index: index + 1, hasSignedIn: hasSignedIn || isSignedIn });
  }

  const stepLabel = t('university.signIn.step', { step: index + 1, stepCount: targets.length });
  return (
    <SignInStep
      key={getPortalKey(target)}
      target={target}
      stepLabel={targets.length > 1 ? stepLabel : null}
      onSignedIn={() => advanceStep(true)}
      onSkip={hasSignedIn || !isLastStep ? () => advanceStep(false) : null}
    />
  );
}

const styles = StyleSheet.create({
  note: { minHeight: 28, flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  noteText: { flex: 1 },
});
