import type { CoursePalette } from '../theme/colors';
import { useTheme } from '../theme/theme';
import type { CalendarEvent } from './events';

/** The course's colours. An exam is filled solid, and a cancelled event has no fill. */
export function useEventPalette(event: CalendarEvent): CoursePalette {
  const { colors, courseColors } = useTheme();
  const palette = courseColors[event.color];
  if (event.cancelled) return { ...palette, container: 'transparent', text: colors.textSecondary };
  if (event.kind !== 'exam') return palette;
  return { ...palette, container: palette.text, text: colors.surface };
}
