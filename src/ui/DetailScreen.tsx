import type { CourseColor } from '@belfry/core/model/course';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { IconButton, type IconButtonProps } from './IconButton';
import { ScrollScreen } from './Screen';
import { StackHeader } from './StackHeader';
import { Text } from './Text';
import { useCoveredTitle } from './useCoveredTitle';

interface DetailScreenProps {
  color: CourseColor;
  badge: { icon: IconName; label: string };
  title: string;
  subtitle?: string;
  actions: Pick<IconButtonProps, 'icon' | 'label' | 'onPress'>[];
  footer?: ReactNode;
  children: ReactNode;
}

/** A scrolling screen whose header has a course's colour. */
export function DetailScreen(props: DetailScreenProps): ReactNode {
  const { badge, title, subtitle, actions, footer, children } = props;
  const styles = useStyles();
  const { container, text: color } = useTheme().courseColors[props.color];
  const { headerTitle, onScroll } = useCoveredTitle(title);
  const header = (
    <StackHeader title={headerTitle} tint={color}>
      {actions.map((action) => (
        <IconButton key={action.label} {...action} tint={color} />
      ))}
    </StackHeader>
  );
  const hero = (
    <View style={[styles.hero, { backgroundColor: container }]}>
      <View style={styles.badge}>
        <Icon name={badge.icon} size={14} tint={color} />
        <Text variant="pill" style={{ color }}>
          {badge.label}
        </Text>
      </View>
      <Text role="heading" variant="screenTitle" selectable style={{ color }}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="rowRegular" style={{ color }}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
  return (
    <ScrollScreen
      header={header}
      headerColor={container}
      hero={hero}
      footer={footer}
      onScroll={onScroll}
    >
      {children}
    </ScrollScreen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  hero: {
    alignItems: 'flex-start',
    paddingHorizontal: SPACING.screen,
    paddingBottom: 20,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
  },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    marginBottom: SPACING.small,
    paddingHorizontal: 10,
    paddingVertical: SPACING.tiny,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));
