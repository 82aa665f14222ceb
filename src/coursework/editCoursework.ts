import type { AccountScope } from '../services/scopes';
import { generateRecordId } from '../storage/generateId';
import { createEditPatch } from '../courses/createEditPatch';
import type { CourseworkItem } from './coursework';
import { getCourseworkCollection } from './courseworkCollection';
import type { EditableCourseworkFields } from './courseworkForm';

export function createCoursework(account: AccountScope, fields: EditableCourseworkFields): void {
  const { userId } = account;
  getCourseworkCollection(account).create({
    id: generateRecordId(userId),
    userId,
    deleted: false,
    source: 'manual',
    sourceId: null,
    externalId: null,
    fields: { ...fields, sourceUrl: null },
    overrides: {},
    change: null,
    done: false,
    sourceDone: null,
    note: '',
  });
}

export function editCoursework(
  account: AccountScope,
  { id, source }: CourseworkItem,
  edit: { before: EditableCourseworkFields; after: EditableCourseworkFields },
): void {
  getCourseworkCollection(account).update(id, createEditPatch(source, edit.before, edit.after));
}
