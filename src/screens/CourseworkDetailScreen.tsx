import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCourse } from '../courses/courses';
import { useCourseworkItem } from '../coursework/coursework';
import { getCourseworkCollection } from '../coursework/courseworkCollection';
import { CourseworkFacts } from '../coursework/CourseworkFacts';
import { deleteCoursework, toggleDone } from '../coursework/undoableActions';
import type { ScreenProps } from '../navigation/types';
import { useAccount } from '../services/scopes';
import { Button } from '../ui/Button';
import { DetailScreen } from '../ui/DetailScreen';
import type { IconButtonProps } from '../ui/IconButton';
import { MissingRecordScreen } from '../ui/MissingRecordScreen';
import { NoteField } from '../ui/NoteField';
import { Section } from '../ui/Section';
import { SyncNotice } from '../ui/SyncNotice';

const KIND_ICONS = { assignment: 'document-text-outline', quiz: 'help-circle-outline' } as const;

export function CourseworkDetailScreen({
  navigation,
  route,
}: ScreenProps<'CourseworkDetail'>): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { courseworkId } = route.params;
  const item = useCourseworkItem(courseworkId);
  const course = useCourse(item?.courseId ?? null);
  if (item === undefined) {
    return <MissingRecordScreen {...t('coursework.missing', { returnObjects: true })} />;
  }

  const { title, kind, source, sourceUrl, done } = item;
  const collection = getCourseworkCollection(account);
  const editAction: IconButtonProps = {
    icon: 'create-outline',
    label: t('common.edit'),
    onPress: () => navigation.navigate('CourseworkForm', { courseworkId }),
  };
  const deleteAction: IconButtonProps = {
    icon: 'trash-outline',
    label: t('common.delete'),
    onPress: () => {
      navigation.goBack();
      deleteCoursework(account, item);
    },
  };
  return (
    <DetailScreen
      // A reminder can replace `courseworkId` while a note for the previous item is unsaved.
      key={courseworkId}
      color={course?.color ?? 'slate'}
      badge={{ icon: KIND_ICONS[kind], label: t(`coursework.kinds.${kind}`) }}
      title={title}
      subtitle={t(`coursework.detail.${source}`)}
      // The next import would restore a deleted imported item.
      actions={source === 'manual' ? [deleteAction, editAction] : [editAction]}
      footer={
        <Button
          variant={done ? 'secondary' : 'primary'}
          icon={done ? 'arrow-undo-outline' : 'checkmark'}
          label={t(done ? 'coursework.detail.markOpen' : 'coursework.detail.markDone')}
          onPress={() => toggleDone(account, item)}
        />
      }
    >
      <CourseworkFacts item={item} />
      {sourceUrl !== null && (
        <Button
          variant="tonal"
          icon="open-outline"
          label={t('coursework.detail.openOriginal')}
          onPress={() => navigation.navigate('PortalBrowser', { url: sourceUrl, title })}
        />
      )}
      <Section title={t('coursework.detail.notes')}>
        <NoteField
          label={t('coursework.detail.notes')}
          placeholder={t('coursework.detail.notePlaceholder')}
          value={item.note}
          onSave={(note) => collection.update(courseworkId, { note })}
        />
      </Section>
      <SyncNotice documentKeys={[collection.getDocumentKey(courseworkId)]} />
    </DetailScreen>
  );
}
