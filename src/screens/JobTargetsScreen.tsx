import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../navigation/types';
import { useTargets } from '../registration/catalogue/catalogueQueries';
import { CatalogueQueryState } from '../registration/catalogue/CatalogueQueryState';
import { KindControl } from '../registration/catalogue/KindControl';
import { TargetRow } from '../registration/catalogue/TargetRow';
import { useConnectionFormatter } from '../registration/registrationConnections';
import { RowGroup } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ScrollScreen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { StackHeader } from '../ui/StackHeader';
import { showToast } from '../ui/toast';
import { useAsyncAction } from '../ui/useAsyncAction';

export function JobTargetsScreen({ navigation, route }: ScreenProps<'JobTargets'>): ReactNode {
  const { t } = useTranslation();
  const { connectionId, course } = route.params;
  const [kind, setKind] = useState(route.params.kind);
  const formatter = useConnectionFormatter(connectionId);
  const targets = useTargets(connectionId, course, kind);
  const refresh = useAsyncAction(async () => {
    const { isError } = await targets.refetch();
    if (isError) showToast(t('registration.catalogue.unavailableMessage'));
  });

  return (
    <ScrollScreen
      header={<StackHeader title={course.title} />}
      refresh={{ isRefreshing: refresh.isRunning, onRefresh: refresh.run }}
    >
      <KindControl connectionId={connectionId} value={kind} onChange={setKind} />
      <CatalogueQueryState connectionId={connectionId} query={targets} />
      {targets.data?.length === 0 && (
        <EmptyState
          icon="file-tray-outline"
          title={t('registration.catalogue.noTargetsTitle')}
          message={t(`registration.catalogue.noTargets.${kind}`)}
        />
      )}
      {targets.data !== undefined && targets.data.length > 0 && (
        <Section title={`${course.code} · ${course.termName}`} detail={formatter.formatZoneName()}>
          <RowGroup>
            {targets.data.map((target) => (
              <TargetRow
                key={target.externalId}
                target={target}
                formatter={formatter}
                onPress={() =>
                  navigation.popTo('NewJob', { selection: { target } }, { merge: true })
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </ScrollScreen>
  );
}
