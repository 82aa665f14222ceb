import { z } from 'zod';

import indexFile from '../../firestore.indexes.json';
import { getOrigin, type DevEnvironment } from '../environment';

const fieldsSchema = z.array(z.object({ fieldPath: z.string(), order: z.string().optional() }));
const usageSchema = z.object({
  reports: z
    .array(
      z.object({
        index: z.object({ name: z.string(), queryScope: z.string(), fields: fieldsSchema }),
      }),
    )
    .default([]),
});

interface Index {
  collectionGroup: string | undefined;
  queryScope: string;
  fields: z.infer<typeof fieldsSchema>;
}

function describeIndex({ collectionGroup, queryScope, fields }: Index): string {
  const descriptions = fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(({ fieldPath, order }) => `${fieldPath} ${order}`);
  return `${queryScope} ${collectionGroup}: ${descriptions.join(', ')}`;
}

const DECLARED_INDEXES = [
  ...indexFile.indexes,
  ...indexFile.fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes }) =>
    indexes.map(({ queryScope, order }) => ({
      collectionGroup,
      queryScope,
      fields: [{ fieldPath, order }],
    })),
  ),
].map(describeIndex);

/** The emulator enforces no index, but it reports those that the queries of `projectId` needed. */
export async function listMissingIndexes(
  environment: DevEnvironment,
  projectId: string,
): Promise<string[]> {
  const project = `projects/${projectId}`;
  const url = `${getOrigin(environment, 'firestore')}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`;
  const { reports } = usageSchema.parse(await (await fetch(url)).json());
  return reports
    .map(({ index }) => describeIndex({ ...index, collectionGroup: index.name.split('/').at(-3) }))
    .filter((description) => !DECLARED_INDEXES.includes(description));
}
