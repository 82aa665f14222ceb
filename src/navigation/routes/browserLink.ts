import { BrowserLinkScreen } from '../../screens/BrowserLinkScreen';
import { CodeRequestScreen } from '../../screens/CodeRequestScreen';
import { PairBrowserScreen } from '../../screens/PairBrowserScreen';
import type { ScreenDefinitions } from '../types';

export type BrowserLinkParams = {
  BrowserLink: undefined;
  PairBrowser: undefined;
  CodeRequest: { requestId: string };
};

export const browserLinkScreens: ScreenDefinitions<BrowserLinkParams> = {
  BrowserLink: { component: BrowserLinkScreen },
  PairBrowser: { component: PairBrowserScreen, isForm: true },
  CodeRequest: { component: CodeRequestScreen, path: 'code-requests/:requestId', isForm: true },
};
