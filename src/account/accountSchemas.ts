import { MAX_DISPLAY_NAME_LENGTH } from '@belfry/core/model/limits';
import { hasMaxLength } from '@belfry/core/model/textLength';
import type { TFunction } from 'i18next';
import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;

type FieldName = 'displayName' | 'email' | 'password' | 'newPassword';

export function createAccountSchemas(t: TFunction): Record<FieldName, z.ZodType<string, string>> {
  return {
    displayName: z
      .string()
      .trim()
      .min(1, t('account.errors.nameRequired'))
      .refine(
        hasMaxLength(MAX_DISPLAY_NAME_LENGTH),
        t('account.errors.nameTooLong', { max: MAX_DISPLAY_NAME_LENGTH }),
      ),
    email: z
      .string()
      .trim()
      .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: t('account.errors.invalidEmail') })),
    password: z.string().min(1, t('account.errors.passwordRequired')),
    newPassword: z
      .string()
      .min(MIN_PASSWORD_LENGTH, t('account.passwordHint', { min: MIN_PASSWORD_LENGTH })),
  };
}
