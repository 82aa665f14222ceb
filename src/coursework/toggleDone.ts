import type { AccountScope } from '../services/scopes';
import { showToast } from '../ui/toast';
import type { CourseworkItem } from './coursework';
import { getCourseworkCollection } from './courseworkCollection';

/** Ticks or reopens `item`, and offers Undo. */
export function toggleDone(account: AccountScope, { id, done }: CourseworkItem): void {
  const { t } = account.device.i18n;
  const collection = getCourseworkCollection(account);
  account.services.playHaptic();
  collection.update(id, { done: !done });
  showToast(t(done ? 'coursework.reopened' : 'coursework.completed'), {
    label: t('common.undo'),
    onPress: () => collection.update(id, { done }),
  });
}
