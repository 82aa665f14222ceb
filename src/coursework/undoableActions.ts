import type { CourseworkRecord } from '@belfry/core/model/coursework';

import type { AccountScope } from '../services/scopes';
import { showToast } from '../ui/toast';
import type { CourseworkItem } from './coursework';
import { getCourseworkCollection } from './courseworkCollection';

interface UndoableUpdate {
  messageKey: 'completed' | 'reopened' | 'deleted' | 'restored';
  patch: Partial<CourseworkRecord>;
  undoPatch: Partial<CourseworkRecord>;
}

function updateWithUndo(account: AccountScope, courseworkId: string, update: UndoableUpdate): void {
  const { t } = account.device.i18n;
  const collection = getCourseworkCollection(account);
  collection.update(courseworkId, update.patch);
  showToast(t(`coursework.${update.messageKey}`), {
    label: t('common.undo'),
    onPress: () => collection.update(courseworkId, update.undoPatch),
  });
}

export function toggleDone(account: AccountScope, { id, done }: CourseworkItem): void {
  account.services.playHaptic();
  updateWithUndo(account, id, {
    messageKey: done ? 'reopened' : 'completed',
    patch: { done: !done },
    undoPatch: { done },
  });
}

export function deleteCoursework(account: AccountScope, { id }: CourseworkItem): void {
  updateWithUndo(account, id, {
    messageKey: 'deleted',
    patch: { deleted: true },
    undoPatch: { deleted: false },
  });
}

export function discardOverrides(account: AccountScope, { id, overrides }: CourseworkItem): void {
  updateWithUndo(account, id, {
    messageKey: 'restored',
    patch: { overrides: {} },
    undoPatch: { overrides },
  });
}
