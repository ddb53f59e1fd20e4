export const colors = {
  primary: '#00C7BE',
  onPrimary: '#063B37',
  primaryText: '#0F736C',
  primaryDark: '#0A4D47',
  primaryTint: '#E6F2F1',
  primaryLight: '#B2FEFA',
  background: '#F4F6F7',
  surface: '#FFFFFF',
  divider: '#EDF0F2',
  border: '#DDE2E6',
  skeleton: '#E4E8EB',
  text: '#1F2A37',
  textSecondary: '#5F6B76',
  iconMuted: '#8A949E',
  danger: '#C62828',
  dangerTint: '#FDECEC',
  info: '#1565D8',
  infoTint: '#E8F0FD',
  warning: '#8A5300',
  warningTint: '#FFF3DC',
  like: '#FF4D67',
  transparent: 'transparent',
  // Over teal, gradients and photos.
  onDark: '#FFFFFF',
  onDarkSecondary: 'rgba(255, 255, 255, 0.8)',
  translucentLight: 'rgba(255, 255, 255, 0.4)',
  translucentFaint: 'rgba(255, 255, 255, 0.2)',
  translucentDark: 'rgba(10, 16, 20, 0.45)',
  scrim: 'rgba(10, 16, 20, 0.7)',
  darkSurface: '#0B1114',
};

export const gradients = {
  welcome: [colors.primary, colors.primaryLight],
  passport: [colors.primaryDark, '#187E77'],
  clearSky: ['#1560D6', '#58B9F2'],
  rainySky: ['#33475F', '#7893AF'],
  temperature: ['#FFD166', '#FF8A4C'],
  peach: ['#FFE9D2', '#FFCDB2'],
  sky: ['#DDF3FF', '#B4DFFB'],
  lavender: ['#ECE7FF', '#D2C7F8'],
  mint: ['#DFF6E1', '#B5E5C0'],
  sand: ['#F2ECE1', '#DCC9AE'],
  topScrim: ['rgba(10, 16, 20, 0.6)', 'rgba(10, 16, 20, 0)'],
  bottomScrim: ['rgba(10, 16, 20, 0)', 'rgba(10, 16, 20, 0.85)'],
};

/** Color names for tags and notices. Each pair has a contrast of 4.5 or more. */
export const tones = {
  primary: { foreground: 'primaryText', background: 'primaryTint' },
  strong: { foreground: 'onDark', background: 'primaryDark' },
  neutral: { foreground: 'textSecondary', background: 'divider' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  info: { foreground: 'info', background: 'infoTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
};

export const avatarPalettes = [
  { color: '#4A35A8', backgroundColor: '#ECE7FF' },
  { color: '#7A4300', backgroundColor: '#FFE2B8' },
  { color: '#0A4D47', backgroundColor: '#CDF1EC' },
  { color: '#0F4FA8', backgroundColor: '#DCEBFF' },
  { color: '#A0224B', backgroundColor: '#FFE0E9' },
  { color: '#2C6119', backgroundColor: '#DFF3D2' },
];

export const spacing = {
  none: 0,
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  card: 14,
  lg: 16,
  sheet: 20,
  xl: 24,
  xxl: 32,
};
export const radii = { tag: 6, thumbnail: 10, card: 12, bubble: 18, sheet: 20, pill: 999 };
export const sizes = { touchTarget: 44, button: 52, chip: 36, header: 52, tabBar: 52 };

export const shadows = {
  card: { boxShadow: '0 2px 6px rgba(0, 0, 0, 0.06)' },
  floating: { boxShadow: '0 4px 14px rgba(0, 0, 0, 0.18)' },
};

export const fontFamilies = {
  default: {
    regular: 'Pretendard-Regular',
    semibold: 'Pretendard-SemiBold',
    bold: 'Pretendard-Bold',
  },
  th: { regular: 'NotoSansThai-Regular', semibold: 'NotoSansThai-Bold', bold: 'NotoSansThai-Bold' },
  lo: { regular: 'NotoSansLao-Regular', semibold: 'NotoSansLao-Bold', bold: 'NotoSansLao-Bold' },
};

export const textVariants = {
  hero: { fontSize: 48, lineHeight: 56, weight: 'bold' },
  display: { fontSize: 32, lineHeight: 40, weight: 'bold' },
  headline: { fontSize: 26, lineHeight: 34, weight: 'bold' },
  title: { fontSize: 22, lineHeight: 30, weight: 'bold' },
  heading: { fontSize: 18, lineHeight: 24, weight: 'bold' },
  subheading: { fontSize: 16, lineHeight: 22, weight: 'bold' },
  bodyLarge: { fontSize: 16, lineHeight: 23, weight: 'regular' },
  body: { fontSize: 15, lineHeight: 21, weight: 'regular' },
  bodyStrong: { fontSize: 15, lineHeight: 21, weight: 'semibold' },
  caption: { fontSize: 13, lineHeight: 18, weight: 'regular' },
  captionStrong: { fontSize: 13, lineHeight: 18, weight: 'semibold' },
  label: { fontSize: 11, lineHeight: 15, weight: 'semibold' },
};

/** Thai and Lao stack marks above and below a letter. */
export const TALL_SCRIPT_LINE_HEIGHT_RATIO = 1.55;
export const MAX_FONT_SCALE = 1.6;
