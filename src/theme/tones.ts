import type { ColorRole } from './colors';

/** Red, amber and blue mean urgency or change. */
export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'surfaceInset' },
  primary: { foreground: 'primary', background: 'primaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  info: { foreground: 'info', background: 'infoContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  danger: { foreground: 'danger', background: 'dangerContainer' },
  onGradient: { foreground: 'onGradient', background: 'gradientOverlay' },
} satisfies Record<string, { foreground: ColorRole; background: ColorRole }>;

export type Tone = keyof typeof TONES;
