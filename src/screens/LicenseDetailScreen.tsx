import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ScreenProps } from '../navigation/types';
import { LICENSES } from '../settings/licenses';
import { SPACING } from '../theme/metrics';
import { Card, RowGroupItem } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { ScreenList } from '../ui/ScreenList';
import { StackHeader } from '../ui/StackHeader';
import { Text } from '../ui/Text';

export function LicenseDetailScreen({ route }: ScreenProps<'LicenseDetail'>): ReactNode {
  const { licenseId } = route.params;
  const { paragraphs = [], packages = [] } = LICENSES.find(({ id }) => id === licenseId) ?? {};
  return (
    <Screen header={<StackHeader title={licenseId} />}>
      <ScreenList
        data={packages}
        keyExtractor={({ name }) => name}
        ListHeaderComponent={
          <Card style={styles.text}>
            {paragraphs.map((paragraph, index) => (
              <Text key={index} variant="secondary" selectable>
                {paragraph}
              </Text>
            ))}
          </Card>
        }
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === packages.length - 1}>
            <ListRow title={item.name} subtitle={item.copyright} />
          </RowGroupItem>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { marginBottom: SPACING.gap } });
