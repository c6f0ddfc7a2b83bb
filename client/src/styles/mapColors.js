export const lightMapColors = {
  water: '#CFE2EA',
  shallows: '#DAEAF0',
  land: '#F6F0E4',
  highlight: '#FFD49A',
  outline: '#C6BDAA',
  grid: 'rgba(30, 58, 95, 0.07)',
  route: '#1E3A5F',
  routeCasing: '#FFFFFF',
  label: '#48566A',
};

export const darkMapColors = {
  water: '#0F2034',
  shallows: '#13283F',
  land: '#26384E',
  highlight: '#7A5A2B',
  outline: '#465C77',
  grid: 'rgba(187, 212, 242, 0.06)',
  route: '#BBD4F2',
  routeCasing: '#12253C',
  label: '#B7C4D4',
};

const sharedCoverColors = {
  grid: 'rgba(255, 255, 255, 0.07)',
  route: '#FFFFFF',
  routeCasing: 'rgba(13, 23, 36, 0.6)',
};

/** Covers stand in for photos, so both themes share them. They vary with the climate zone. */
const COVER_PALETTES = [
  { maxLat: 23.5, water: '#0A5F6E', shallows: '#0E6B7A', land: '#2E8F93', highlight: '#6DBFAE' },
  { maxLat: 42, water: '#1C4C74', shallows: '#235780', land: '#54809F', highlight: '#DDBE8E' },
  { maxLat: 57, water: '#1E3A5F', shallows: '#25456C', land: '#43707F', highlight: '#88B39B' },
  { maxLat: 90, water: '#2A3660', shallows: '#33416E', land: '#5D6E9E', highlight: '#B4C6E4' },
].map((palette) => ({ ...sharedCoverColors, ...palette, outline: palette.shallows }));

export function getCoverColors(lat) {
  return COVER_PALETTES.find(({ maxLat }) => Math.abs(lat) <= maxLat);
}
