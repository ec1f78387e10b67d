import {colors} from '../../../theme/colors';

/** Each `contrastColor` has a contrast of at least 4.5:1 with its `color`. */
export const MARK_COLORS = [
  {name: 'Yellow', color: colors.accent, contrastColor: colors.text},
  {name: 'Red', color: '#D92B36', contrastColor: colors.textOnDark},
  {name: 'Green', color: '#22B573', contrastColor: colors.text},
  {name: 'Blue', color: colors.primary, contrastColor: colors.textOnDark},
  {name: 'White', color: colors.surface, contrastColor: colors.text},
  {name: 'Black', color: colors.text, contrastColor: colors.textOnDark},
] as const;

/** Returns the color for the outline of a stroke and the text of a label. */
export function getContrastColor(markColor: string): string {
  return MARK_COLORS.find(({color}) => color === markColor)?.contrastColor ?? colors.text;
}
