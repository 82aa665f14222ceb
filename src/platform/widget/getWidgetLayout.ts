import { SPACING } from '../../theme/metrics';
import { TYPOGRAPHY, type TextVariant } from '../../theme/typography';

const MIN_REGULAR_WIDTH_DP = 300;
const MIN_REGULAR_HEIGHT_DP = 160;
/** What a date and the count of further events need at the default text size. */
const MIN_CONTENT_WIDTH_DP = 130;

/** Sizes are in dp. */
export interface WidgetLayout {
  /** Shows the start time inside the card. */
  isCompact: boolean;
  titleVariant: TextVariant;
  detailsVariant: TextVariant;
  gap: number;
  paddingHorizontal: number;
  paddingVertical: number;
  /** The system's font scale, reduced until the header and two events fit. */
  fontScale: number;
}

export function getWidgetLayout(
  { width, height }: { width: number; height: number },
  systemFontScale: number,
): WidgetLayout {
  const isShort = height < MIN_REGULAR_HEIGHT_DP;
  const isCompact = isShort || width < MIN_REGULAR_WIDTH_DP;
  const titleVariant = isCompact ? 'label' : 'row';
  const detailsVariant = isCompact ? 'caption' : 'secondary';
  const gap = isShort ? SPACING.tiny : SPACING.small;
  const paddingHorizontal = isCompact ? 10 : SPACING.card;
  const paddingVertical = isShort ? SPACING.small : SPACING.card;

  const eventHeight = TYPOGRAPHY[titleVariant].lineHeight + TYPOGRAPHY[detailsVariant].lineHeight;
  const textHeight = TYPOGRAPHY.label.lineHeight + 2 * eventHeight;
  const fontScale = Math.min(
    systemFontScale,
    (height - 2 * (paddingVertical + gap)) / textHeight,
    (width - 2 * paddingHorizontal) / MIN_CONTENT_WIDTH_DP,
  );
  return {
    isCompact,
    titleVariant,
    detailsVariant,
    gap,
    paddingHorizontal,
    paddingVertical,
    fontScale,
  };
}
