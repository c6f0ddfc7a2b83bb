import { createHash } from 'node:crypto';

import sharp from 'sharp';

import { MOTIFS } from './motifs.js';
import {
  drawEllipse,
  drawRect,
  drawRidge,
  HEIGHT,
  mixColors,
  repeatShape,
  WIDTH,
} from './shapes.js';

// prettier-ignore
const PALETTES = {
  dawn: { sky: ['#6F86C4', '#F2B2B0', '#FFE3B8'], sun: '#FFF6DE', haze: '#C9A2BC', land: '#2B2749' },
  day: { sky: ['#3F8FD0', '#9CCDEB', '#EAF5F2'], sun: '#FFFFFF', haze: '#A6C6DC', land: '#1B3A3C' },
  forest: { sky: ['#8FC48A', '#DDEDB5', '#FBF8D8'], sun: '#FFFFF0', haze: '#C9E0AC', land: '#27523A' },
  golden: { sky: ['#5FA8BC', '#F7D9A0', '#FDBB74'], sun: '#FFF8DC', haze: '#E0A583', land: '#4A2E33' },
  sunset: { sky: ['#3B3570', '#D9617A', '#FFB866'], sun: '#FFE9B0', haze: '#B5607F', land: '#1F1836' },
  night: { sky: ['#08122E', '#16305A', '#2F5F7E'], sun: '#FFE7B3', haze: '#2C4D70', land: '#070E1F', isNight: true },
};

function createRandomGenerator(seed) {
  let callCount = 0;
  return () => createHash('md5').update(`${seed}${callCount++}`).digest().readUInt32BE() / 2 ** 32;
}

function defineGradients({ sky, sun, land }) {
  const createStop = (offset, color, opacity = 1) =>
    `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`;
  const createVertical = (id, ...stops) =>
    `<linearGradient id="${id}" x2="0" y2="1">${stops.map((stop) => createStop(...stop)).join('')}</linearGradient>`;
  return [
    createVertical('sky', [0, sky[0]], [0.38, sky[1]], [0.6, sky[2]]),
    createVertical('water', [0, sky[1]], [1, mixColors(sky[0], land, 0.45)]),
    createVertical(
      'aurora',
      [0, '#8A6BE0', 0],
      [0.6, '#38D9A9', 0.35],
      [0.92, '#8CFFC1', 0.85],
      [1, '#8CFFC1', 0],
    ),
    `<radialGradient id="glow">${createStop(0, sun, 0.85)}${createStop(1, sun, 0)}</radialGradient>`,
  ].join('');
}

function drawSkyLights({ getRandom, palette, sunX }, hasAurora) {
  if (!palette.isNight) {
    return (
      drawEllipse(sunX, 340, 330, 330, 'url(#glow)', 0.8) +
      drawEllipse(sunX, 340, 56, 56, palette.sun)
    );
  }
  const drawStar = () =>
    drawEllipse(getRandom() * WIDTH, getRandom() * 520, 1.6, 1.6, '#FFFFFF', getRandom());
  const drawRay = (index) => {
    const height = 260 + Math.sin(index / 9) * 40 + getRandom() * 40;
    const bottom = 400 - index * 0.4 + Math.sin(index / 32 + sunX) * 70;
    return drawRect(index * 4, bottom - height, 4, height, 'url(#aurora)');
  };
  return repeatShape(140, drawStar) + (hasAurora ? repeatShape(300, drawRay) : '');
}

/**
 * Draws a travel picture as a JPEG. `description` is a palette name followed by motif names from
 * back to front, as in "sunset water stacks". It also seeds the shapes, with the optional `seed`.
 */
export function drawPicture(description, seed = '') {
  const [paletteName, ...motifNames] = description.split(' ');
  const palette = PALETTES[paletteName];
  const getRandom = createRandomGenerator(description + seed);
  const scene = { palette, getRandom, sunX: 680 + getRandom() * 300 };
  const drawLayer = (index) => {
    const color = mixColors(palette.haze, palette.land, index * 0.2);
    return drawRidge(getRandom, 460 + index * 78, 190 - index * 32, color, 0.54 - index * 0.03);
  };
  const layers = [
    `<defs>${defineGradients(palette)}</defs>`,
    drawRect(0, 0, WIDTH, HEIGHT, 'url(#sky)'),
    drawSkyLights(scene, motifNames.includes('aurora')),
    repeatShape(5, drawLayer),
    ...motifNames.filter((name) => name !== 'aurora').map((name) => MOTIFS[name](scene)),
  ];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${layers.join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
}
