import { StackActions, useNavigation } from '@react-navigation/native';
import { dequal } from 'dequal';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useDevice } from '../../services/scopes';
import { showToast } from '../../ui/toast';
import { useDiscardGuard } from '../../ui/useDiscardGuard';
import type { ParsedOtpInput } from '../otpEntry';
import { parseOtpInput } from '../parseOtpInput';
import { useCameraPermission } from '../scan/useCameraPermission';
import { getVault } from '../vault/Vault';
import { VaultGate } from '../vault/VaultGate';
import { InputStep, type InputMethod } from './InputStep';
import { ReviewStep } from './ReviewStep';
import { useEntryForm } from './useEntryForm';

interface AddCodeFlowProps {
  header: ReactNode;
  /** The link that opened the screen. */
  uri: string | undefined;
}

/** Keeps its state above the gate, because students switch apps to copy a setup key. */
export function AddCodeFlow({ header, uri }: AddCodeFlowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [link] = useState(() => (uri === undefined ? null : parseOtpInput(uri)));
  const [inputToReview, setInputToReview] = useState<ParsedOtpInput | null>(link?.ok ? link : null);
  const [previousInput, setPreviousInput] = useState<ParsedOtpInput | null>(null);
  const [method, setMethod] = useState<InputMethod>(link === null ? 'scan' : 'type');
  const isUnlocked = useStore(getVault(useDevice()).store, ({ status }) => status === 'unlocked');
  const cameraPermission = useCameraPermission(isUnlocked && method === 'scan');
  const form = useEntryForm();
  const discardGuard = useDiscardGuard(form.formState.isDirty);

  function closeScreen(): void {
    discardGuard.allowLeaving();
    if (link === null) navigation.goBack();
    // The service asks for the first code next, and a link can arrive on any screen.
    else navigation.dispatch(StackActions.popTo('Authenticator'));
  }

  function startReview(input: ParsedOtpInput): void {
    // The camera still sees an export's previous QR code until the student shows the next one.
    if (!dequal(input, previousInput)) setInputToReview(input);
  }

  function finishReview(): void {
    const batch = inputToReview?.batch;
    if (batch === undefined || batch.index + 1 >= batch.size) return closeScreen();
    showToast(t('authenticator.review.scanNext', { number: batch.index + 2, total: batch.size }));
    setMethod('scan');
    setPreviousInput(inputToReview);
    setInputToReview(null);
  }

  return (
    <>
      <VaultGate header={header}>
        {({ key }) =>
          inputToReview === null ? (
            <InputStep
              header={header}
              vaultKey={key}
              form={form}
              cameraPermission={cameraPermission}
              linkError={link?.ok === false ? link.error : null}
              method={method}
              onMethodChange={setMethod}
              onReview={startReview}
              onSaved={closeScreen}
            />
          ) : (
            <ReviewStep
              header={header}
              vaultKey={key}
              input={inputToReview}
              onDone={finishReview}
            />
          )
        }
      </VaultGate>
      {discardGuard.dialog}
    </>
  );
}
