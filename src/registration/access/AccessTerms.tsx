import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { RowGroup } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { StateIllustration } from '../../ui/StateIllustration';
import { Text } from '../../ui/Text';
import type { RegistrationConnection } from '../registrationConnections';

const TERMS = [
  { name: 'session', icon: 'lock-closed-outline' },
  { name: 'scope', icon: 'flash-outline' },
  { name: 'revoke', icon: 'arrow-undo-outline' },
] as const;

/** What the student consents to. */
export function AccessTerms({ connection }: { connection: RegistrationConnection }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.introduction}>
        <StateIllustration icon="cloud-outline" />
        <Text role="heading" variant="cardTitle" align="center">
          {t('registration.access.headline')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('registration.access.intro', {
            portal: connection.registrationPortal.connector.displayName,
            university: connection.institution.name,
          })}
        </Text>
      </View>
      <RowGroup>
        {TERMS.map(({ name, icon }) => (
          <ListRow
            key={name}
            title={t(`registration.access.${name}Title`)}
            subtitle={t(`registration.access.${name}Detail`)}
            leading={<IconTile icon={icon} />}
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: SPACING.small, paddingBottom: SPACING.small },
});
