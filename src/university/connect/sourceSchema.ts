import { parsePortalAddress } from '@belfry/core/portal/parsePortalAddress';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { PickedFile } from '../../services/device';
import { FEED_PORTAL_KIND, FILE_PORTAL_KIND } from '../connectedPortal';
import type { UnlistedSource } from './unlistedSources';

export const SOURCE_KINDS = [FEED_PORTAL_KIND, FILE_PORTAL_KIND, 'moodle', 'canvas'] as const;

const sourceFieldsSchema = z.object({
  name: z.string().trim(),
  kind: z.enum(SOURCE_KINDS),
  address: z.string(),
  file: z.custom<PickedFile>().nullable(),
});
export type SourceFields = z.infer<typeof sourceFieldsSchema>;

export interface SourceInput {
  name: string;
  source: UnlistedSource;
}

/** An error of the file is reported on `address` too, whose position the file picker takes. */
export function createSourceSchema(t: TFunction): z.ZodType<SourceInput, SourceFields> {
  return sourceFieldsSchema.transform(({ name, kind, address, file }, context) => {
    function addError(field: keyof SourceFields, message: string): never {
      context.addIssue({ code: 'custom', path: [field], message });
      return z.NEVER;
    }

    if (name === '') void addError('name', t('university.unlisted.errors.name'));
    if (kind === FILE_PORTAL_KIND) {
      if (file === null) return addError('address', t('university.unlisted.errors.file'));
      return { name, source: { kind, file } };
    }
    const result = parsePortalAddress(address, kind);
    if (!result.ok) return addError('address', t(`university.unlisted.errors.${result.error}`));
    return { name, source: { kind, url: result.url } };
  });
}
