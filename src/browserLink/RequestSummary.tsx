import {
  getOriginHost,
  REQUEST_LIFETIME_MS,
  type CodeRequest,
} from '@belfry/core/model/relayMessage';
import { SECOND_MS } from '@belfry/core/time/durations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useEntries } from '../authenticator/vault/entries';
import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { CircularTimer } from '../ui/CircularTimer';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useNowMs } from '../ui/useNowMs';

const LINE_BREAK_OPPORTUNITY = '\u200b';

/** The host is never truncated: its end is what distinguishes a look-alike site. */
export function RequestSummary({ request }: { request: CodeRequest }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const nowMs = useNowMs(SECOND_MS);
  const host = getOriginHost(request.origin);
  const isKnownHost = useEntries().some((entry) => entry.linkedHosts.includes(host));
  return (
    <>
      <Card style={styles.card}>
        <CircularTimer
          size={72}
          strokeWidth={5}
          fraction={(request.expiresAt - nowMs) / REQUEST_LIFETIME_MS}
          color={colors.primary}
          trackColor={colors.surfaceInset}
        >
          <Icon name="laptop-outline" size={30} color="primary" />
        </CircularTimer>
        <Text variant="cardTitle" align="center" aria-label={host} style={styles.host}>
          {host.replaceAll('.', `.${LINE_BREAK_OPPORTUNITY}`)}
        </Text>
        <Text variant="rowRegular" color="textSecondary" align="center">
          {t('browserLink.request.asking', { name: request.browserName })}
        </Text>
      </Card>
      {!request.origin.startsWith('https:') && (
        <Banner tone="danger" message={t('browserLink.request.insecureSite')} />
      )}
      {!isKnownHost && <Banner tone="warning" message={t('browserLink.request.newSite')} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: SPACING.section },
  host: { alignSelf: 'stretch' },
});
