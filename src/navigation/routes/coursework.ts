import type { ScreenDefinitions } from '../types';

export type CourseworkParams = {
  CourseworkDetail: { courseworkId: string };
  CourseworkForm: { courseworkId?: string; courseId?: string } | undefined;
  Courses: undefined;
  CourseDetail: { courseId: string };
};

export const courseworkScreens: Partial<ScreenDefinitions<CourseworkParams>> = {};
