import type { Connection } from '@belfry/core/model/connection';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../ui/Banner';
import { hasSignIn } from './connectedPortal';
import { useConnections } from './connectionCollection';
import { describeFailure, getPortalName } from './describePortal';
import {
  getOldestImportAt,
  needsSignIn,
  usePortalStatuses,
  type PortalStatus,
} from './portalStatus';
import { useDataAge } from './useDataAge';
import { usePortalAction } from './usePortalAction';

/** One failure is retried quietly, unless nothing was imported yet or only the student can fix it. */
function hasLastingFailure(status: PortalStatus): boolean {
  const { importFailure, importFailureCount, lastImportAt } = status;
  if (importFailure === null || status.isImporting) return false;
  return importFailureCount > 1 || lastImportAt === null || importFailure === 'action_required';
}

function describeSignIn(t: TFunction, status: PortalStatus, portalCount: number): string {
  const { name } = status.connection.institution;
  if (status.sessionStatus === 'signed_out') {
    return t(`university.banners.${hasSignIn(status) ? 'signed_out' : 'missingLink'}`, { name });
  }
  if (!hasSignIn(status)) return describeFailure(t, status, 'session_expired');
  const portal = portalCount > 1 ? name : getPortalName(t, status);
  return t('university.banners.expired', { portal });
}

interface PortalBannerProps {
  status: PortalStatus;
  message: string;
  lastImportAt: number | null;
}

function PortalBanner({ status, message, lastImportAt }: PortalBannerProps): ReactNode {
  const action = usePortalAction(status);
  const dataAge = useDataAge(lastImportAt);
  return <Banner tone="warning" message={message} detail={dataAge} action={action} />;
}

function ConnectionBanner({ connection }: { connection: Connection }): ReactNode {
  const { t } = useTranslation();
  const statuses = usePortalStatuses([connection]);
  const signedOutPortals = statuses.filter(needsSignIn);
  const [signedOutPortal] = signedOutPortals;
  if (signedOutPortal !== undefined) {
    const message = describeSignIn(t, signedOutPortal, signedOutPortals.length);
    return (
      <PortalBanner
        status={signedOutPortal}
        message={message}
        lastImportAt={getOldestImportAt(signedOutPortals)}
      />
    );
  }
  const failedPortal = statuses.find(hasLastingFailure);
  if (!failedPortal?.importFailure) return null;
  const message = describeFailure(t, failedPortal, failedPortal.importFailure);
  return (
    <PortalBanner
      status={failedPortal}
      message={message}
      lastImportAt={failedPortal.lastImportAt}
    />
  );
}

/** At most one banner per university: a needed sign-in, or else a failing import. */
export function ConnectionBanners(): ReactNode {
  return useConnections().map((connection) => (
    <ConnectionBanner key={connection.id} connection={connection} />
  ));
}
