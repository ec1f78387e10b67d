export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24} as const;

export const radii = {tile: 14, panel: 20, header: 24, card: 26, sheet: 30, pill: 999} as const;

export const sizes = {
  icon: 24,
  smallIcon: 20,
  touchTarget: 44,
  mainAction: 52,
  header: 58,
} as const;

export const shadows = {
  card: '0 2px 10px rgba(18, 26, 38, 0.07)',
  bar: '0 -4px 16px rgba(18, 26, 38, 0.1)',
  control: '0 1px 4px rgba(18, 26, 38, 0.22)',
  floating: '0 6px 18px rgba(18, 26, 38, 0.28)',
} as const;
