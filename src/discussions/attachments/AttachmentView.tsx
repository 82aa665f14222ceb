import type { Attachment } from '@belfry/core/model/post';
import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useServices } from '../../services/scopes';
import { assertOnline } from '../../sync/callFunction';
import { createStyles } from '../../theme/createStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useAsyncAction } from '../../ui/useAsyncAction';
import { AttachmentPills } from './AttachmentPills';
import { formatFileSize } from './formatAttachment';
import { VoicePlayer } from './VoicePlayer';

interface AttachmentProps {
  attachment: Attachment;
}

function PhotoAttachment({ attachment: { url, name } }: AttachmentProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t('discussions.attachments.viewPhoto')}
      onPress={() => navigation.navigate('Photo', { url, name })}
      style={styles.photo}
    >
      <Icon name="image-outline" size={32} color="textSecondary" />
      <Image source={url} recyclingKey={url} contentFit="cover" style={StyleSheet.absoluteFill} />
    </Touchable>
  );
}

function FileAttachment({ attachment }: AttachmentProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const services = useServices();
  const openFile = useAsyncAction(async () => {
    assertOnline(services);
    await services.attachmentFiles.openAttachment(attachment);
  });
  return (
    <Touchable
      aria-label={t('discussions.attachments.openFile', { name: attachment.name })}
      onPress={() => openFile.run()}
      style={styles.file}
    >
      <Icon name="document-text" size={24} color="primary" />
      <View style={styles.fileTexts}>
        <Text variant="row" numberOfLines={1} ellipsizeMode="middle">
          {attachment.name}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {formatFileSize(t, attachment.bytes)}
        </Text>
      </View>
      {openFile.isRunning ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <Icon name="download-outline" />
      )}
    </Touchable>
  );
}

export function AttachmentView({ attachment }: AttachmentProps): ReactNode {
  // Without a media store only a modified client can attach a URL, whose host would see each reader.
  if (useServices().mediaStore === null) return <AttachmentPills attachments={[attachment]} />;

  switch (attachment.kind) {
    case 'image':
      return <PhotoAttachment attachment={attachment} />;
    case 'file':
      return <FileAttachment attachment={attachment} />;
    case 'voice':
      return <VoicePlayer attachment={attachment} uri={attachment.url} />;
  }
}

const useStyles = createStyles(({ colors }) => ({
  photo: {
    aspectRatio: 3 / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    overflow: 'hidden',
    backgroundColor: colors.surfaceInset,
  },
  file: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.gap,
    paddingVertical: 10,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.surfaceInset,
  },
  fileTexts: { flex: 1 },
}));
