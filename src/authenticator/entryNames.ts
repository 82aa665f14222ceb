import type { TFunction } from 'i18next';

import type { TextFieldProps } from '../ui/TextField';
import type { EntryNames } from './otpEntry';

export function getEntryTitle(t: TFunction, { issuer, label }: EntryNames): string {
  return issuer || label || t('authenticator.unnamed');
}

/** Empty when the label already serves as the title. */
export function getEntrySubtitle({ issuer, label }: EntryNames): string {
  return issuer === '' ? '' : label;
}

/** Distinguishes two accounts of one service. */
export function getEntryFullName(t: TFunction, entry: EntryNames): string {
  const subtitle = getEntrySubtitle(entry);
  return subtitle === '' ? getEntryTitle(t, entry) : `${entry.issuer} (${subtitle})`;
}

export function getNameFieldProps(t: TFunction): Record<keyof EntryNames, TextFieldProps> {
  return {
    issuer: {
      label: t('authenticator.fields.issuer'),
      placeholder: t('authenticator.fields.issuerExample'),
      autoCapitalize: 'words',
    },
    label: {
      label: t('authenticator.fields.label'),
      placeholder: t('authenticator.fields.labelExample'),
      inputMode: 'email',
      autoCapitalize: 'none',
      autoCorrect: false,
    },
  };
}
