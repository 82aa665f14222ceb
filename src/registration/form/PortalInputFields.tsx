import type { TimeRange } from '@belfry/core/model/primitives';
import { MAX_PIN_LENGTH } from '@belfry/core/model/jobCallables';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../account/formatter';
import { Banner } from '../../ui/Banner';
import { RowGroup } from '../../ui/Card';
import { FieldNote } from '../../ui/FieldNote';
import { FormTextField } from '../../ui/FormTextField';
import { SelectRow } from '../../ui/SelectRow';
import { formatMeeting } from '../catalogue/targetText';
import type { JobForm } from './jobForm';

const MAX_STUDY_CODE_LENGTH = 20;

function SlotField({ form: { control }, slots }: { form: JobForm; slots: TimeRange[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter(useWatch({ control, name: 'timeZone' }));
  const { field, fieldState } = useController({ control, name: 'slotStartsAt' });
  return (
    <>
      <RowGroup>
        <SelectRow<number | null>
          title={t('registration.form.slot')}
          icon="hourglass-outline"
          options={slots.map((slot) => ({
            value: slot.startsAt,
            label: formatMeeting(formatter, slot),
          }))}
          value={field.value}
          onChange={field.onChange}
        />
      </RowGroup>
      <FieldNote error={fieldState.error?.message} />
    </>
  );
}

/** The exam slot, the PIN and a linked section, where the target requires them. */
export function RequiredInputFields({ form }: { form: JobForm }): ReactNode {
  const { t } = useTranslation();
  const target = useWatch({ control: form.control, name: 'target' });
  if (target === null) return null;
  return (
    <>
      {target.requiresLinkedSection && (
        <Banner
          tone="warning"
          icon="link-outline"
          message={t('registration.form.linkedSection')}
          detail={t('registration.form.linkedSectionDetail')}
        />
      )}
      {target.slots.length > 0 && <SlotField form={form} slots={target.slots} />}
      {target.requiresPin && (
        <FormTextField
          control={form.control}
          name="pin"
          label={t('registration.form.pin')}
          hint={t('registration.form.pinHint')}
          isSecret
          autoComplete="off"
          maxLength={MAX_PIN_LENGTH}
        />
      )}
    </>
  );
}

export function StudyCodeField({ form: { control } }: { form: JobForm }): ReactNode {
  const { t } = useTranslation();
  const target = useWatch({ control, name: 'target' });
  if (target?.studyCodeInput !== 'optional') return null;
  return (
    <FormTextField
      control={control}
      name="studyCode"
      label={t('registration.form.studyCode')}
      hint={t('registration.form.studyCodeHint')}
      autoCapitalize="characters"
      autoCorrect={false}
      maxLength={MAX_STUDY_CODE_LENGTH}
    />
  );
}
