import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount, type AccountScope } from '../../services/scopes';
import type { OutboxEntry } from '../../sync/outboxEntry';
import { SPACING } from '../../theme/metrics';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { showToast } from '../../ui/toast';

export function discardWithUndo({ outbox, device }: AccountScope, entry: OutboxEntry): void {
  const { t } = device.i18n;
  outbox.discard([entry]);
  showToast(t('discussions.queue.discarded'), {
    label: t('common.undo'),
    onPress: () => outbox.enqueue([entry]),
  });
}

/** Tells why a post or vote was not sent, with Retry and Discard. Renders nothing unless it failed. */
export function FailedEntryNotice({ entry }: { entry: OutboxEntry | undefined }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  if (entry === undefined || entry.state === 'pending') return null;
  return (
    <>
      <Banner
        tone="danger"
        message={t(`discussions.queue.${entry.kind === 'vote' ? 'voteFailed' : 'postFailed'}`)}
        detail={t(`discussions.queue.${entry.state}`)}
      />
      <View style={styles.actions}>
        <Button
          isCompact
          variant="tonal"
          label={t('common.retry')}
          style={styles.action}
          onPress={() => account.outbox.retry([entry])}
        />
        <Button
          isCompact
          variant="secondary"
          label={t('common.discard')}
          style={styles.action}
          onPress={() => discardWithUndo(account, entry)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  action: { flexGrow: 1 },
});
