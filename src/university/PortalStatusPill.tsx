import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tone } from '../theme/tones';
import { Pill } from '../ui/Pill';
import type { PortalStatus, SessionStatus } from './portalStatus';

const TONE_BY_STATUS: Record<SessionStatus, Tone> = {
  active: 'success',
  expired: 'warning',
  signed_out: 'warning',
  skipped: 'neutral',
};

export function PortalStatusPill({ status }: { status: PortalStatus }): ReactNode {
  const { t } = useTranslation();
  const { sessionStatus, importFailure } = status;
  if (sessionStatus === 'active' && importFailure !== null) {
    return <Pill label={t('university.status.failed')} tone="warning" />;
  }
  return (
    <Pill label={t(`university.status.${sessionStatus}`)} tone={TONE_BY_STATUS[sessionStatus]} />
  );
}
