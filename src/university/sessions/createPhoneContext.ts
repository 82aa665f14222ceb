import { createPortalContext, type PortalContext } from '@belfry/core/connectors/portalContext';
import type { PortalSession } from '@belfry/core/portal/session';

import type { Services } from '../../services/Services';
import type { ConnectedPortal } from '../connectedPortal';

export function createPhoneContext(
  { clock, transport }: Pick<Services, 'clock' | 'transport'>,
  { connection, portal }: ConnectedPortal,
  session: PortalSession,
): PortalContext {
  const { timeZone } = connection.institution;
  const language = connection.portalLanguage;
  return createPortalContext({ portal, timeZone, language, clock, transport, session });
}
