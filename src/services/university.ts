import type { ComponentType, Ref } from 'react';

export interface BrowserCookie {
  name: string;
  value: string;
  /** Absent on an old Android System WebView. */
  path?: string;
  /** Absent for a host-only cookie. */
  domain?: string;
  httpOnly: boolean;
}

/** The cookie store that every `PortalWebView` shares. */
export interface BrowserCookies {
  /** The cookies that a request for `url` carries. */
  listCookies: (url: string) => Promise<BrowserCookie[]>;
  setCookie: (url: string, cookie: BrowserCookie) => Promise<void>;
  removeCookie: (url: string, cookie: BrowserCookie) => Promise<void>;
  clearCookies: () => Promise<void>;
}

/** The kinds of input that a document of `origin` shows. Their values are never read. */
export interface PageFields {
  origin: string;
  hasPasswordField: boolean;
  hasCodeField: boolean;
}

export type PageFailure = 'unreachable' | 'maintenance';

export interface PortalWebViewHandle {
  goBack: () => void;
  reload: () => void;
  /** Does nothing unless the current document has `origin`. */
  fillCode: (code: string, origin: string) => void;
}

export interface PortalWebViewProps {
  ref?: Ref<PortalWebViewHandle>;
  /** Must not change while the view is mounted. */
  initialUrl: string;
  onNavigate?: (navigation: { url: string; canGoBack: boolean }) => void;
  /** `fraction` is from 0 to 1. */
  onProgress: (fraction: number) => void;
  onLoad: (url: string) => void;
  onFieldsChange: (fields: PageFields) => void;
  /** A load error, a 5xx response or the end of the renderer process. */
  onFailure: (failure: PageFailure) => void;
  /** Receives a link to another app, which the view never opens itself. */
  onAppLink?: (url: string) => void;
}

export interface UniversityServices {
  browserCookies: BrowserCookies;
  PortalWebView: ComponentType<PortalWebViewProps>;
}
