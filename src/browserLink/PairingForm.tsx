import { MAX_BROWSER_NAME_LENGTH, pairedBrowserSchema } from '@belfry/core/model/pairedBrowser';
import type { PairingOffer } from '@belfry/core/relay/pairingCode';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../services/scopes';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { FormTextField } from '../ui/FormTextField';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { ScrollScreen } from '../ui/Screen';
import { showToast } from '../ui/toast';
import { useAsyncAction } from '../ui/useAsyncAction';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import { pairBrowser } from './browserCommands';
import { usePairedBrowsers } from './pairedBrowsers';

export function PairingForm({
  header,
  offer,
}: {
  header: ReactNode;
  offer: PairingOffer;
}): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useNavigation();
  const { data: browsers = [] } = usePairedBrowsers();
  // A code request identifies its browser to the student by name only.
  const schema = pairedBrowserSchema
    .pick({ name: true })
    .refine(({ name }) => browsers.every((other) => other.name !== name || other.id === offer.id), {
      path: ['name'],
      message: t('browserLink.pair.duplicateName'),
    });
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(schema, {
      error: () => t('browserLink.pair.invalidName', { length: MAX_BROWSER_NAME_LENGTH }),
    }),
    defaultValues: { name: t('browserLink.pair.defaultName', { platform: offer.platform }) },
  });
  const discardGuard = useDiscardGuard(formState.isDirty);
  const submit = useAsyncAction(
    handleSubmit(async ({ name }) => {
      const response = await pairBrowser(account, { ...offer, name });
      if (!response.ok) {
        return setError('root', { message: t(`browserLink.refusals.${response.refusal}`) });
      }
      showToast(t('browserLink.summary.paired', { count: 1, name }));
      discardGuard.allowLeaving();
      if (navigation.isFocused()) navigation.goBack();
    }),
  );
  const refusalMessage = formState.errors.root?.message;

  return (
    <ScrollScreen
      header={header}
      footer={
        <Button
          label={t('browserLink.pair.submit')}
          isLoading={submit.isRunning}
          onPress={submit.run}
        />
      }
    >
      <RowGroup>
        <ListRow
          leading={<IconTile icon="laptop-outline" />}
          title={t('browserLink.pair.confirmTitle')}
          subtitle={t('browserLink.pair.confirmMessage')}
        />
      </RowGroup>
      <FormTextField control={control} name="name" label={t('browserLink.pair.name')} />
      {refusalMessage !== undefined && <Banner tone="danger" message={refusalMessage} />}
      {discardGuard.dialog}
    </ScrollScreen>
  );
}
