import { CourseDetailScreen } from '../../screens/CourseDetailScreen';
import { CourseFormScreen } from '../../screens/CourseFormScreen';
import { CoursesScreen } from '../../screens/CoursesScreen';
import { CourseworkDetailScreen } from '../../screens/CourseworkDetailScreen';
import { CourseworkFormScreen } from '../../screens/CourseworkFormScreen';
import type { ScreenDefinitions } from '../types';

export type CourseworkParams = {
  CourseworkDetail: { courseworkId: string };
  CourseworkForm: { courseworkId?: string; courseId?: string } | undefined;
  Courses: undefined;
  CourseDetail: { courseId: string };
  CourseForm: { courseId: string } | undefined;
};

export const courseworkScreens: ScreenDefinitions<CourseworkParams> = {
  CourseworkDetail: { component: CourseworkDetailScreen, path: 'coursework/:courseworkId' },
  CourseworkForm: { component: CourseworkFormScreen, isForm: true },
  Courses: { component: CoursesScreen },
  CourseDetail: { component: CourseDetailScreen },
  CourseForm: { component: CourseFormScreen, isForm: true },
};
