import { formatCode } from '@belfry/core/relay/formatCode';
import { SECOND_MS } from '@belfry/core/time/durations';
import type { TFunction } from 'i18next';
import { memo, useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { ActionMenu, type MenuAction } from '../../ui/ActionMenu';
import { InitialsTile } from '../../ui/IconTile';
import { Pill } from '../../ui/Pill';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { getEntryFullName, getEntrySubtitle, getEntryTitle } from '../entryNames';
import { getRemainingSec } from '../totp';
import type { CodeReader } from '../vault/createCodeReader';
import type { AuthEntry } from '../vault/entries';
import { CodeLine } from './CodeLine';
import { TickContext } from './TickProvider';

const EXPIRY_WARNING_SEC = 5;
const MIN_WIDTH_FOR_INLINE_NOTE = 360;

interface CardContentProps {
  entry: AuthEntry;
  code: string | null;
  /** Null until `code` is about to expire. */
  nextCode: string | null;
  isCopied: boolean;
  actions: MenuAction[];
  onCopy: () => void;
}

function DetailText({ text }: { text: string }): ReactNode {
  if (text === '') return null;
  return (
    <Text variant="secondary" color="textSecondary" numberOfLines={1}>
      {text}
    </Text>
  );
}

function renderNote(t: TFunction, isCopied: boolean, nextCode: string | null): ReactNode {
  if (isCopied) {
    return <Pill label={t('authenticator.list.copied')} tone="success" icon="checkmark" />;
  }
  if (nextCode === null) return null;
  return <DetailText text={t('authenticator.list.next', { code: formatCode(nextCode) })} />;
}

const CardContent = memo(function CardContent(props: CardContentProps): ReactNode {
  const { entry, code, nextCode, isCopied, actions, onCopy } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const name = getEntryFullName(t, entry);
  const title = getEntryTitle(t, entry);
  const note = renderNote(t, isCopied, nextCode);
  // A note that wraps would change the card's height every period.
  const isNoteInline = entry.digits === 6 && width / fontScale >= MIN_WIDTH_FOR_INLINE_NOTE;
  // Spaces make a screen reader say the digits one by one.
  const spokenCode = code === null ? t('authenticator.list.damaged') : [...code].join(' ');
  return (
    <View style={[styles.card, isCopied && styles.copiedCard]}>
      <Touchable
        aria-label={`${name}: ${spokenCode}`}
        accessibilityHint={t('authenticator.list.copyHint')}
        onPress={onCopy}
        style={styles.copyArea}
      >
        <InitialsTile name={title} />
        <View style={styles.body}>
          <View style={styles.names}>
            <Text variant="row" numberOfLines={1}>
              {title}
            </Text>
            {note && !isNoteInline ? note : <DetailText text={getEntrySubtitle(entry)} />}
          </View>
          {code === null ? (
            <Text variant="secondary" color="danger">
              {t('authenticator.list.damaged')}
            </Text>
          ) : (
            <CodeLine
              code={code}
              periodSec={entry.periodSec}
              isExpiring={nextCode !== null}
              note={isNoteInline && note}
            />
          )}
        </View>
      </Touchable>
      <View style={styles.menu}>
        <ActionMenu
          label={t('authenticator.list.options', { name })}
          tint={colors.textSecondary}
          actions={actions}
        />
      </View>
    </View>
  );
});

interface CodeCardProps extends Pick<CardContentProps, 'entry' | 'actions' | 'onCopy'> {
  getCode: CodeReader;
  copiedMarkEndsAt: number | null;
}

export function CodeCard({
  entry,
  getCode,
  copiedMarkEndsAt,
  ...handlers
}: CodeCardProps): ReactNode {
  const nowMs = useContext(TickContext);
  const isExpiring = getRemainingSec(entry.periodSec, nowMs) <= EXPIRY_WARNING_SEC;
  return (
    <CardContent
      {...handlers}
      entry={entry}
      code={getCode(entry, nowMs)}
      nextCode={isExpiring ? getCode(entry, nowMs + entry.periodSec * SECOND_MS) : null}
      isCopied={copiedMarkEndsAt !== null && nowMs < copiedMarkEndsAt}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    marginBottom: SPACING.gap,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  copiedCard: { borderColor: colors.primary },
  copyArea: { flexDirection: 'row', gap: SPACING.gap, padding: SPACING.card, paddingBottom: 10 },
  body: { flex: 1, marginTop: -2 },
  names: {
    minHeight: 44,
    alignItems: 'flex-start',
    justifyContent: 'center',
    marginRight: TOUCH_TARGET_SIZE,
  },
  menu: { position: 'absolute', top: SPACING.tiny, right: 10 },
}));
