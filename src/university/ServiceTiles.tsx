import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useConnections } from './connectionCollection';
import { getServiceIcon } from './portalIcons';

/** The service links of every connected university, on a gradient. */
export function ServiceTiles(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const tiles = useConnections().flatMap(({ institution }) =>
    institution.serviceLinks.map((link) => ({ ...link, icon: getServiceIcon(institution, link) })),
  );
  if (tiles.length === 0) return null;
  return (
    <View style={styles.tiles}>
      {tiles.map(({ label, url, icon }, index) => (
        <Touchable
          key={index}
          aria-label={label}
          onPress={() => navigation.navigate('PortalBrowser', { url, title: label })}
          style={styles.tile}
        >
          <View style={styles.iconArea}>
            <Icon name={icon} size={22} color="onGradient" />
          </View>
          <Text variant="pill" color="onGradient" align="center" numberOfLines={1}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  tile: { flexGrow: 1, flexBasis: '22%', gap: SPACING.tiny },
  iconArea: {
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
    backgroundColor: colors.gradientOverlay,
  },
}));
