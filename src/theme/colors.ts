import type { CourseColor } from '@belfry/core/model/course';

/** The same in both themes. */
const FIXED_COLORS = {
  brass: '#F6C453',
  onGradient: '#FFFFFF',
  onGradientSecondary: '#E3F3F5',
  gradientOverlay: 'rgba(255, 255, 255, 0.12)',
  gradientOutline: 'rgba(255, 255, 255, 0.32)',
  onWhite: '#0F2A30',
  backdrop: 'rgba(0, 0, 0, 0.45)',
  mediaBackground: '#000000',
};

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#F3F7F8',
  surface: '#FFFFFF',
  surfaceInset: '#E8F0F2',
  border: '#DDE7EA',
  text: '#0F2A30',
  textSecondary: '#4F676D',
  primary: '#0A6A78',
  onPrimary: '#FFFFFF',
  primaryContainer: '#D8EEF1',
  gradientStart: '#0B7584',
  gradientEnd: '#063C48',
  danger: '#B3261E',
  dangerContainer: '#FDECEA',
  warning: '#8A5200',
  warningContainer: '#FDF1DC',
  info: '#1C5BAA',
  infoContainer: '#E6F0FB',
  success: '#13693A',
  successContainer: '#E3F4E9',
};

export type ColorRole = keyof typeof LIGHT_COLORS;

export const DARK_COLORS: Record<ColorRole, string> = {
  ...FIXED_COLORS,
  background: '#0B1518',
  surface: '#152327',
  surfaceInset: '#1E3035',
  border: '#25383D',
  text: '#E7F1F3',
  textSecondary: '#9BB1B6',
  primary: '#5CCBDA',
  onPrimary: '#04262C',
  primaryContainer: '#143A41',
  gradientStart: '#0D505B',
  gradientEnd: '#0A2830',
  danger: '#FF9A90',
  dangerContainer: '#3B2221',
  warning: '#FFC06B',
  warningContainer: '#382B15',
  info: '#8DBDFF',
  infoContainer: '#192C44',
  success: '#78D9A0',
  successContainer: '#153325',
};

export interface CoursePalette {
  accent: string;
  container: string;
  text: string;
}

export const LIGHT_COURSE_COLORS: Record<CourseColor, CoursePalette> = {
  blue: { accent: '#3B7BE8', container: '#E1ECFD', text: '#1A4796' },
  violet: { accent: '#8460E8', container: '#EBE5FD', text: '#4E30A3' },
  orange: { accent: '#DB6F1B', container: '#FDEAD8', text: '#833C05' },
  green: { accent: '#1F9D63', container: '#DAF3E6', text: '#0C5C38' },
  pink: { accent: '#D6509B', container: '#FBE3F0', text: '#8C215C' },
  cyan: { accent: '#1596B8', container: '#D9F1F8', text: '#09566C' },
  olive: { accent: '#859615', container: '#EEF3D2', text: '#4B5606' },
  slate: { accent: '#6B7C99', container: '#E6EAF2', text: '#39465E' },
};

export const DARK_COURSE_COLORS: Record<CourseColor, CoursePalette> = {
  blue: { accent: '#3B7BE8', container: '#1A2F50', text: '#AECBFF' },
  violet: { accent: '#8460E8', container: '#2D2550', text: '#CDBDFF' },
  orange: { accent: '#DB6F1B', container: '#422A15', text: '#FFC596' },
  green: { accent: '#1F9D63', container: '#14382A', text: '#97E3BC' },
  pink: { accent: '#D6509B', container: '#432136', text: '#FBB4D9' },
  cyan: { accent: '#1596B8', container: '#123642', text: '#97DDF0' },
  olive: { accent: '#859615', container: '#2F3515', text: '#D3E088' },
  slate: { accent: '#6B7C99', container: '#283040', text: '#C0CBE0' },
};
