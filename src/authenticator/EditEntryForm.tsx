import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useDevice } from '../services/scopes';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { FormTextField } from '../ui/FormTextField';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { ScrollScreen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { useAsyncAction } from '../ui/useAsyncAction';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import { getNameFieldProps } from './entryNames';
import { updateEntry, type AuthEntry } from './vault/entries';
import { VaultGate } from './vault/VaultGate';

const fieldsSchema = z.object({
  issuer: z.string().trim(),
  label: z.string().trim(),
  linkedHosts: z.array(z.string()),
});

function LinkedHosts({
  hosts,
  onChange,
}: {
  hosts: string[];
  onChange: (hosts: string[]) => void;
}): ReactNode {
  const { t } = useTranslation();
  if (hosts.length === 0) return null;
  return (
    <Section title={t('authenticator.edit.linkedHosts')}>
      <RowGroup>
        {hosts.map((host) => (
          <ListRow
            key={host}
            icon="globe-outline"
            title={host}
            trailing={
              <IconButton
                icon="close"
                label={t('authenticator.edit.unlink', { host })}
                onPress={() => onChange(hosts.filter((otherHost) => otherHost !== host))}
              />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function EntryParameters({ entry }: { entry: AuthEntry }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('authenticator.edit.details')}>
      <RowGroup>
        <ListRow title={t('authenticator.fields.algorithm')} value={entry.algorithm} />
        <ListRow title={t('authenticator.fields.digits')} value={String(entry.digits)} />
        <ListRow title={t('authenticator.fields.period')} value={String(entry.periodSec)} />
      </RowGroup>
    </Section>
  );
}

export function EditEntryForm({
  header,
  entry,
}: {
  header: ReactNode;
  entry: AuthEntry;
}): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const navigation = useNavigation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(
      fieldsSchema.refine(({ issuer, label }) => issuer !== '' || label !== '', {
        path: ['issuer'],
        message: t('authenticator.errors.missing-name'),
      }),
    ),
    defaultValues: fieldsSchema.parse(entry),
  });
  const { field: linkedHosts } = useController({ control, name: 'linkedHosts' });
  const discardGuard = useDiscardGuard(formState.isDirty);
  const save = useAsyncAction(
    handleSubmit(async (changes) => {
      await updateEntry(device, entry, changes);
      discardGuard.allowLeaving();
      navigation.goBack();
    }),
  );
  const nameFieldProps = getNameFieldProps(t);

  return (
    <>
      <VaultGate header={header}>
        {() => (
          <ScrollScreen
            header={header}
            footer={
              <Button label={t('common.save')} isLoading={save.isRunning} onPress={save.run} />
            }
          >
            <FormTextField control={control} name="issuer" {...nameFieldProps.issuer} />
            <FormTextField control={control} name="label" {...nameFieldProps.label} />
            <LinkedHosts hosts={linkedHosts.value} onChange={linkedHosts.onChange} />
            <EntryParameters entry={entry} />
          </ScrollScreen>
        )}
      </VaultGate>
      {discardGuard.dialog}
    </>
  );
}
