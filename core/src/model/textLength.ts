/**
 * A predicate for zod's `refine`. firestore.rules counts UTF-16 code units, so it refuses some
 * texts with emoji that pass zod's `max`, which counts code points.
 */
export function hasMaxLength(maxLength: number): (text: string) => boolean {
  return (text) => text.length <= maxLength;
}
