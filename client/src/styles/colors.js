const fixedColors = {
  accent: '#FF9F1C',
  onAccent: '#172C43',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#D3DFEC',
  headerControl: 'rgba(255, 255, 255, 0.14)',
  logoFold: '#B4C8E0',
  onMember: '#FFFFFF',
  onImage: '#FFFFFF',
  imageScrim: 'rgba(13, 23, 36, 0.68)',
  switchThumb: '#FFFFFF',
  transparent: 'transparent',
};

export const lightColors = {
  ...fixedColors,
  background: '#FAF7F2',
  backgroundOuter: '#EFE9DF',
  surface: '#FFFFFF',
  surfaceMuted: '#EDF2F6',
  border: '#E4E4DF',
  borderStrong: '#84909F',
  text: '#172C43',
  textMuted: '#5A6779',
  primary: '#1E3A5F',
  onPrimary: '#FFFFFF',
  accentText: '#8F4E00',
  accentTint: '#FFF0DB',
  teal: '#067183',
  tealTint: '#E1F3F5',
  success: '#17703F',
  successTint: '#E3F4EA',
  danger: '#B42318',
  dangerTint: '#FDECEA',
  headerStart: '#31557E',
  headerEnd: '#28486D',
  notice: '#172C43',
  scrim: 'rgba(13, 23, 36, 0.5)',
  shadow: 'rgba(20, 38, 59, 0.14)',
};

export const darkColors = {
  ...fixedColors,
  background: '#0E1825',
  backgroundOuter: '#080F18',
  surface: '#182638',
  surfaceMuted: '#22344B',
  border: '#2A3C53',
  borderStrong: '#6C7F97',
  text: '#EEF2F7',
  textMuted: '#A4B2C4',
  primary: '#BBD4F2',
  onPrimary: '#12253C',
  accentText: '#FFBD63',
  accentTint: '#3B2D18',
  teal: '#62CCDC',
  tealTint: '#123842',
  success: '#74D6A0',
  successTint: '#153729',
  danger: '#FF9D94',
  dangerTint: '#43201F',
  headerStart: '#25436A',
  headerEnd: '#1B3250',
  notice: '#2F4868',
  scrim: 'rgba(0, 0, 0, 0.62)',
  shadow: 'rgba(0, 0, 0, 0.45)',
};

/** One colour per possible trip member. `onMember` has a contrast of 4.5 or more on each. */
export const MEMBER_COLORS = [
  '#2F6FBF',
  '#C2491D',
  '#17803F',
  '#8A4FC7',
  '#C23A72',
  '#087E91',
  '#96690A',
  '#5560D6',
  '#C73A3A',
  '#587A16',
  '#AE3FAE',
  '#0B7F6B',
  '#A45C2E',
  '#5B7089',
  '#9C5468',
  '#1377A8',
  '#76701F',
  '#73619E',
  '#47795C',
  '#82695A',
];

/** Returns the same colour for `userId` on every device and screen. */
export function getMemberColor(userId) {
  let hash = 0;
  for (const character of userId) hash = (hash * 31 + character.codePointAt(0)) % 1_000_003;
  return MEMBER_COLORS[hash % MEMBER_COLORS.length];
}
