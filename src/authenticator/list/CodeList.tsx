import { SECOND_MS } from '@belfry/core/time/durations';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '../../services/scopes';
import type { MenuAction } from '../../ui/ActionMenu';
import { EmptyState } from '../../ui/EmptyState';
import { ScreenList } from '../../ui/ScreenList';
import { useAsyncAction } from '../../ui/useAsyncAction';
import { useNowMs } from '../../ui/useNowMs';
import { copyCode } from '../copyCode';
import type { CodeReader } from '../vault/createCodeReader';
import type { AuthEntry } from '../vault/entries';
import { CodeCard } from './CodeCard';

const COPIED_MARK_DURATION_MS = 2 * SECOND_MS;

interface CodeListProps {
  entries: AuthEntry[];
  getCode: CodeReader;
  getActions: (entry: AuthEntry) => MenuAction[];
  header: ReactElement | null;
  footer: ReactElement | null;
}

/** Owns the one timer that drives every card. */
export function CodeList({
  entries,
  getCode,
  getActions,
  header,
  footer,
}: CodeListProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const nowMs = useNowMs(SECOND_MS);
  const [copiedMark, setCopiedMark] = useState<{ entryId: string; endsAt: number } | null>(null);

  const copy = useAsyncAction(async (entry: AuthEntry) => {
    const copiedAt = services.clock.getNowMs();
    const code = getCode(entry, copiedAt);
    if (code === null) return;
    await copyCode(services, code);
    setCopiedMark({ entryId: entry.id, endsAt: copiedAt + COPIED_MARK_DURATION_MS });
    AccessibilityInfo.announceForAccessibility(t('authenticator.list.copied'));
  });

  return (
    <ScreenList
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item: entry }) => (
        <CodeCard
          entry={entry}
          getCode={getCode}
          nowMs={nowMs}
          isCopied={copiedMark?.entryId === entry.id && nowMs < copiedMark.endsAt}
          actions={getActions(entry)}
          onCopy={() => copy.run(entry)}
        />
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={
        <EmptyState
          icon="search-outline"
          tone="neutral"
          title={t('authenticator.noMatch.title')}
          message={t('authenticator.noMatch.message')}
        />
      }
    />
  );
}
