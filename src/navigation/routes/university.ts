import type { ScreenDefinitions } from '../types';

export type UniversityParams = {
  UniversityConnect: { isOnboarding: boolean } | undefined;
  PortalSignIn: { connectionId: string };
  PortalBrowser: { url: string; title: string };
  ConnectionDetail: { connectionId: string };
};

export const universityScreens: Partial<ScreenDefinitions<UniversityParams>> = {};
