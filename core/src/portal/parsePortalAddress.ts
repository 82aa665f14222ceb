export type PortalAddressKind = 'icalendar' | 'moodle' | 'canvas';

type PortalAddressError =
  | 'empty'
  | 'invalid_address'
  | 'unsupported_scheme'
  /** A user name or password before the host, or an e-mail address. */
  | 'contains_credentials'
  /** A calendar link that is only a host. */
  | 'missing_feed_path';

type PortalAddressResult = { ok: true; url: string } | { ok: false; error: PortalAddressError };

const MAX_INPUT_LENGTH = 4000;
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;
/** Also repeated, or with a missing colon or slash, or with spaces; but not inside another URL. */
const WEB_SCHEME = /(^|[^\w=/])(?:(https?|webcals?)(?: ?: ?\/{1,3}|\/\/) ?)+/i;
const ANY_SCHEME = /(?:^|[^\w=/])[a-z][a-z\d+-]{1,20}:\/\/|^(?:mailto|javascript|data|tel|file):/i;
/** A host with a top-level domain, or an IPv4 address, after an optional user name. */
const HOST = /(?:[^\s@/]+@)?(?:(?:[\w\u00c0-\u1fff-]+\.)+[a-z\u00c0-\u1fff]{2,}|\d+(?:\.\d+){3})/i;
const ADDRESS_END = /[\s<>"“”„‘’«»`]|\]\(/;
const FEED_PATH_WITH_SPACES = /^[^\s/]+\/[^\n.?]+\.ics$/i;
const OPENING_BRACKETS: Partial<Record<string, string>> = { ')': '(', ']': '[', '}': '{' };

/** The first path segment below a Moodle root. */
const MOODLE_PAGE =
  /\/(?:admin|auth|badges|blocks|blog|calendar|course|enrol|grade|group|lib|local|login|message|mod|my|question|report|search|tag|theme|user|webservice|[^/]+\.php)(?:\/|$)/i;

/** Removes the punctuation of a surrounding sentence, and brackets that `address` did not open. */
function trimPunctuation(address: string): string {
  const lastCharacter = address.slice(-1);
  const openingBracket = OPENING_BRACKETS[lastCharacter];
  const isPunctuation = openingBracket
    ? address.split(lastCharacter).length > address.split(openingBracket).length
    : /[.,;:!?'*]/.test(lastCharacter);
  return isPunctuation ? trimPunctuation(address.slice(0, -1)) : address;
}

function normalizeInput(input: string): string {
  return (
    input
      .normalize('NFKC')
      .replace(INVISIBLE_CHARACTERS, '')
      .replaceAll('&amp;', '&')
      // Mail programs wrap a long link inside angle brackets (RFC 3986, appendix C).
      .replace(/<(?:http|webcal)[^<>]*>/gi, (link) => link.replace(/\s/g, ''))
      .trim()
  );
}

/** A keyboard can insert a space after each full stop: "moodle. example. edu". */
function joinHostLabels(text: string): string {
  return /^(?:https?:\/\/)?[\w-]+(?: ?\. ?[\w-]+)+(?:\/\S*)?$/.test(text)
    ? text.replaceAll(' ', '')
    : text;
}

/** `text` starts with an address without its scheme. */
function removeTrailingText(text: string): string {
  if (FEED_PATH_WITH_SPACES.test(text)) return text;
  const [address = ''] = text.split(ADDRESS_END);
  return trimPunctuation(address);
}

/** The first address in `text`. One with a scheme takes precedence. */
function findAddress(text: string): string | null {
  const schemeMatch = WEB_SCHEME.exec(text);
  const hostIndex = schemeMatch ? schemeMatch.index + schemeMatch[0].length : text.search(HOST);
  if (hostIndex === -1) return null;
  const scheme = schemeMatch?.[2]?.toLowerCase() === 'http' ? 'http' : 'https';
  return `${scheme}://${removeTrailingText(text.slice(hostIndex))}`;
}

function getMoodleRoot(url: URL): string {
  const [rootPath = ''] = url.pathname.split(MOODLE_PAGE);
  return url.origin + rootPath.replace(/\/+$/, '');
}

/**
 * Reads an address as students type or paste it. The result is the feed URL for `icalendar`, and
 * otherwise the portal's `baseUrl`. Only an explicit `http:` gives a cleartext URL.
 */
export function parsePortalAddress(input: string, kind: PortalAddressKind): PortalAddressResult {
  if (input.length > MAX_INPUT_LENGTH) return { ok: false, error: 'invalid_address' };
  const text = joinHostLabels(normalizeInput(input));
  if (text === '') return { ok: false, error: 'empty' };
  if (ANY_SCHEME.test(text) && !WEB_SCHEME.test(text))
    return { ok: false, error: 'unsupported_scheme' };

  const address = findAddress(text);
  if (address === null || !URL.canParse(address)) return { ok: false, error: 'invalid_address' };
  const url = new URL(address);
  if (!/^(?:[\w-]+(?:\.[\w-]+)+|localhost)$/.test(url.hostname))
    return { ok: false, error: 'invalid_address' };
  if (url.username !== '' || url.password !== '')
    return { ok: false, error: 'contains_credentials' };

  if (kind === 'canvas') return { ok: true, url: url.origin };
  if (kind === 'moodle') return { ok: true, url: getMoodleRoot(url) };
  const feedPath = url.pathname + url.search;
  return feedPath === '/'
    ? { ok: false, error: 'missing_feed_path' }
    : { ok: true, url: url.origin + feedPath };
}
