export const APP_LINK_PREFIX = 'belfry://';

/** The paths that notifications and widgets open. Each matches the `path` of a screen. */
type AppPath =
  | 'home'
  | 'calendar'
  | `events/${string}`
  | `coursework/${string}`
  | `jobs/${string}`
  | `connections/${string}`
  | `communities/${string}/threads/${string}`
  | `code-requests/${string}`;

export function createAppLink(path: AppPath): string {
  return `${APP_LINK_PREFIX}${path}`;
}
