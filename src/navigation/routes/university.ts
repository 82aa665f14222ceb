import type { Connection } from '@belfry/core/model/connection';
import type { Institution } from '@belfry/core/model/institution';

import type { ScreenDefinitions } from '../types';

export type UniversityParams = {
  UniversityConnect: { isOnboarding: boolean } | undefined;
  UnsupportedUniversity: { institution: Institution };
  /** `institution` supplies the name, the country and the time zone. */
  UnlistedUniversity: { institution: Institution } | undefined;
  /** `connection` is saved after the first successful sign-in. */
  NewConnection: { connection: Connection };
  FirstImport: { connectionId: string };
  /** Without `portalKind`: the portals that need a sign-in, or else all of them. */
  PortalSignIn: { connectionId: string; portalKind?: string };
  PortalBrowser: { url: string; title: string };
  ConnectionDetail: { connectionId: string };
  ReplaceCalendar: { connectionId: string };
};

export const universityScreens: Partial<ScreenDefinitions<UniversityParams>> = {};
