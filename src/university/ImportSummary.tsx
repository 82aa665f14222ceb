import type { Connection } from '@belfry/core/model/connection';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { getEventCollection } from '../calendar/eventCollection';
import { getCourseCollection } from '../courses/courseCollection';
import { getCourseworkCollection } from '../coursework/courseworkCollection';
import { useAccount } from '../services/scopes';
import { createStyles } from '../theme/createStyles';
import { RADIUS, SPACING } from '../theme/metrics';
import { GradientPanel } from '../ui/GradientPanel';
import { Text } from '../ui/Text';
import { listImportedIds } from './connections';

const COLLECTION_NAMES = ['courses', 'events', 'coursework'] as const;

export function useImportedIds(connection: Connection): ReturnType<typeof listImportedIds> {
  const account = useAccount();
  useStore(getCourseCollection(account).store);
  useStore(getEventCollection(account).store);
  useStore(getCourseworkCollection(account).store);
  return listImportedIds(account, connection);
}

/** A gradient header: `children`, and below them the counts of what the connection imported. */
export function ImportSummary({
  connection,
  children,
}: {
  connection: Connection;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const importedIds = useImportedIds(connection);
  return (
    <GradientPanel style={styles.panel}>
      {children}
      <View style={styles.counts}>
        {COLLECTION_NAMES.map((name) => (
          <View key={name} accessible style={styles.count}>
            <Text variant="cardTitle" color="onGradient">
              {importedIds[name].length}
            </Text>
            <Text variant="secondary" color="onGradientSecondary">
              {t(`university.progress.${name}`, { count: importedIds[name].length })}
            </Text>
          </View>
        ))}
      </View>
    </GradientPanel>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: { gap: SPACING.tiny, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.screen },
  counts: { flexDirection: 'row', gap: SPACING.small, marginTop: SPACING.gap },
  count: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACING.gap,
    borderRadius: RADIUS.button,
    backgroundColor: colors.gradientOverlay,
  },
}));
