import { SECOND_MS } from '@belfry/core/time/durations';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '../../services/scopes';
import type { MenuAction } from '../../ui/ActionMenu';
import { EmptyState } from '../../ui/EmptyState';
import { ScreenList } from '../../ui/ScreenList';
import { useAsyncAction } from '../../ui/useAsyncAction';
import { copyCode } from '../copyCode';
import type { CodeReader } from '../vault/createCodeReader';
import type { AuthEntry } from '../vault/entries';
import { CodeCard } from './CodeCard';
import { TickProvider } from './TickProvider';

const COPIED_MARK_DURATION_MS = 2 * SECOND_MS;

interface CodeListProps {
  entries: AuthEntry[];
  getCode: CodeReader;
  getActions: (entry: AuthEntry) => MenuAction[];
  header: ReactElement | null;
  footer: ReactElement | null;
}

export function CodeList({
  entries,
  getCode,
  getActions,
  header,
  footer,
}: CodeListProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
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
    <TickProvider>
      <ScreenList
        data={entries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item: entry }) => (
          <CodeCard
            entry={entry}
            getCode={getCode}
            copiedMarkEndsAt={copiedMark?.entryId === entry.id ? copiedMark.endsAt : null}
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
    </TickProvider>
  );
}
