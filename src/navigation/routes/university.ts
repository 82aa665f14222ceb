import type { Connection } from '@belfry/core/model/connection';
import type { Institution } from '@belfry/core/model/institution';

import { ConnectionDetailScreen } from '../../screens/ConnectionDetailScreen';
import { FirstImportScreen } from '../../screens/FirstImportScreen';
import { NewConnectionScreen } from '../../screens/NewConnectionScreen';
import { PortalBrowserScreen } from '../../screens/PortalBrowserScreen';
import { PortalSignInScreen } from '../../screens/PortalSignInScreen';
import { ReplaceCalendarScreen } from '../../screens/ReplaceCalendarScreen';
import { UniversityConnectScreen } from '../../screens/UniversityConnectScreen';
import { UnlistedUniversityScreen } from '../../screens/UnlistedUniversityScreen';
import { UnsupportedUniversityScreen } from '../../screens/UnsupportedUniversityScreen';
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

export const universityScreens: ScreenDefinitions<UniversityParams> = {
  UniversityConnect: { component: UniversityConnectScreen },
  UnsupportedUniversity: { component: UnsupportedUniversityScreen },
  UnlistedUniversity: { component: UnlistedUniversityScreen },
  NewConnection: { component: NewConnectionScreen, isForm: true },
  FirstImport: { component: FirstImportScreen },
  PortalSignIn: { component: PortalSignInScreen, isForm: true },
  PortalBrowser: { component: PortalBrowserScreen, isForm: true },
  ConnectionDetail: { component: ConnectionDetailScreen, path: 'connections/:connectionId' },
  ReplaceCalendar: { component: ReplaceCalendarScreen },
};
