import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../services/scopes';
import { useIsOnline } from '../../sync/useIsOnline';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Banner } from '../../ui/Banner';
import { IconButton } from '../../ui/IconButton';
import { IconTile } from '../../ui/IconTile';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { ATTACHMENT_ICONS, formatFileSize } from '../attachments/formatAttachment';
import { VoicePlayer } from '../attachments/VoicePlayer';
import { removeAttachment, startUpload, useUploadStatus } from './draftAttachments';
import type { DraftAttachment } from './drafts';

interface DraftAttachmentProps {
  draftId: string;
  attachment: DraftAttachment;
}

function AttachmentPreview({ attachment }: { attachment: DraftAttachment }): ReactNode {
  const { t } = useTranslation();
  const { kind, name, bytes } = attachment;
  const uri = attachment.url ?? attachment.uri;
  if (kind === 'voice') return <VoicePlayer attachment={attachment} uri={uri} />;
  return (
    <View style={styles.row}>
      <View style={styles.thumbnail}>
        <IconTile icon={ATTACHMENT_ICONS[kind]} />
        {kind === 'image' && (
          <Image source={uri} contentFit="cover" style={StyleSheet.absoluteFill} />
        )}
      </View>
      <View style={styles.flexible}>
        <Text variant="row" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {formatFileSize(t, bytes)}
        </Text>
      </View>
    </View>
  );
}

function UploadNotice({ draftId, attachment }: DraftAttachmentProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const isOnline = useIsOnline();
  const status = useUploadStatus(attachment);
  switch (status.state) {
    case 'uploaded':
      return null;
    case 'uploading':
      return (
        <View style={styles.row}>
          <Text variant="caption" color="textSecondary">
            {t('discussions.composer.uploading', { percentage: Math.round(status.fraction * 100) })}
          </Text>
          <View style={styles.flexible}>
            <ProgressBar fraction={status.fraction} height={4} />
          </View>
        </View>
      );
    case 'missing':
      return <Banner tone="danger" message={t('discussions.composer.fileMissing')} />;
    case 'failed':
      return isOnline ? (
        <Banner
          tone="danger"
          message={t('discussions.composer.uploadFailed')}
          action={{
            label: t('common.retry'),
            onPress: () => startUpload(account, draftId, attachment),
          }}
        />
      ) : (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          message={t('discussions.composer.uploadWaiting')}
        />
      );
  }
}

export function DraftAttachmentRow({ draftId, attachment }: DraftAttachmentProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const account = useAccount();
  const name =
    attachment.kind === 'voice' ? t('discussions.attachments.kinds.voice') : attachment.name;
  return (
    <View style={styles.attachment}>
      <View style={styles.row}>
        <View style={styles.flexible}>
          <AttachmentPreview attachment={attachment} />
        </View>
        <IconButton
          icon="close"
          tint={colors.textSecondary}
          label={t('discussions.composer.remove', { name })}
          onPress={() => removeAttachment(account, draftId, attachment)}
        />
      </View>
      <UploadNotice draftId={draftId} attachment={attachment} />
    </View>
  );
}

const styles = StyleSheet.create({
  attachment: { gap: SPACING.tiny },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  thumbnail: { borderRadius: RADIUS.tile, overflow: 'hidden' },
  flexible: { flex: 1 },
});
