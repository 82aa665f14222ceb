import { attachmentSchema } from '@belfry/core/model/post';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import type { MenuAction } from '../../ui/ActionMenu';
import { ATTACHMENT_ICONS } from '../attachments/formatAttachment';
import { PillButton } from '../PillButton';
import type { Composer } from './useComposer';

export function useAttachActions({ attachMedia }: Composer): MenuAction[] {
  const { t } = useTranslation();
  return attachmentSchema.shape.kind.options.map((kind) => ({
    label: t(`discussions.attachments.kinds.${kind}`),
    icon: ATTACHMENT_ICONS[kind],
    onPress: () => attachMedia(kind),
  }));
}

export function AttachButtons({ composer }: { composer: Composer }): ReactNode {
  return (
    <View style={styles.buttons}>
      {useAttachActions(composer).map((action) => (
        <PillButton key={action.label} variant="tonal" {...action} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.small },
});
