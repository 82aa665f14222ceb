import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../services/scopes';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ScrollScreen } from '../../ui/Screen';
import { useAsyncAction } from '../../ui/useAsyncAction';
import { EntrySection } from '../EntrySection';
import type { ParsedOtpInput } from '../otpEntry';
import { excludeDuplicates } from '../vault/entries';
import { useSaveEntries } from './useSaveEntries';

interface ReviewStepProps {
  header: ReactNode;
  vaultKey: Uint8Array;
  input: ParsedOtpInput;
  onDone: () => void;
}

/** Any app can open an `otpauth://` link, so nothing is stored before the student confirms it. */
export function ReviewStep({ header, vaultKey, input, onDone }: ReviewStepProps): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const { entries, skippedEntries = [], batch } = input;
  const [newEntries] = useState(() => excludeDuplicates(device, vaultKey, entries));
  const duplicates = entries.filter((entry) => !newEntries.includes(entry));
  const saveEntries = useSaveEntries(vaultKey);
  const save = useAsyncAction(async () => {
    await saveEntries(newEntries);
    onDone();
  });
  const count = newEntries.length;
  const label = count > 0 ? t('authenticator.add.submit', { count }) : t('common.continue');

  return (
    <ScrollScreen
      header={header}
      footer={<Button label={label} isLoading={save.isRunning} onPress={save.run} />}
    >
      {batch !== undefined && batch.size > 1 && (
        <Banner
          tone="info"
          icon="qr-code-outline"
          message={t('authenticator.review.batch', { number: batch.index + 1, total: batch.size })}
        />
      )}
      <EntrySection title={t('authenticator.review.new')} entries={newEntries} />
      <EntrySection title={t('authenticator.review.duplicates')} entries={duplicates} />
      <EntrySection title={t('authenticator.review.skipped')} entries={skippedEntries} />
      {skippedEntries.length > 0 && (
        <Banner tone="warning" message={t('authenticator.review.skippedHint')} />
      )}
    </ScrollScreen>
  );
}
