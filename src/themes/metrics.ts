export const spacing = { xs: 4, sm: 8, md: 12, gutter: 16, lg: 24, xl: 32 } as const;

export const radii = { smallChip: 8, chip: 14, card: 20, sheet: 28, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  smallIcon: 16,
  icon: 20,
  largeIcon: 22,
  tabBar: 62,
  /** Content is centred at this width on tablets. */
  maxContentWidth: 720,
} as const;
