import type { JobKind } from '@belfry/core/model/job';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../services/scopes';
import { RowGroup } from '../../ui/Card';
import { FieldNote } from '../../ui/FieldNote';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { SelectRow } from '../../ui/SelectRow';
import { CourseTile } from '../catalogue/CourseTile';
import { KindControl } from '../catalogue/KindControl';
import { formatTargetSummary, getTargetTitle } from '../catalogue/targetText';
import { useConnectionFormatter, useRegistrationConnections } from '../registrationConnections';
import { createEmptyValues, type JobForm } from './jobForm';
import { TargetWarnings } from './TargetWarnings';

/** The university, the kind and the target. */
export function TargetFields({ form }: { form: JobForm }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const navigation = useNavigation();
  const { control } = form;
  const [connectionId, kind, target, slotStartsAt] = useWatch({
    control,
    name: ['connectionId', 'kind', 'target', 'slotStartsAt'],
  });
  const { errors } = useFormState({ control });
  const connections = useRegistrationConnections();
  const formatter = useConnectionFormatter(connectionId);

  function selectConnection(selectedId: string): void {
    const connection = connections.find(({ id }) => id === selectedId);
    if (connection === undefined || selectedId === connectionId) return;
    const values = {
      ...createEmptyValues(connection, clock.getNowMs()),
      mode: form.getValues('mode'),
    };
    form.reset(values, { keepDefaultValues: true });
  }

  function selectKind(selectedKind: JobKind): void {
    if (selectedKind === kind) return;
    form.reset(
      { ...form.getValues(), kind: selectedKind, target: null },
      { keepDefaultValues: true },
    );
  }

  const rowProps =
    target === null
      ? {
          title: t(`registration.catalogue.choose.${kind}`),
          subtitle: t('registration.catalogue.chooseHint'),
          leading: <IconTile icon="search" />,
        }
      : {
          title: getTargetTitle(target),
          subtitle: formatTargetSummary(t, formatter, target) || target.course.code,
          leading: <CourseTile course={target.course} />,
        };
  return (
    <>
      {connections.length > 1 && (
        <RowGroup>
          <SelectRow
            title={t('registration.form.university')}
            icon="school-outline"
            options={connections.map(({ id, institution }) => ({
              value: id,
              label: institution.name,
            }))}
            value={connectionId}
            onChange={selectConnection}
          />
        </RowGroup>
      )}
      <KindControl connectionId={connectionId} value={kind} onChange={selectKind} />
      <RowGroup>
        <ListRow
          {...rowProps}
          onPress={() => navigation.navigate('JobCatalogue', { connectionId, kind })}
        />
      </RowGroup>
      <FieldNote error={errors.target?.message} />
      {target !== null && (
        <TargetWarnings target={target} slotStartsAt={slotStartsAt} formatter={formatter} />
      )}
    </>
  );
}
