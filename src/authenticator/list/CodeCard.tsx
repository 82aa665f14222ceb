import { formatCode } from '@belfry/core/relay/formatCode';
import { SECOND_MS } from '@belfry/core/time/durations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { ActionMenu, type MenuAction } from '../../ui/ActionMenu';
import { CircularTimer } from '../../ui/CircularTimer';
import { InitialsTile } from '../../ui/IconTile';
import { Pill } from '../../ui/Pill';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { getEntryFullName, getEntrySubtitle, getEntryTitle } from '../entryNames';
import { getRemainingSec } from '../totp';
import type { CodeReader } from '../vault/createCodeReader';
import type { AuthEntry } from '../vault/entries';

const EXPIRY_WARNING_SEC = 5;

interface CodeCardProps {
  entry: AuthEntry;
  getCode: CodeReader;
  nowMs: number;
  isCopied: boolean;
  actions: MenuAction[];
  onCopy: () => void;
}

function CodeLine({
  entry,
  getCode,
  nowMs,
  isCopied,
  code,
}: CodeCardProps & { code: string }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const remainingSec = getRemainingSec(entry.periodSec, nowMs);
  const isExpiring = remainingSec <= EXPIRY_WARNING_SEC;
  const nextCode = isExpiring ? getCode(entry, nowMs + entry.periodSec * SECOND_MS) : null;
  return (
    <View style={styles.codeLine}>
      <View style={styles.codes}>
        <Text variant="code" color={isExpiring ? 'danger' : 'text'} maxFontSizeMultiplier={1.3}>
          {formatCode(code)}
        </Text>
        {isCopied && (
          <Pill label={t('authenticator.list.copied')} tone="success" icon="checkmark" />
        )}
        {!isCopied && nextCode !== null && (
          <Text variant="secondary" color="textSecondary">
            {t('authenticator.list.next', { code: formatCode(nextCode) })}
          </Text>
        )}
      </View>
      <CircularTimer
        size={36}
        strokeWidth={3.5}
        fraction={remainingSec / entry.periodSec}
        color={isExpiring ? colors.danger : colors.primary}
        trackColor={colors.surfaceInset}
      >
        <Text variant="pill" allowFontScaling={false}>
          {remainingSec}
        </Text>
      </CircularTimer>
    </View>
  );
}

export function CodeCard(props: CodeCardProps): ReactNode {
  const { entry, getCode, nowMs, isCopied, actions, onCopy } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const code = getCode(entry, nowMs);
  const name = getEntryFullName(t, entry);
  const title = getEntryTitle(t, entry);
  const subtitle = getEntrySubtitle(entry);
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
            {subtitle !== '' && (
              <Text variant="secondary" color="textSecondary" numberOfLines={1}>
                {subtitle}
              </Text>
            )}
          </View>
          {code === null ? (
            <Text variant="secondary" color="danger">
              {t('authenticator.list.damaged')}
            </Text>
          ) : (
            <CodeLine {...props} code={code} />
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
  body: { flex: 1, gap: 2 },
  names: { minHeight: 40, justifyContent: 'center', marginRight: TOUCH_TARGET_SIZE },
  codeLine: { flexDirection: 'row', gap: SPACING.tiny },
  codes: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.small,
  },
  menu: { position: 'absolute', top: SPACING.tiny, right: 10 },
}));
