import { darkColors, getMemberColor, lightColors, MEMBER_COLORS } from './colors.js';
import { tones } from './tokens.js';

const MIN_TEXT_CONTRAST = 4.5;

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textPairs = [
  ...['text', 'textMuted', 'primary', 'accentText', 'teal', 'success', 'danger'].flatMap((text) =>
    ['background', 'surface', 'surfaceMuted'].map((background) => [text, background]),
  ),
  ...Object.values(tones).map(({ foreground, background }) => [foreground, background]),
  ['onAccent', 'accent'],
  ['onPrimary', 'primary'],
  ['onHeaderMuted', 'headerStart'],
  ['accent', 'notice'],
];

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('every text colour of the %s theme meets WCAG AA', (_name, colors) => {
  const failingPairs = textPairs.filter(
    ([text, background]) => getContrast(colors[text], colors[background]) < MIN_TEXT_CONTRAST,
  );
  expect(failingPairs).toEqual([]);
});

test('both themes define the same tokens', () => {
  expect(Object.keys(darkColors).sort()).toEqual(Object.keys(lightColors).sort());
});

test('the 20 member colours are distinct and meet WCAG AA under an initial', () => {
  expect(new Set(MEMBER_COLORS).size).toBe(20);
  expect(
    MEMBER_COLORS.filter((color) => getContrast(color, lightColors.onMember) < MIN_TEXT_CONTRAST),
  ).toEqual([]);
  expect(MEMBER_COLORS).toContain(getMemberColor('user-1'));
});
