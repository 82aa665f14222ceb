import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  DEFAULT_OTP_PARAMETERS,
  otpEntryInputSchema,
  validateEntry,
  type ParsedOtpInput,
} from '../otpEntry';
import { isOtpUri, parseOtpInput } from '../parseOtpInput';

const fieldsSchema = otpEntryInputSchema.extend({
  issuer: z.string().trim(),
  label: z.string().trim(),
  secret: z.string(),
  periodSec: z.string(),
});
type EntryFields = z.infer<typeof fieldsSchema>;

export type EntryForm = UseFormReturn<EntryFields, unknown, ParsedOtpInput>;

/** A URI pasted as the secret brings its own parameters; only typed names replace its names. */
function parseFields(t: TFunction, fields: EntryFields, context: z.RefinementCtx): ParsedOtpInput {
  const isUri = isOtpUri(fields.secret);
  if (!isUri && fields.issuer === '' && fields.label === '') {
    const message = t('authenticator.errors.missing-name');
    context.addIssue({ code: 'custom', path: ['issuer'], message });
  }
  const result = isUri
    ? parseOtpInput(fields.secret)
    : validateEntry({ ...fields, periodSec: Number(fields.periodSec) });
  if (!result.ok) {
    const path = [result.error === 'invalid-period' && !isUri ? 'periodSec' : 'secret'];
    context.addIssue({ code: 'custom', path, message: t(`authenticator.errors.${result.error}`) });
    return z.NEVER;
  }
  if (result.batch !== undefined) return result;
  return {
    entries: result.entries.map((entry) => ({
      ...entry,
      issuer: fields.issuer || entry.issuer,
      label: fields.label || entry.label,
    })),
  };
}

export function useEntryForm(): EntryForm {
  const { t } = useTranslation();
  const periodSec = String(DEFAULT_OTP_PARAMETERS.periodSec);
  return useForm({
    resolver: zodResolver(
      fieldsSchema.transform((fields, context) => parseFields(t, fields, context)),
    ),
    defaultValues: { ...DEFAULT_OTP_PARAMETERS, periodSec, issuer: '', label: '', secret: '' },
  });
}
