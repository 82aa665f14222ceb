import { matchesSearch } from '@belfry/core/text/matchesSearch';

import type { AuthEntry } from './vault/entries';

export function searchEntries(entries: AuthEntry[], query: string): AuthEntry[] {
  return entries.filter(({ issuer, label, linkedHosts }) =>
    matchesSearch([issuer, label, ...linkedHosts].join(' '), query),
  );
}
