export const colors = {
  primary: '#0c3b2e',
  primaryLight: '#17573f',
  primaryDark: '#08291f',
  primaryTint: '#e3eee8',

  accent: '#f5a623',
  accentOnDark: '#ffc861',
  accentTint: '#fff0c7',
  accentWash: '#fff7e0',
  accentText: '#7a4f00',
  accentBorder: '#b97a0a',

  page: '#f4f7f5',
  card: '#ffffff',
  border: '#e6ece8',
  inputBorder: '#82918a',

  text: '#10241d',
  textSecondary: '#475569',
  textMuted: '#64748b',
  textOnDark: '#ffffff',
  textSecondaryOnDark: '#d3e3db',

  success: '#15803d',
  successText: '#166534',
  successTint: '#dcfce7',

  danger: '#b91c1c',
  dangerText: '#991b1b',
  dangerTint: '#ffe4e6',

  neutral: '#94a3b8',
  neutralTint: '#ebeff4',

  surfaceOnDark: 'rgba(255, 255, 255, 0.14)',
  scrim: 'rgba(8, 41, 31, 0.6)',
  photoLabel: 'rgba(8, 41, 31, 0.86)',
  photoBackdrop: '#04130e',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

/** Background and foreground pairs, each with a contrast ratio of 4.5 or more. */
export const tones = {
  primary: { background: 'primaryTint', foreground: 'primary' },
  accent: { background: 'accentTint', foreground: 'accentText' },
  success: { background: 'successTint', foreground: 'successText' },
  danger: { background: 'dangerTint', foreground: 'dangerText' },
  neutral: { background: 'neutralTint', foreground: 'textSecondary' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof tones;
