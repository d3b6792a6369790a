export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADII = { badge: 8, field: 12, button: 14, card: 16, hero: 20, pill: 999 };

export const TOUCH_SIZE = 48;

export const MOTION_DURATION_MS = 200;

/** The PostScript names of the files in assets/fonts. Each weight is its own family. */
export const FONTS = {
  regular: 'Barlow-Regular',
  medium: 'Barlow-Medium',
  semibold: 'Barlow-SemiBold',
  condensed: 'BarlowCondensed-Bold',
};

export const TYPOGRAPHY = {
  title: { fontFamily: FONTS.condensed, fontSize: 34, lineHeight: 40 },
  heading: { fontFamily: FONTS.condensed, fontSize: 24, lineHeight: 29 },
  section: { fontFamily: FONTS.semibold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  supporting: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
};
