export const SPACING = { tiny: 4, small: 8, gap: 12, card: 14, screen: 16, section: 24 };

export const RADIUS = { small: 8, tile: 12, input: 14, button: 16, card: 18, sheet: 28, pill: 999 };

export const TOUCH_TARGET_SIZE = 44;
export const DISABLED_OPACITY = 0.45;
export const FLOATING_SHADOW = '0 6px 16px rgba(4, 38, 44, 0.18)';
export const DURATION_MS = { short: 120, medium: 240 };
