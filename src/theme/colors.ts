export const colors = {
  text: '#121A26',
  textSecondary: '#566376',
  header: '#121A26',
  background: '#EEF2F7',
  surface: '#FFFFFF',
  surfaceMuted: '#F6F8FC',
  border: '#DCE3EC',
  borderStrong: '#8794A7',
  primary: '#0B5CD6',
  primaryTint: '#E7F0FD',
  accent: '#FFC531',
  success: '#0E7A55',
  successTint: '#E0F4EC',
  warning: '#8A5E00',
  warningTint: '#FFF3D1',
  danger: '#C62833',
  dangerTint: '#FDE9E7',
  gradientStart: '#123E9C',
  gradientLight: '#3AA9F0',
  photoBackground: '#0A0F17',
  mask: 'rgba(18, 26, 38, 0.6)',

  // For use on the header and the dark part of the gradient.
  textOnDark: '#FFFFFF',
  textSecondaryOnDark: '#B4C0D2',
  successOnDark: '#3DDC97',
  fillOnDark: 'rgba(255, 255, 255, 0.14)',
  trackOnDark: 'rgba(6, 18, 48, 0.32)',
} as const;

/** Foreground and background pairs with a contrast of at least 4.5:1. */
export const tones = {
  primary: {foreground: colors.primary, background: colors.primaryTint},
  success: {foreground: colors.success, background: colors.successTint},
  warning: {foreground: colors.warning, background: colors.warningTint},
  danger: {foreground: colors.danger, background: colors.dangerTint},
  neutral: {foreground: colors.textSecondary, background: colors.background},
} as const;

export type Tone = keyof typeof tones;
