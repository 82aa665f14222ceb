import { useState, type ReactNode } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { FormTextField } from '../../ui/FormTextField';
import { SelectRow } from '../../ui/SelectRow';
import { getNameFieldProps } from '../entryNames';
import { otpEntryInputSchema } from '../otpEntry';
import type { EntryForm } from './useEntryForm';

type FieldsProps = Pick<EntryForm, 'control'>;

const { algorithm: algorithmSchema, digits: digitsSchema } = otpEntryInputSchema.shape;

function AdvancedFields({ control }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const { field: algorithm } = useController({ control, name: 'algorithm' });
  const { field: digits } = useController({ control, name: 'digits' });
  return (
    <>
      <RowGroup>
        <SelectRow
          title={t('authenticator.fields.algorithm')}
          options={algorithmSchema.options.map((value) => ({ value, label: value }))}
          value={algorithm.value}
          onChange={algorithm.onChange}
        />
        <SelectRow
          title={t('authenticator.fields.digits')}
          options={[...digitsSchema.values].map((value) => ({ value, label: String(value) }))}
          value={digits.value}
          onChange={digits.onChange}
        />
      </RowGroup>
      <FormTextField
        control={control}
        name="periodSec"
        label={t('authenticator.fields.period')}
        hint={t('authenticator.fields.advancedHint')}
        inputMode="numeric"
      />
    </>
  );
}

export function ManualEntryFields({ control }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const { dirtyFields } = useFormState({ control });
  const [isExpanded, setIsExpanded] = useState(
    Boolean(dirtyFields.algorithm || dirtyFields.digits || dirtyFields.periodSec),
  );
  const nameFieldProps = getNameFieldProps(t);
  return (
    <>
      <FormTextField control={control} name="issuer" {...nameFieldProps.issuer} />
      <FormTextField control={control} name="label" {...nameFieldProps.label} />
      <FormTextField
        control={control}
        name="secret"
        label={t('authenticator.fields.secret')}
        hint={t('authenticator.fields.secretHint')}
        // Android keyboards learn no words from this input type.
        keyboardType="visible-password"
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
      />
      {isExpanded ? (
        <AdvancedFields control={control} />
      ) : (
        <Button
          label={t('authenticator.fields.advanced')}
          icon="options-outline"
          variant="text"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
