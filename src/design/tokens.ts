import brand from './brand.json';

export const LIGHT_COLORS = {
  background: '#F5F9F9',
  surface: '#FFFFFF',
  surfaceEmphasis: brand.emphasis,
  onEmphasis: brand.foreground,
  onEmphasisSecondary: '#C2D6DB',
  emphasisTint: 'rgba(255, 255, 255, 0.18)',
  emphasisProgress: '#62D6A8',
  primary: brand.primary,
  primaryContainer: '#E6F0F2',
  onPrimary: '#FFFFFF',
  text: '#102A33',
  textSecondary: '#516873',
  border: '#DCE6E9',
  inputBorder: '#7A909A',
  success: '#00704F',
  successContainer: '#DDF5E8',
  warning: '#8A5200',
  warningContainer: '#FFF1D6',
  danger: '#C22A2A',
  dangerContainer: '#FFECEC',
  accuracyFill: 'rgba(194, 42, 42, 0.14)',
  scrim: 'rgba(0, 0, 0, 0.5)',
  viewerBackground: '#000000',
  transparent: 'transparent',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#0B171B',
  surface: '#14262C',
  primary: '#6CCBDA',
  primaryContainer: '#1A3941',
  onPrimary: '#06252C',
  text: '#E9F3F5',
  textSecondary: '#A2B7BE',
  border: '#263D45',
  inputBorder: '#66808A',
  success: '#62D6A8',
  successContainer: '#123A2D',
  warning: '#F3BF63',
  warningContainer: '#3B2D12',
  danger: '#FF9189',
  dangerContainer: '#431D1D',
};

/** Each tone has a text colour of its own name and a matching container colour. */
export type Tone = 'primary' | 'success' | 'warning' | 'danger';

export const SPECIES_COLORS = {
  dog: '#FFE9B8',
  cat: '#E2DEFF',
  bird: '#D9F5E7',
  rabbit: '#FFDCEC',
  other: '#DBEAFE',
};

export const TAG_COLORS = {
  teal: brand.primary,
  charcoal: '#102A33',
  amber: '#8A5200',
  violet: '#5B3FB5',
  rose: '#A82463',
};

/** Tags and posters look the same in both themes. */
export const PRINT_COLORS = { paper: '#FFFFFF', ink: '#000000' };

export const SPACING = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 36, xxxl: 48 };
export type SpacingName = keyof typeof SPACING;

export const RADII = { tile: 10, input: 12, button: 14, card: 16, full: 999 };

export const SIZES = { touchTarget: 44, input: 50, button: 52 };

export const CARD_SHADOW = '0 2px 6px rgba(0, 0, 0, 0.08)';

export const TOP_EDGE_SHADOW = '0 -1px 6px rgba(0, 0, 0, 0.08)';
export const BOTTOM_EDGE_SHADOW = '0 4px 5px -2px rgba(0, 0, 0, 0.08)';

export const FONTS = {
  heading: 'Montserrat_700Bold',
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
};

export const TYPOGRAPHY = {
  title: { fontFamily: FONTS.heading, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: FONTS.heading, fontSize: 20, lineHeight: 26 },
  subheading: { fontFamily: FONTS.heading, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  button: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 21 },
  badge: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 14 },
};
