import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../services/scopes';
import { useIsFirstPullPending } from '../sync/useIsFirstPullPending';
import type { Action } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import type { IconName } from '../ui/Icon';
import { SkeletonRows } from '../ui/SkeletonRows';
import { useConnections } from '../university/connectionCollection';
import { describeFailure, getPortalName } from '../university/describePortal';
import { useImportRefresh } from '../university/useImportRefresh';
import { usePortalAction } from '../university/usePortalAction';
import { getCourseworkCollection } from './courseworkCollection';
import { getImportState, type PortalProblem } from './getImportState';
import { useCourseworkPortals } from './useCourseworkPortals';

const ICONS = {
  notConnected: 'checkbox-outline',
  unsupported: 'create-outline',
  neverImported: 'cloud-download-outline',
  imported: 'checkbox-outline',
} satisfies Record<string, IconName>;

interface PortalProblemStateProps {
  problem: PortalProblem;
  addAction: Action;
}

function PortalProblemState({ problem, addAction }: PortalProblemStateProps): ReactNode {
  const { t } = useTranslation();
  const actions = { action: usePortalAction(problem.portal), secondaryAction: addAction };
  return problem.kind === 'failed' ? (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('coursework.empty.failedTitle')}
      message={describeFailure(t, problem.portal, problem.failure)}
      {...actions}
    />
  ) : (
    <EmptyState
      icon="log-in-outline"
      title={t('coursework.empty.signedOutTitle')}
      message={t('coursework.empty.signedOut', { portal: getPortalName(t, problem.portal) })}
      {...actions}
    />
  );
}

/** Explains why the student has no coursework at all, and what to do next. */
export function NoCourseworkState({ addAction }: { addAction: Action }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasConnection = useConnections().length > 0;
  const state = getImportState(useCourseworkPortals());
  const { onRefresh } = useImportRefresh();
  const isFirstPullPending = useIsFirstPullPending(getCourseworkCollection(useAccount()));
  if (isFirstPullPending || state.kind === 'importing') return <SkeletonRows />;
  if (state.kind === 'failed' || state.kind === 'signedOut') {
    return <PortalProblemState problem={state} addAction={addAction} />;
  }

  const kind = hasConnection ? state.kind : 'notConnected';
  const importActions: Partial<Record<typeof kind, Action>> = {
    notConnected: {
      label: t('coursework.empty.connect'),
      onPress: () => navigation.navigate('UniversityConnect'),
    },
    neverImported: { label: t('coursework.empty.import'), onPress: onRefresh },
  };
  return (
    <EmptyState
      icon={ICONS[kind]}
      title={t(`coursework.empty.${kind}Title`)}
      message={t(`coursework.empty.${kind}`)}
      action={importActions[kind] ?? addAction}
      secondaryAction={importActions[kind] && addAction}
    />
  );
}
