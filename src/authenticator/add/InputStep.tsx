import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/scopes';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ScrollScreen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useAsyncAction } from '../../ui/useAsyncAction';
import type { OtpInputError, ParsedOtpInput } from '../otpEntry';
import type { CameraPermission } from '../scan/useCameraPermission';
import { ManualEntryFields } from './ManualEntryFields';
import { ScanPanel } from './ScanPanel';
import type { EntryForm } from './useEntryForm';
import { useSaveEntries } from './useSaveEntries';

const INPUT_METHODS = ['scan', 'type'] as const;
export type InputMethod = (typeof INPUT_METHODS)[number];

interface InputStepProps {
  header: ReactNode;
  vaultKey: Uint8Array;
  form: EntryForm;
  cameraPermission: CameraPermission;
  /** Why the link that opened the screen was rejected. */
  linkError: OtpInputError | null;
  method: InputMethod;
  onMethodChange: (method: InputMethod) => void;
  onReview: (input: ParsedOtpInput) => void;
  onSaved: () => void;
}

export function InputStep(props: InputStepProps): ReactNode {
  const { form, cameraPermission, linkError, method, onReview } = props;
  const { t } = useTranslation();
  const openSettings = useAsyncAction(useServices().links.openSystemSettings);
  const saveEntries = useSaveEntries(props.vaultKey);
  const submit = useAsyncAction(
    form.handleSubmit(async (input) => {
      if (input.batch !== undefined) return onReview(input);
      const addedCount = await saveEntries(input.entries);
      if (addedCount > 0) props.onSaved();
      else form.setError('secret', { message: t('authenticator.errors.duplicate') });
    }),
  );
  const isTyping = method === 'type' || cameraPermission === 'denied';
  const submitLabel = t('authenticator.add.submit', { count: 1 });

  return (
    <ScrollScreen
      header={props.header}
      footer={
        isTyping && <Button label={submitLabel} isLoading={submit.isRunning} onPress={submit.run} />
      }
    >
      {linkError !== null && (
        <Banner
          tone="danger"
          message={t('authenticator.add.invalidLink')}
          detail={t(`authenticator.errors.${linkError}`)}
        />
      )}
      {cameraPermission === 'denied' ? (
        <Banner
          tone="warning"
          icon="videocam-off-outline"
          message={t('authenticator.add.cameraDenied')}
          action={{ label: t('authenticator.add.allowCamera'), onPress: openSettings.run }}
        />
      ) : (
        <SegmentedControl
          options={INPUT_METHODS.map((value) => ({
            value,
            label: t(`authenticator.add.${value}`),
          }))}
          value={method}
          onChange={props.onMethodChange}
        />
      )}
      {isTyping ? (
        <ManualEntryFields control={form.control} />
      ) : (
        <ScanPanel isCameraOn={cameraPermission === 'granted'} onParsed={onReview} />
      )}
    </ScrollScreen>
  );
}
