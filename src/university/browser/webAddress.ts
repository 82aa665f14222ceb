import type { Institution } from '@belfry/core/model/institution';

/** Null unless `url` is an HTTP(S) URL. */
export function parseWebUrl(url: string): URL | null {
  return /^https?:\/\//i.test(url) && URL.canParse(url) ? new URL(url) : null;
}

/** True when `url` has exactly the origin of a portal or service link of one of `institutions`. */
export function isUniversityUrl(institutions: Institution[], url: string): boolean {
  const origin = parseWebUrl(url)?.origin;
  const knownUrls = institutions.flatMap(({ portalUrl, portals, serviceLinks }) => [
    portalUrl,
    ...portals.map(({ baseUrl }) => baseUrl),
    ...serviceLinks.map((link) => link.url),
  ]);
  return (
    origin !== undefined && knownUrls.some((knownUrl) => parseWebUrl(knownUrl)?.origin === origin)
  );
}
