/** The colors of the mascot and illustrations, which are the same in every theme. */
export const BRAND_COLORS = {
  navy: '#14213D',
  orange: '#FF8A4C',
  sun: '#FFC8A3',
  white: '#FFFFFF',
  feather: '#B9C4DA',
  grass: '#4C9150',
  gold: '#E3A53B',
};

/** The colors of a drawn hole. */
export const COURSE_COLORS = {
  surround: '#27573A',
  rough: '#336B44',
  fairway: '#6DB262',
  stripe: '#76BA69',
  tee: '#86C776',
  green: '#A9E08F',
  bunker: '#F1E3B8',
  water: '#4C9BD0',
};

// A hero surface is dark in every theme, so the colors on it do not change.
const HERO_COLORS = {
  accent: '#FF8A4C',
  onAccent: '#14213D',
  onHero: '#FFFFFF',
  onHeroSecondary: '#B9C4DA',
  heroRaised: '#2D3C66',
  heroTrack: '#4A5A85',
};

const LIGHT_COLORS = {
  ...HERO_COLORS,
  background: '#F6F7F9',
  surface: '#FFFFFF',
  surfaceMuted: '#ECEFF4',
  border: '#DDE1EA',
  inputBorder: '#7C869C',
  text: '#14213D',
  textSecondary: '#566079',
  primary: '#BC420B',
  onPrimary: '#FFFFFF',
  primaryMuted: '#FDEDE3',
  hero: '#14213D',
  mapPanel: '#14213DEB',
  success: '#16794A',
  successMuted: '#E1F3E8',
  warning: '#96590A',
  warningMuted: '#FDF0D9',
  error: '#B3261E',
  errorMuted: '#FCE8E6',
  scrim: '#0C122099',
};

const DARK_COLORS = {
  ...HERO_COLORS,
  background: '#0C1220',
  surface: '#172036',
  surfaceMuted: '#222D47',
  border: '#2B3754',
  inputBorder: '#6F7D9E',
  text: '#F3F5FA',
  textSecondary: '#A9B3C9',
  primary: '#FF8A4C',
  onPrimary: '#14213D',
  primaryMuted: '#3A2A26',
  hero: '#1D2C50',
  mapPanel: '#1D2C50EB',
  success: '#5FD598',
  successMuted: '#16362D',
  warning: '#F2B955',
  warningMuted: '#3A301C',
  error: '#FF8F86',
  errorMuted: '#3E2229',
  scrim: '#000000B3',
};

const SUNLIGHT_COLORS = {
  ...LIGHT_COLORS,
  background: '#FFFFFF',
  surfaceMuted: '#EBEBEB',
  border: '#000000',
  inputBorder: '#000000',
  text: '#000000',
  textSecondary: '#262626',
  primary: '#9E3505',
  hero: '#000000',
  heroRaised: '#333333',
  heroTrack: '#666666',
  onHeroSecondary: '#F0F0F0',
  mapPanel: '#000000',
  success: '#0B5C35',
  warning: '#734205',
  error: '#961B14',
};

export const THEMES = {
  light: { colors: LIGHT_COLORS, borderWidth: 1, isDark: false },
  dark: { colors: DARK_COLORS, borderWidth: 1, isDark: true },
  sunlight: { colors: SUNLIGHT_COLORS, borderWidth: 2, isDark: false },
};

/** The color tokens of each tone of a badge or banner. */
export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  primary: { foreground: 'primary', background: 'primaryMuted' },
  success: { foreground: 'success', background: 'successMuted' },
  warning: { foreground: 'warning', background: 'warningMuted' },
  error: { foreground: 'error', background: 'errorMuted' },
  hero: { foreground: 'accent', background: 'heroRaised' },
};
