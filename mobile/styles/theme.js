export const colors = {
  page: '#F8FAFF',
  card: '#FFFFFF',
  hairline: '#E4E8EE',
  border: '#D1D9E6',
  text: '#0F172A',
  secondary: '#475569',
  muted: '#5F6F86',
  primary: '#1A56DB',
  primarySoft: '#C4D7FF',
  primaryTint: 'rgba(26, 86, 219, 0.14)',
  navy: '#1E3A6E',
  navyDeep: '#0E1D3B',
  onDark: '#FFFFFF',
  onDarkMuted: '#C5D0E6',
  onDarkFaint: 'rgba(255, 255, 255, 0.12)',
  gold: '#E8B75E',
  star: '#D49B3F',
  backdrop: 'rgba(14, 29, 59, 0.55)',
};

export const tones = {
  primary: { text: colors.primary, background: '#EBF2FF' },
  scheduled: { text: '#6D28D9', background: '#EDE9FE' },
  warning: { text: '#8A5A0B', background: '#FCF3E1' },
  success: { text: '#0F766E', background: '#E0F5F2' },
  danger: { text: '#B91C1C', background: '#FEE2E2' },
  neutral: { text: colors.secondary, background: '#EEF1F6' },
  onDark: { text: colors.gold, background: colors.onDarkFaint },
};

export const statusTones = {
  open: 'primary',
  scheduled: 'scheduled',
  in_progress: 'warning',
  completed: 'success',
  cancelled: 'danger',
  expired: 'neutral',
};

export const gradients = {
  hero: { colors: [colors.navyDeep, colors.navy], start: { x: 0, y: 0 }, end: { x: 1, y: 1 } },
  button: { colors: [colors.primary, colors.navy], start: { x: 0, y: 0.5 }, end: { x: 1, y: 0.5 } },
};

export const fonts = {
  medium: 'Figtree_500Medium',
  bold: 'Figtree_700Bold',
  extraBold: 'Figtree_800ExtraBold',
};

export const typography = {
  display: {
    fontFamily: fonts.extraBold,
    fontSize: 38,
    lineHeight: 44,
    letterSpacing: -0.8,
    color: colors.text,
  },
  title: {
    fontFamily: fonts.extraBold,
    fontSize: 26,
    lineHeight: 32,
    letterSpacing: -0.4,
    color: colors.text,
  },
  figure: { fontFamily: fonts.extraBold, fontSize: 20, lineHeight: 26, color: colors.text },
  heading: { fontFamily: fonts.extraBold, fontSize: 17, lineHeight: 22, color: colors.text },
  strong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21, color: colors.text },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21, color: colors.text },
  label: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18, color: colors.text },
  secondary: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18, color: colors.secondary },
  tag: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16, color: colors.secondary },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16, color: colors.muted },
  eyebrow: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
    color: colors.muted,
  },
};

export const radii = { field: 12, button: 14, card: 18, hero: 22, round: 999 };

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const shadows = {
  card: '0 4px 14px rgba(14, 29, 59, 0.05)',
  raised: '0 8px 24px rgba(14, 29, 59, 0.22)',
};

export const TOUCH_TARGET = 44;
