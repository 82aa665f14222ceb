import { getPortalPath } from '@belfry/core/connectors/getPortalPath';
import { findConnector } from '@belfry/core/connectors/registry';
import type { Institution, Portal } from '@belfry/core/model/institution';

import type { IconName } from '../ui/Icon';

const ICONS_BY_LABEL: [RegExp, IconName][] = [
  [/mail/i, 'mail-outline'],
  [/librar|bibliot/i, 'library-outline'],
  [/favou?rit/i, 'star-outline'],
];

export function getPortalIcon(portal: Portal): IconName {
  const connector = findConnector(portal.kind);
  if (connector?.registration) return 'school-outline';
  return connector?.signIn ? 'book-outline' : 'link-outline';
}

export function getServiceIcon(
  institution: Institution,
  { label, url }: Institution['serviceLinks'][number],
): IconName {
  const [, icon] = ICONS_BY_LABEL.find(([pattern]) => pattern.test(label)) ?? [];
  const portal = institution.portals.find((candidate) => getPortalPath(candidate, url) !== null);
  return icon ?? (portal ? getPortalIcon(portal) : 'globe-outline');
}
