import type { LocalDate } from '@belfry/core/time/localDate';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { AccountParams } from './routes/account';
import type { AuthenticatorParams } from './routes/authenticator';
import type { BrowserLinkParams } from './routes/browserLink';
import type { CalendarParams } from './routes/calendar';
import type { CourseworkParams } from './routes/coursework';
import type { DiscussionParams } from './routes/discussion';
import type { RegistrationParams } from './routes/registration';
import type { SettingsParams } from './routes/settings';
import type { UniversityParams } from './routes/university';

export type TabParams = {
  Calendar: { date: LocalDate } | undefined;
  Coursework: { courseId: string | null } | undefined;
  Home: undefined;
  Discuss: undefined;
  Codes: undefined;
};

export type StackParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & AccountParams &
  AuthenticatorParams &
  BrowserLinkParams &
  CalendarParams &
  CourseworkParams &
  DiscussionParams &
  RegistrationParams &
  SettingsParams &
  UniversityParams;

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export type ScreenDefinitions<Params> = {
  [Name in keyof Params & keyof StackParams]: {
    component: ComponentType<ScreenProps<Name>>;
    /** The path pattern of the screen's `belfry://` link. */
    path?: string;
    /** Slides up. It is not a native modal, which on iOS would cover dialogs and toasts. */
    isForm?: boolean;
  };
};
