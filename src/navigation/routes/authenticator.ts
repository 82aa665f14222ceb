import type { ScreenDefinitions } from '../types';

export type AuthenticatorParams = {
  Authenticator: undefined;
  AddCode: { uri: string } | undefined;
};

export const authenticatorScreens: Partial<ScreenDefinitions<AuthenticatorParams>> = {};
