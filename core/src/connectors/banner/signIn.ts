import { SECOND_MS } from '../../time/durations';
import type { SignInConnector } from '../Connector';
import type { PortalContext } from '../portalContext';
import { parseMetaContent } from './parsePage';
import { fetchPage, getUrl, requireStudentPage } from './requests';

const TERM_SELECTION_PATH = 'term/termSelection';
/** The shortest timeout known of any installation. */
const DEFAULT_IDLE_TIMEOUT_SEC = 1500;

/** Also renews the synchronizer token. */
export async function verifySession(context: PortalContext): Promise<{ idleTimeoutMs: number }> {
  const page = await fetchPage(context, {
    path: TERM_SELECTION_PATH,
    query: { mode: 'registration' },
  });
  const timeoutSec = Number(parseMetaContent(requireStudentPage(page), 'maxInactiveInterval'));
  return { idleTimeoutMs: (timeoutSec > 0 ? timeoutSec : DEFAULT_IDLE_TIMEOUT_SEC) * SECOND_MS };
}

export const signIn: SignInConnector = {
  getEntryUrl: (portal) =>
    getUrl(portal, { path: 'registration/registerPostSignIn', query: { mode: 'registration' } }),
  // The load balancer's cookie has the root path, and JSESSIONID has the base path.
  getCookieUrls: ({ baseUrl }) => [new URL('/', baseUrl).href, `${baseUrl}/`],
  isLandingUrl: ({ baseUrl }, url) => url.startsWith(`${baseUrl}/ssb/${TERM_SELECTION_PATH}`),
  verifySession,
};
