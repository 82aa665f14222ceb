import { MINUTE_MS } from '../../time/durations';
import type { SignInConnector } from '../Connector';
import { FAVORITES_PATH, fetchFavoritesPage } from './searchCourses';
import { SIGN_IN_PATH } from './responses';

/** TISS does not publish its idle timeout. A request every 30 minutes is known to be enough. */
const IDLE_TIMEOUT_MS = 30 * MINUTE_MS;

/** Registration needs the `JSESSIONID` of this path, which only a page under it sets. */
const EDUCATION_PATH = '/education';

export const tissSignIn: SignInConnector = {
  getEntryUrl: ({ baseUrl }) =>
    `${baseUrl}${SIGN_IN_PATH}?instant_login=1&url=${encodeURIComponent(FAVORITES_PATH)}`,
  getCookieUrls: ({ baseUrl }) => [`${baseUrl}/`, `${baseUrl}${EDUCATION_PATH}`],
  isLandingUrl: ({ baseUrl }, url) => url.startsWith(`${baseUrl}${EDUCATION_PATH}/`),
  verifySession: async (context) => {
    await fetchFavoritesPage(context);
    return { idleTimeoutMs: IDLE_TIMEOUT_MS };
  },
};
