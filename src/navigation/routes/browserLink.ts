import type { ScreenDefinitions } from '../types';

export type BrowserLinkParams = {
  BrowserLink: undefined;
  CodeRequest: { requestId: string };
};

export const browserLinkScreens: Partial<ScreenDefinitions<BrowserLinkParams>> = {};
