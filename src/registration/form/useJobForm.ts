import type { RegistrationTarget } from '@belfry/core/model/catalogue';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/scopes';
import { applyTarget, createJobFormSchema, type JobForm, type JobFormValues } from './jobForm';

/** A new object for each choice in the catalogue, so that choosing the same target again applies. */
export interface TargetSelection {
  target: RegistrationTarget;
}

export function useJobForm(
  defaultValues: JobFormValues,
  selection: TargetSelection | undefined,
): JobForm {
  const { t } = useTranslation();
  const { clock } = useServices();
  const form = useForm({ resolver: zodResolver(createJobFormSchema(t, clock)), defaultValues });
  const { getValues, reset } = form;

  useEffect(() => {
    if (selection === undefined) return;
    reset(applyTarget(getValues(), selection.target, clock.getNowMs()), {
      keepDefaultValues: true,
    });
  }, [clock, getValues, reset, selection]);

  return form;
}
