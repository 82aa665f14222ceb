import { createNestedPatch } from '@belfry/core/model/recordPatch';

/**
 * The patch for the entries that differ, so that another phone's edit of another entry is kept. The
 * edits of a record that is not manual go to `overrides`, because an import owns its `fields`.
 */
export function createEditPatch<Fields extends object>(
  source: string,
  before: Fields,
  after: Fields,
): Record<`${'fields' | 'overrides'}.${string}`, unknown> {
  const changedEntries = Object.entries(after).filter(
    ([key, value]) => value !== before[key as keyof Fields],
  );
  const fieldName = source === 'manual' ? 'fields' : 'overrides';
  return createNestedPatch(fieldName, Object.fromEntries(changedEntries));
}
