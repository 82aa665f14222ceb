import type { Institution } from '@belfry/core/model/institution';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { ScreenProps } from '../navigation/types';
import { useAccount } from '../services/scopes';
import { SPACING } from '../theme/metrics';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';
import { StackHeader } from '../ui/StackHeader';
import { Text } from '../ui/Text';
import { useIsKeyboardOpen } from '../ui/useIsKeyboardOpen';
import { InstitutionList } from '../university/connect/InstitutionList';
import { listSupportedPortals } from '../university/connectedPortal';
import { ConnectionBanners } from '../university/ConnectionBanners';
import { useConnections } from '../university/connectionCollection';
import { createConnection } from '../university/connections';
import { completeOnboarding } from '../university/onboarding';
import { usePortalStatuses } from '../university/portalStatus';

export function UniversityConnectScreen({
  navigation,
  route,
}: ScreenProps<'UniversityConnect'>): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const [query, setQuery] = useState('');
  const isOnboarding = route.params?.isOnboarding ?? false;
  const isKeyboardOpen = useIsKeyboardOpen();
  const isFocused = useIsFocused();
  const hasSession = usePortalStatuses(useConnections()).some(
    ({ sessionStatus }) => sessionStatus === 'active',
  );

  useEffect(
    () => navigation.addListener('beforeRemove', () => completeOnboarding(account)),
    [account, navigation],
  );
  useEffect(() => {
    if (isOnboarding && isFocused && hasSession) navigation.goBack();
  }, [hasSession, isFocused, isOnboarding, navigation]);

  function selectInstitution(institution: Institution): void {
    Keyboard.dismiss();
    if (listSupportedPortals(institution).length === 0) {
      return navigation.navigate('UnsupportedUniversity', { institution });
    }
    navigation.navigate('NewConnection', {
      connection: createConnection(account, { institution, isListed: true }),
    });
  }

  return (
    <Screen
      header={!isOnboarding && <StackHeader title={t('university.actions.add')} />}
      footer={
        <Button
          variant="secondary"
          label={t('university.connect.notListed')}
          onPress={() => navigation.navigate('UnlistedUniversity')}
        />
      }
    >
      <View style={styles.top}>
        {isOnboarding && (
          <>
            <View>
              <View style={styles.titleRow}>
                <Text role="heading" variant="screenTitle" style={styles.title}>
                  {t('university.connect.title')}
                </Text>
                <Button
                  variant="text"
                  isCompact
                  label={t('common.skip')}
                  onPress={() => navigation.goBack()}
                />
              </View>
              {!isKeyboardOpen && (
                <Text variant="rowRegular" color="textSecondary">
                  {t('university.connect.subtitle')} {t('university.connect.independence')}
                </Text>
              )}
            </View>
            <ConnectionBanners />
          </>
        )}
        <SearchField label={t('university.connect.search')} value={query} onChange={setQuery} />
      </View>
      <InstitutionList query={query} onSelect={selectInstitution} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { gap: SPACING.gap, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.gap },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: SPACING.gap,
    marginRight: -SPACING.gap,
  },
  title: { flex: 1 },
});
