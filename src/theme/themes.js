const SERIF = 'Newsreader_600SemiBold';
const SERIF_ITALIC = 'Newsreader_500Medium_Italic';
const SANS = 'SchibstedGrotesk_400Regular';
const SANS_SEMIBOLD = 'SchibstedGrotesk_600SemiBold';

const sharedTokens = {
  fontFamilies: {
    serif: SERIF,
    serifItalic: SERIF_ITALIC,
    sans: SANS,
    sansSemibold: SANS_SEMIBOLD,
  },
  typography: {
    hero: { fontFamily: SERIF, fontSize: 42, lineHeight: 48, letterSpacing: -0.8 },
    compactHero: { fontFamily: SERIF, fontSize: 34, lineHeight: 40, letterSpacing: -0.6 },
    title: { fontFamily: SERIF, fontSize: 34, lineHeight: 40, letterSpacing: -0.6 },
    subtitle: { fontFamily: SERIF, fontSize: 28, lineHeight: 33, letterSpacing: -0.4 },
    heading: { fontFamily: SERIF, fontSize: 21, lineHeight: 26, letterSpacing: -0.2 },
    figure: { fontFamily: SERIF, fontSize: 18, lineHeight: 22 },
    input: { fontFamily: SANS, fontSize: 16 },
    body: { fontFamily: SANS, fontSize: 15, lineHeight: 21 },
    bodyStrong: { fontFamily: SANS_SEMIBOLD, fontSize: 15, lineHeight: 21 },
    caption: { fontFamily: SANS, fontSize: 13, lineHeight: 18 },
    captionStrong: { fontFamily: SANS_SEMIBOLD, fontSize: 13, lineHeight: 18 },
    small: { fontFamily: SANS, fontSize: 11, lineHeight: 15 },
    smallStrong: { fontFamily: SANS_SEMIBOLD, fontSize: 11, lineHeight: 15 },
  },
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 },
  radii: { mark: 4, checkbox: 7, tile: 12, button: 14, card: 16, sheet: 24, full: 999 },
  sizes: { touchTarget: 44, control: 52, maximumContentWidth: 600 },
  opacities: { pressed: 0.6, disabled: 0.45 },
  motionDurationMs: 200,
};

function freezeDeep(object) {
  Object.values(object)
    .filter((value) => typeof value === 'object')
    .forEach(freezeDeep);
  return Object.freeze(object);
}

export const lightTheme = freezeDeep({
  ...sharedTokens,
  isDark: false,
  colors: {
    background: '#f1e9da',
    surface: '#fffdf8',
    inset: '#e6dcc9',
    text: '#1f1812',
    secondaryText: '#5c4f41',
    link: '#1e4f78',
    accent: '#1f1812',
    onAccent: '#fffdf8',
    border: 'rgba(45, 31, 18, 0.11)',
    pressedOverlay: 'rgba(45, 31, 18, 0.08)',
    accentPressedOverlay: 'rgba(255, 253, 248, 0.2)',
    backdrop: 'rgba(20, 16, 13, 0.48)',
    warningText: '#7a4a00',
    warningBackground: '#f6e7c9',
    positiveText: '#156047',
    positiveBackground: '#dceee6',
    dangerText: '#7e2311',
    dangerBackground: '#f6dfd9',
    grades: { a: '#156047', b: '#3f7cac', c: '#b5861c', d: '#c8642e', f: '#7e2311' },
    series: ['#1f1812', '#7b4f9d', '#178089', '#c2577f'],
  },
});

export const darkTheme = freezeDeep({
  ...sharedTokens,
  isDark: true,
  colors: {
    background: '#14100d',
    surface: '#211b16',
    inset: '#2f271e',
    text: '#f6efe4',
    secondaryText: '#bcac97',
    link: '#8fc0ea',
    accent: '#f6efe4',
    onAccent: '#14100d',
    border: 'rgba(246, 239, 228, 0.11)',
    pressedOverlay: 'rgba(246, 239, 228, 0.08)',
    accentPressedOverlay: 'rgba(20, 16, 13, 0.16)',
    backdrop: 'rgba(0, 0, 0, 0.66)',
    warningText: '#f2c46d',
    warningBackground: '#332712',
    positiveText: '#64d1a8',
    positiveBackground: '#152d24',
    dangerText: '#f28e73',
    dangerBackground: '#361d17',
    grades: { a: '#64d1a8', b: '#7fb2e0', c: '#f2c46d', d: '#ee9a62', f: '#d9604c' },
    series: ['#f6efe4', '#c0a0e0', '#63c7cf', '#ee9bb8'],
  },
});
