import { accountScreens } from './routes/account';
import { authenticatorScreens } from './routes/authenticator';
import { browserLinkScreens } from './routes/browserLink';
import { calendarScreens } from './routes/calendar';
import { courseworkScreens } from './routes/coursework';
import { discussionScreens } from './routes/discussion';
import { registrationScreens } from './routes/registration';
import { settingsScreens } from './routes/settings';
import { universityScreens } from './routes/university';
import { TabNavigator } from './TabNavigator';
import type { ScreenDefinitions, StackParams } from './types';

/** The first entry is the initial screen. */
export type Screens = Partial<ScreenDefinitions<StackParams>>;

export const SIGNED_OUT_SCREENS: Screens = { ...accountScreens, ...authenticatorScreens };

export const SIGNED_IN_SCREENS: Screens = {
  Tabs: { component: TabNavigator },
  ...authenticatorScreens,
  ...browserLinkScreens,
  ...calendarScreens,
  ...courseworkScreens,
  ...discussionScreens,
  ...registrationScreens,
  ...settingsScreens,
  ...universityScreens,
};
