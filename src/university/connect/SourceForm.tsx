import type { PortalFailure } from '@belfry/core/portal/PortalError';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../sync/useIsOnline';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormTextField';
import { ScrollScreen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { StackHeader } from '../../ui/StackHeader';
import { useAsyncAction } from '../../ui/useAsyncAction';
import { useDiscardGuard } from '../../ui/useDiscardGuard';
import { FEED_PORTAL_KIND, FILE_PORTAL_KIND, isCalendarKind } from '../connectedPortal';
import { describeCalendarFailure } from '../describePortal';
import { CalendarFileField } from './CalendarFileField';
import {
  createSourceSchema,
  SOURCE_KINDS,
  type SourceFields,
  type SourceInput,
} from './sourceSchema';

const MAX_NAME_LENGTH = 100;

interface SourceFormProps {
  title: string;
  defaultName: string;
  /** Leaves only the field of this kind. */
  fixedKind?: SourceFields['kind'];
  /** Resolves with the failure to show, or calls `allowLeaving` before it closes the screen. */
  onSubmit: (input: SourceInput, allowLeaving: () => void) => Promise<PortalFailure | null>;
}

/** The screen that asks for a calendar link, a calendar file, or a Moodle or Canvas address. */
export function SourceForm({
  title,
  defaultName,
  fixedKind,
  onSubmit,
}: SourceFormProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { control, formState, handleSubmit, setError, clearErrors, setValue } = useForm({
    resolver: zodResolver(createSourceSchema(t)),
    defaultValues: {
      name: defaultName,
      kind: fixedKind ?? FEED_PORTAL_KIND,
      address: '',
      file: null,
    },
  });
  const [kind, file] = useWatch({ control, name: ['kind', 'file'] });
  const { dialog, allowLeaving } = useDiscardGuard(formState.isDirty);

  async function submitInput(input: SourceInput): Promise<void> {
    const failure = await onSubmit(input, allowLeaving);
    if (failure === null) return;
    const isOffline = failure === 'unreachable' && !isOnline;
    const message = isOffline ? t('common.errors.network') : describeCalendarFailure(t, failure);
    setError('address', { message });
  }
  const submit = useAsyncAction(() => handleSubmit(submitInput)());

  return (
    <ScrollScreen
      header={<StackHeader title={title} />}
      footer={
        <Button
          label={t(isCalendarKind(kind) ? 'university.unlisted.import' : 'common.continue')}
          isLoading={submit.isRunning}
          onPress={submit.run}
        />
      }
    >
      {fixedKind === undefined && (
        <>
          <FormTextField
            control={control}
            name="name"
            label={t('university.unlisted.name')}
            autoCapitalize="words"
            maxLength={MAX_NAME_LENGTH}
          />
          <Section title={t('university.unlisted.source')}>
            <SegmentedControl
              options={SOURCE_KINDS.map((value) => ({
                value,
                label: t(`university.unlisted.kinds.${value}`),
              }))}
              value={kind}
              onChange={(value) => {
                setValue('kind', value);
                clearErrors('address');
              }}
            />
          </Section>
        </>
      )}
      {kind === FILE_PORTAL_KIND ? (
        <CalendarFileField
          file={file}
          error={formState.errors.address?.message}
          onChange={(pickedFile) => {
            setValue('file', pickedFile, { shouldDirty: true });
            clearErrors('address');
          }}
        />
      ) : (
        <>
          <FormTextField
            control={control}
            name="address"
            label={t(`university.unlisted.labels.${kind}`)}
            hint={t(`university.unlisted.hints.${kind}`)}
            placeholder="https://"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="go"
            onSubmitEditing={submit.run}
          />
          <Banner
            tone="neutral"
            icon="lock-closed-outline"
            message={t('university.unlisted.privacy')}
          />
        </>
      )}
      {dialog}
    </ScrollScreen>
  );
}
