import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { parseWebUrl } from './webAddress';

function HostLabel({ url }: { url: URL }): ReactNode {
  const { t } = useTranslation();
  const isSecure = url.protocol === 'https:';
  const color = isSecure ? 'textSecondary' : 'warning';
  return (
    <View style={styles.host}>
      <Icon name={isSecure ? 'lock-closed' : 'warning-outline'} size={13} color={color} />
      <Text
        variant="secondary"
        color={color}
        aria-label={isSecure ? url.host : `${t('university.browser.notSecure')}, ${url.host}`}
        numberOfLines={1}
        // The end of a host says who owns it.
        ellipsizeMode="head"
        style={styles.flexible}
      >
        {url.host}
      </Text>
    </View>
  );
}

interface BrowserHeaderProps {
  title: string;
  url: string;
  /** Actions on the right. */
  children?: ReactNode;
}

export function BrowserHeader({ title, url, children }: BrowserHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const webUrl = parseWebUrl(url);
  return (
    <View style={styles.header}>
      <IconButton
        icon="close"
        label={t('common.close')}
        onPress={() => navigation.dispatch(StackActions.pop())}
      />
      <View style={[styles.flexible, styles.texts]}>
        <Text role="heading" variant="section" numberOfLines={1}>
          {title}
        </Text>
        {webUrl && <HostLabel url={webUrl} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.tiny,
  },
  texts: { paddingLeft: SPACING.tiny },
  host: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
  flexible: { flex: 1 },
});
