/**
 * New values by field path, as Firestore's `update` takes them: `{ hidden: true }` replaces a
 * field, and `{ 'fields.room': 'HS 8' }` replaces one entry of it.
 */
export type RecordPatch<Value> = Partial<Value> &
  Partial<Record<`${keyof Value & string}.${string}`, unknown>>;

export type RecordChange<Value> =
  { kind: 'create'; record: Value } | { kind: 'update'; id: string; patch: RecordPatch<Value> };

function setField(target: unknown, [key, ...nestedKeys]: string[], value: unknown): unknown {
  if (key === undefined) return value;
  const fields = target as Record<string, unknown> | undefined;
  return { ...fields, [key]: setField(fields?.[key], nestedKeys, value) };
}

/** Returns a copy of `record` with a `RecordPatch` applied. */
export function applyPatch<Value>(record: Value, patch: object): Value {
  let result: unknown = record;
  for (const [path, value] of Object.entries(patch)) {
    result = setField(result, path.split('.'), value);
  }
  return result as Value;
}

/** The values that the student sees: the source's, with the student's edits on top. */
export function resolveFields<Fields>(record: {
  fields: Fields;
  overrides: Partial<NoInfer<Fields>>;
}): Fields {
  return { ...record.fields, ...record.overrides };
}

/** The patch that sets each entry of `values` inside the field `fieldName`. */
export function createNestedPatch<FieldName extends string>(
  fieldName: FieldName,
  values: object,
): Record<`${FieldName}.${string}`, unknown> {
  const entries = Object.entries(values).map(([key, value]) => [
    `${fieldName}.${key}`,
    value as unknown,
  ]);
  return Object.fromEntries(entries) as Record<`${FieldName}.${string}`, unknown>;
}
