import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '../calendar/eventText';
import { RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import type { Course } from './courses';

function ShortNameTile({ course }: { course: Course }): ReactNode {
  const { container, text: color } = useTheme().courseColors[course.color];
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: container }]}>
      <Text
        variant="pill"
        align="center"
        numberOfLines={2}
        allowFontScaling={false}
        style={{ color }}
      >
        {course.shortName}
      </Text>
    </View>
  );
}

export function CourseRow({
  course,
  openItemCount,
}: {
  course: Course;
  openItemCount: number;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<ShortNameTile course={course} />}
      title={course.title}
      subtitle={joinDetails([
        course.hidden && t('courses.hiddenLabel'),
        course.code,
        openItemCount > 0 && t('courses.openCount', { itemCount: openItemCount }),
      ])}
      onPress={() => navigation.navigate('CourseDetail', { courseId: course.id })}
    />
  );
}

const styles = StyleSheet.create({
  tile: { width: 44, height: 44, justifyContent: 'center', borderRadius: RADIUS.tile },
});
