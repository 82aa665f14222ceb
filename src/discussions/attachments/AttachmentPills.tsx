import type { Attachment } from '@belfry/core/model/post';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pill } from '../../ui/Pill';
import { ATTACHMENT_ICONS } from './formatAttachment';

interface AttachmentPillsProps {
  attachments: Pick<Attachment, 'id' | 'kind' | 'name'>[];
}

export function AttachmentPills({ attachments }: AttachmentPillsProps): ReactNode {
  const { t } = useTranslation();
  if (attachments.length === 0) return null;
  return (
    <View style={styles.pills}>
      {attachments.map(({ id, kind, name }) => (
        <Pill
          key={id}
          icon={ATTACHMENT_ICONS[kind]}
          label={kind === 'file' ? name : t(`discussions.attachments.kinds.${kind}`)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });
