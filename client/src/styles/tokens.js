export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radii = { sm: 10, md: 14, lg: 20, xl: 28, pill: 999 };

export const sizes = {
  touchTarget: 44,
  control: 50,
  tabBar: 70,
  narrowWindowWidth: 380,
  shortWindowHeight: 640,
  maxContentWidth: 640,
};

export const durationsMs = { fast: 160, normal: 240 };

export const fontFamilies = {
  regular: 'Assistant_400Regular',
  semiBold: 'Assistant_600SemiBold',
  bold: 'Assistant_700Bold',
};

export const typography = {
  page: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34 },
  section: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 26 },
  card: { fontFamily: fontFamilies.bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 20 },
  meta: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
};

/** Pairs of colour token names for tinted elements: badges, banners and icon circles. */
export const tones = {
  neutral: { background: 'surfaceMuted', foreground: 'primary' },
  accent: { background: 'accentTint', foreground: 'accentText' },
  teal: { background: 'tealTint', foreground: 'teal' },
  success: { background: 'successTint', foreground: 'success' },
  danger: { background: 'dangerTint', foreground: 'danger' },
};
