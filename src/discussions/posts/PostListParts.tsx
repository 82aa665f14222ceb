import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { Chip } from '../../ui/Chip';
import { POST_ORDERS } from './postOrder';
import type { PostList } from './usePostList';

interface PostListHeaderProps {
  list: PostList;
  /** Shown beside the order chips. */
  title: ReactNode;
  children: ReactNode;
}

export function PostListHeader({ list, title, children }: PostListHeaderProps): ReactNode {
  const { t } = useTranslation();
  const isEmpty = list.isLoaded && list.posts.length === 0;
  return (
    <View style={styles.header}>
      {children}
      {!isEmpty && (
        <View style={styles.orderRow}>
          <View style={styles.title}>{title}</View>
          {POST_ORDERS.map((order) => (
            <Chip
              key={order}
              label={t(`discussions.order.${order}`)}
              isSelected={order === list.order}
              onPress={() => list.setOrder(order)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

export function PostListFooter({ list }: { list: PostList }): ReactNode {
  const { colors } = useTheme();
  return (
    list.isLoadingNextPage && <ActivityIndicator color={colors.primary} style={styles.footer} />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.gap, paddingTop: SPACING.tiny, paddingBottom: SPACING.gap },
  orderRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1, paddingLeft: 2 },
  footer: { padding: SPACING.screen },
});
