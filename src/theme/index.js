import { brandColors } from '../../functions/domain/brand.js';

export const colors = {
  ...brandColors,
  inputBorder: '#7F8DA6',
  skeleton: '#E4EAF4',
  primaryTint: '#DBEAFE',
  danger: '#C4281C',
  dangerTint: '#FEF2F2',
  callBackground: '#020817',
  successOnDark: '#86EFAC',
  warningOnDark: '#FDBA74',
  controlOnDark: 'rgba(255, 255, 255, 0.16)',
  overlay: 'rgba(7, 26, 61, 0.82)',
  scrim: 'rgba(2, 8, 23, 0.55)',
  transparent: 'transparent',
};

export const tones = {
  green: { text: '#166534', fill: '#DCFCE7' },
  amber: { text: colors.onWarningTint, fill: colors.warningTint },
  red: { text: '#991B1B', fill: '#FEE2E2' },
  blue: { text: '#1E40AF', fill: '#DBEAFE' },
  // This fill alone barely shows on the page.
  grey: { text: '#475569', fill: '#F1F5F9', border: colors.cardBorder },
  overlay: { text: colors.onDark, fill: colors.overlay },
};

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const textStyles = {
  h1: { fontSize: 30, lineHeight: 38, fontFamily: fonts.semibold, letterSpacing: -0.6 },
  h2: { fontSize: 26, lineHeight: 33, fontFamily: fonts.semibold, letterSpacing: -0.3 },
  h3: { fontSize: 22, lineHeight: 29, fontFamily: fonts.semibold, letterSpacing: -0.3 },
  h4: { fontSize: 19, lineHeight: 26, fontFamily: fonts.semibold },
  title: { fontSize: 17, lineHeight: 26, fontFamily: fonts.semibold },
  body: { fontSize: 16, lineHeight: 23, fontFamily: fonts.regular },
  bodySmall: { fontSize: 15, lineHeight: 22, fontFamily: fonts.regular },
  label: { fontSize: 14, lineHeight: 20, fontFamily: fonts.regular },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: fonts.regular },
  overline: {
    fontSize: 13,
    lineHeight: 18,
    fontFamily: fonts.semibold,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
};

export const MAX_FONT_SCALE = 1.3;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 };

export const radii = { small: 9, control: 14, card: 20, sheet: 24, pill: 999 };

export const sizes = { touchTarget: 44, control: 52 };

export const shadows = { raised: { boxShadow: '0 8px 18px rgba(7, 26, 61, 0.1)' } };

export const opacities = { pressed: 0.7, disabled: 0.45 };
