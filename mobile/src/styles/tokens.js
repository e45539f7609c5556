export const colors = {
  brand: '#F36031',
  primary: '#C93F0E',
  primaryTint: '#FFF3EC',
  primarySoft: '#FDE1D6',
  authHeaderBackground: '#FFE3B8',
  accent: '#FBB040',
  text: '#111827',
  secondaryText: '#6B7280',
  border: '#E5E7EB',
  icon: '#9CA3AF',
  background: '#F8F8F8',
  surface: '#FFFFFF',
  neutralFill: '#F3F4F6',
  inverseText: '#FFFFFF',
  inverseSecondaryText: '#D1D5DB',
  darkSurface: '#111827',
  darkRaisedSurface: '#2D3340',
  offlineBanner: '#374151',
  scrim: 'rgba(17, 24, 39, 0.55)',
  transparent: 'transparent',
};

/** Pairs of text on fill, each with a contrast of at least 4.5. */
export const tones = {
  primary: { text: colors.primary, fill: colors.primaryTint },
  success: { text: '#15803D', fill: '#DCFCE7' },
  warning: { text: '#92400E', fill: '#FEF3C7' },
  info: { text: '#1D4ED8', fill: '#DBEAFE' },
  danger: { text: '#B91C1C', fill: '#FEE2E2' },
  neutral: { text: '#4B5563', fill: colors.neutralFill },
};

export const artworkColors = {
  orange: colors.brand,
  darkOrange: colors.primary,
  mediumOrange: '#E98A62',
  lightOrange: '#F9A47C',
  paleOrange: colors.primarySoft,
  backdrop: colors.primaryTint,
  amber: colors.accent,
  lightAmber: '#FFC98B',
  cream: colors.authHeaderBackground,
  brown: '#7C3A21',
  darkGreen: '#3F7D5C',
  green: '#5E9C76',
  lightGreen: '#7FB592',
  blue: '#5B9BD5',
  lightBlue: '#DBEAFE',
  navy: colors.text,
  white: colors.surface,
};

// Android ignores fontWeight for bundled fonts, so each weight is its own family.
export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
  control: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  code: { fontFamily: fonts.bold, fontSize: 40, lineHeight: 48, letterSpacing: 3 },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radii = { control: 12, card: 16, sheet: 24, pill: 999 };
export const sizes = { button: 52, field: 50, iconCircle: 42, touchTarget: 44 };

export const shadows = {
  card: { boxShadow: '0 2px 8px rgba(17, 24, 39, 0.07)' },
  floating: { boxShadow: '0 6px 16px rgba(201, 63, 14, 0.35)' },
  overlay: { boxShadow: '0 8px 24px rgba(17, 24, 39, 0.25)' },
};
