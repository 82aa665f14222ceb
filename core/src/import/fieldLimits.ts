import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { MAX_TITLE_LENGTH } from '../model/limits';

// firestore.rules enforces the same lengths.
const MAX_EXTERNAL_ID_LENGTH = 2000;
const MAX_URL_LENGTH = 2000;

const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

export function truncateText(text: string): string {
  if (text.length <= MAX_TITLE_LENGTH) return text;
  return `${text.slice(0, MAX_TITLE_LENGTH - 1).replace(TRAILING_HIGH_SURROGATE, '')}…`;
}

export function truncateNullableText(text: string | null): string | null {
  return text ? truncateText(text) : null;
}

/** A truncated URL would open the wrong page, so one past the limit becomes null. */
export function limitUrl(url: string | null): string | null {
  return url && url.length <= MAX_URL_LENGTH ? url : null;
}

/** Replaces an `externalId` past the limit with its digest, and keeps one item per id. */
export function normalizeExternalIds<Item extends { externalId: string }>(items: Item[]): Item[] {
  const itemsById = new Map(items.map((item) => [item.externalId, item]));
  return [...itemsById.values()].map((item) =>
    item.externalId.length <= MAX_EXTERNAL_ID_LENGTH
      ? item
      : { ...item, externalId: bytesToHex(sha256(utf8ToBytes(item.externalId))) },
  );
}
