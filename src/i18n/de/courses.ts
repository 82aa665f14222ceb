import type { courses as english } from '../en/courses';

export const courses: typeof english = {};
