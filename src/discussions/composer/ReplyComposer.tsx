import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../services/scopes';
import { createStyles } from '../../theme/createStyles';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { TYPOGRAPHY } from '../../theme/typography';
import { ActionMenu } from '../../ui/ActionMenu';
import { IconButton } from '../../ui/IconButton';
import { useIsKeyboardOpen } from '../../ui/useIsKeyboardOpen';
import type { PostListKey } from '../posts/postOrder';
import { useAttachActions } from './AttachButtons';
import { DraftDetails } from './DraftDetails';
import { isDraftEmpty } from './drafts';
import { RecordingBar } from './RecordingBar';
import { useComposer, type Composer } from './useComposer';

const DOUBLE_TAP_INTERVAL_MS = 500;

function InputRow({ composer }: { composer: Composer }): ReactNode {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const styles = useStyles();
  const { draft, canSend, setBody, attachMedia, sendDraft } = composer;
  const attachActions = useAttachActions(composer);
  const { clock } = useServices();
  const sentAt = useRef(-Infinity);

  function sendReply(): void {
    sentAt.current = clock.getNowMs();
    sendDraft();
  }

  // The microphone button replaces Send, so it receives the second tap of a double tap.
  function startRecording(): void {
    if (clock.getNowMs() - sentAt.current >= DOUBLE_TAP_INTERVAL_MS) attachMedia('voice');
  }

  return (
    <View style={styles.inputRow}>
      <ActionMenu
        icon="add-circle-outline"
        tint={colors.primary}
        label={t('discussions.composer.attach')}
        actions={attachActions}
      />
      <TextInput
        multiline
        accessibilityLabel={t('discussions.composer.reply')}
        placeholder={t('discussions.composer.reply')}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        keyboardAppearance={dark ? 'dark' : 'light'}
        value={draft.body}
        onChangeText={setBody}
        style={[styles.input, draft.body === '' && styles.emptyInput]}
      />
      {isDraftEmpty(draft) ? (
        <IconButton
          icon="mic-outline"
          tint={colors.primary}
          label={t('discussions.composer.record')}
          onPress={startRecording}
        />
      ) : (
        <IconButton
          variant="filled"
          icon="arrow-up"
          label={t('discussions.composer.send')}
          disabled={!canSend}
          onPress={sendReply}
        />
      )}
    </View>
  );
}

interface ReplyComposerProps {
  list: PostListKey;
  onSent: (postId: string) => void;
}

export function ReplyComposer({ list, onSent }: ReplyComposerProps): ReactNode {
  const styles = useStyles();
  const composer = useComposer(list, onSent);
  const { startedAt, stop } = composer.recorder;
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = SPACING.small + (useIsKeyboardOpen() ? 0 : bottom);
  return (
    <View style={[styles.composer, { paddingBottom }]}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.details}
        contentContainerStyle={styles.detailsContent}
      >
        <DraftDetails composer={composer} />
      </ScrollView>
      {startedAt === null ? (
        <InputRow composer={composer} />
      ) : (
        <RecordingBar startedAt={startedAt} onStop={stop} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  composer: {
    // With the keyboard open, the attachments scroll so that the field stays visible.
    maxHeight: '70%',
    gap: SPACING.tiny,
    paddingTop: 6,
    paddingHorizontal: SPACING.small,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  details: { flexGrow: 0 },
  detailsContent: { gap: SPACING.small, paddingLeft: SPACING.tiny },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.tiny },
  input: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    maxHeight: 120,
    paddingHorizontal: SPACING.screen,
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    backgroundColor: colors.surfaceInset,
    color: colors.text,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  // Returns a field that has grown to one line after sending.
  emptyInput: { height: TOUCH_TARGET_SIZE, paddingBottom: 0, textAlignVertical: 'top' },
}));
