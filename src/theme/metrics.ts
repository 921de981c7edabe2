export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, card: 14, lg: 16, xl: 24 } as const;
export type SpacingName = keyof typeof spacing;

export const radii = { tile: 10, control: 13, card: 15, raised: 18, sheet: 28, pill: 999 } as const;

export const sizes = { touchTarget: 48, button: 52, largeButton: 56, listItem: 62 } as const;

export const motion = { pressScale: 0.97, dialogMs: 180, sheetMs: 300, progressMs: 400 } as const;
