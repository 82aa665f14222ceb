import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import type { Course } from '../courses/courses';
import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Chip } from '../ui/Chip';
import { SegmentedControl } from '../ui/SegmentedControl';
import { useReducedMotion } from '../ui/useReducedMotion';
import {
  COURSEWORK_STATUSES,
  type CourseworkStatus,
  type ItemsByStatus,
} from './listCourseworkEntries';

/** Leaves part of the previous chip visible, which shows that the row scrolls. */
const SELECTED_CHIP_OFFSET = 120;

interface StatusFilterProps {
  itemsByStatus: ItemsByStatus;
  value: CourseworkStatus;
  onChange: (status: CourseworkStatus) => void;
}

export function StatusFilter({ itemsByStatus, value, onChange }: StatusFilterProps): ReactNode {
  const { t } = useTranslation();
  const options = COURSEWORK_STATUSES.map((status) => ({
    value: status,
    label: `${t(`coursework.statuses.${status}`)} ${itemsByStatus[status].length}`,
  }));
  return (
    <View style={styles.segments}>
      <SegmentedControl options={options} value={value} onChange={onChange} />
    </View>
  );
}

interface CourseFilterProps {
  courses: Course[];
  /** A course id, or null for all courses. */
  value: string | null;
  onChange: (courseId: string | null) => void;
}

export function CourseFilter({ courses, value, onChange }: CourseFilterProps): ReactNode {
  const { t } = useTranslation();
  const { courseColors } = useTheme();
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const [chipOffsets, setChipOffsets] = useState<Record<string, number>>({});
  const selectedOffset = value === null ? 0 : (chipOffsets[value] ?? 0);
  const animated = !useReducedMotion();

  // The course page can select a chip that is off the screen.
  useEffect(() => {
    scrollView.current?.scrollTo({
      x: Math.max(0, selectedOffset - SELECTED_CHIP_OFFSET),
      animated,
    });
  }, [selectedOffset, animated]);

  function storeChipOffset(courseId: string, { nativeEvent }: LayoutChangeEvent): void {
    setChipOffsets((offsets) => ({ ...offsets, [courseId]: nativeEvent.layout.x }));
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      <Chip
        label={t('coursework.allCourses')}
        isSelected={value === null}
        onPress={() => onChange(null)}
      />
      {courses.map(({ id, title, color }) => (
        <View key={id} onLayout={(event) => storeChipOffset(id, event)}>
          <Chip
            label={title}
            dotColor={courseColors[color].accent}
            isSelected={value === id}
            onPress={() => onChange(id)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.small },
  chips: { gap: 6, paddingHorizontal: SPACING.screen, paddingVertical: SPACING.tiny },
});
