import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../account/formatter';
import { useAccount } from '../services/scopes';
import { useTheme } from '../theme/theme';
import { Dot } from '../ui/Dot';
import { ListRow } from '../ui/ListRow';
import { Pill } from '../ui/Pill';
import { showToast } from '../ui/toast';
import { Touchable } from '../ui/Touchable';
import { formatEventTime, getEventDetails, getEventTitle, joinDetails } from './eventText';
import { restoreItem, type HiddenItem } from './hiddenItems';

export function HiddenItemRow({ item }: { item: HiddenItem }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const formatter = useFormatter();
  const { accent } = useTheme().courseColors[item.subject.color];
  const title = getEventTitle(item.subject, t);

  function describeItem(): string {
    if (item.kind === 'course') return t('calendar.hidden.course');
    const count = item.events.length;
    if (count === 1) return formatEventTime(item.subject, formatter);
    return joinDetails([t('calendar.eventCount', { count }), getEventDetails(item.subject, t)]);
  }

  function handleRestore(): void {
    restoreItem(account, item);
    showToast(t('calendar.hidden.restored'));
  }

  return (
    <ListRow
      title={title}
      subtitle={describeItem()}
      leading={<Dot size={12} color={accent} />}
      trailing={
        <Touchable
          aria-label={t('calendar.hidden.restoreItem', { title })}
          hitSlop={10}
          onPress={handleRestore}
        >
          <Pill label={t('calendar.hidden.restore')} tone="primary" icon="eye-outline" />
        </Touchable>
      }
    />
  );
}
