import type { EventRecord } from '@belfry/core/model/event';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getCourseCollection } from '../../courses/courseCollection';
import { useAccount } from '../../services/scopes';
import { RowGroup } from '../../ui/Card';
import type { IconName } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { showToast } from '../../ui/toast';
import type { SeriesScope } from '../editing/eventForm';
import { hasOtherOccurrences, listRecordsInScope, updateEvents } from '../editing/eventRecords';

type RemovalScope = SeriesScope | 'course';

const SCOPE_ICONS: Record<RemovalScope, IconName> = {
  single: 'today-outline',
  following: 'arrow-forward-outline',
  series: 'repeat-outline',
  course: 'school-outline',
};

interface RemoveEventRowProps {
  record: EventRecord;
  courseId: string | null;
}

/** Deletes a manual event. An imported one is hidden, since the next import would bring it back. */
export function RemoveEventRow({ record, courseId }: RemoveEventRowProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isManual = record.source === 'manual';
  const title = t(isManual ? 'calendar.remove.delete' : 'calendar.remove.hide');

  const isSeries = hasOtherOccurrences(account, record);
  const scopes: RemovalScope[] = ['single'];
  if (isSeries && isManual) scopes.push('following');
  if (isSeries) scopes.push('series');
  if (!isManual && courseId !== null) scopes.push('course');

  function removeWithUndo(message: string, setRemoved: (isRemoved: boolean) => void): void {
    setIsSheetOpen(false);
    navigation.goBack();
    setRemoved(true);
    showToast(message, { label: t('common.undo'), onPress: () => setRemoved(false) });
  }

  function removeScope(scope: RemovalScope): void {
    if (scope !== 'course') {
      const flag = isManual ? 'deleted' : 'hidden';
      const records = listRecordsInScope(account, record, scope).filter(({ hidden }) => !hidden);
      removeWithUndo(t(`calendar.remove.${flag}`, { count: records.length }), (isRemoved) =>
        updateEvents(account, records, { [flag]: isRemoved }),
      );
    } else if (courseId !== null) {
      removeWithUndo(t('calendar.remove.courseHidden'), (hidden) =>
        getCourseCollection(account).update(courseId, { hidden }),
      );
    }
  }

  return (
    <>
      <RowGroup>
        <ListRow
          title={title}
          icon={isManual ? 'trash-outline' : 'eye-off-outline'}
          isDestructive={isManual}
          trailing={null}
          onPress={() => (scopes.length > 1 ? setIsSheetOpen(true) : removeScope('single'))}
        />
      </RowGroup>
      <Sheet isVisible={isSheetOpen} title={title} onDismiss={() => setIsSheetOpen(false)}>
        <RowGroup>
          {scopes.map((scope) => (
            <ListRow
              key={scope}
              title={t(`calendar.scope.${scope}`)}
              icon={SCOPE_ICONS[scope]}
              trailing={null}
              onPress={() => removeScope(scope)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
