import { colors } from './colors';

const ACCENT_GLOW =
  'radial-gradient(circle 210px at 100% 0%, rgba(245, 166, 35, 0.32), rgba(245, 166, 35, 0))';
const PRIMARY_GRADIENT = `linear-gradient(150deg, ${colors.primary}, ${colors.primaryLight} 55%, ${colors.primaryDark})`;

export const gradients = {
  hero: { backgroundColor: colors.primary, backgroundImage: `${ACCENT_GLOW}, ${PRIMARY_GRADIENT}` },
  primary: { backgroundColor: colors.primary, backgroundImage: PRIMARY_GRADIENT },
  accent: {
    backgroundColor: colors.accentOnDark,
    backgroundImage: 'linear-gradient(120deg, #ffe0a3, #f6b94f)',
  },
} as const;

export const shadows = {
  card: { boxShadow: '0 1px 2px rgba(8, 41, 31, 0.05)' },
  raised: { boxShadow: '0 8px 22px rgba(8, 41, 31, 0.14)' },
  accent: { boxShadow: '0 4px 12px rgba(245, 166, 35, 0.3)' },
} as const;
