import type { Connection } from '@belfry/core/model/connection';

import { useAccount, type AccountScope } from '../services/scopes';
import { showToast } from '../ui/toast';
import { useAsyncAction } from '../ui/useAsyncAction';
import type { Refresh } from '../ui/useRefreshControl';
import { listConnectedPortals, type ConnectedPortal } from './connectedPortal';
import { listConnections } from './connectionCollection';
import { describeFailure } from './describePortal';
import { importPortals } from './imports/importQueue';
import { canImport } from './imports/importSchedule';
import { isHeldForRegistration } from './sessions/portalHolds';
import { findLocalState } from './sessions/portalStates';

/** Why the portal's data was not updated; null when it was, or when the portal was skipped. */
function describeProblem(account: AccountScope, target: ConnectedPortal): string | null {
  const { t } = account.device.i18n;
  const state = findLocalState(account, target);
  if (!(target.portal.kind in target.connection.portals)) return null;
  if (isHeldForRegistration(account, target)) return t('university.refresh.held');
  if (!canImport(state)) return t('university.refresh.needsSignIn');
  return state?.importFailure ? describeFailure(t, target, state.importFailure) : null;
}

/** Imports from `connection`, or from every connection, and shows the first problem in a toast. */
export function useImportRefresh(connection?: Connection): Refresh {
  const account = useAccount();
  const { run, isRunning } = useAsyncAction(async () => {
    if (!account.services.network.getState().isOnline) {
      return showToast(account.device.i18n.t('common.errors.network'));
    }
    const targets = (connection ? [connection] : listConnections(account)).flatMap(
      listConnectedPortals,
    );
    await importPortals(account, targets);
    const [problem] = targets.flatMap((target) => describeProblem(account, target) ?? []);
    if (problem !== undefined) showToast(problem);
  });
  return { isRefreshing: isRunning, onRefresh: run };
}
