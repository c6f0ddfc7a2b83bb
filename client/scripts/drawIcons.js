// Renders client/assets from the logo's paths: node client/scripts/drawIcons.js
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { lightColors } from '../src/styles/colors.js';
import { LOGO_PATHS, LOGO_SIZE } from '../src/styles/logo.js';

const ICONS = [
  { fileName: 'icon.png', pixelSize: 1024, logoScale: 0.74, cornerRadius: 0 },
  { fileName: 'favicon.png', pixelSize: 96, logoScale: 0.84, cornerRadius: 22 },
  // Android masks everything outside the central 61% of an adaptive icon.
  { fileName: 'mark.png', pixelSize: 1024, logoScale: 0.52, isTransparent: true },
];

function buildSvg({ pixelSize, logoScale, cornerRadius, isTransparent }) {
  const offset = (LOGO_SIZE * (1 - logoScale)) / 2;
  const paths = LOGO_PATHS.map(({ d, color }) => `<path d="${d}" fill="${lightColors[color]}"/>`);
  const background = `<rect width="100%" height="100%" rx="${cornerRadius}" fill="url(#navy)"/>`;
  return `<svg width="${pixelSize}" height="${pixelSize}" viewBox="0 0 ${LOGO_SIZE} ${LOGO_SIZE}">
    <linearGradient id="navy" x2="0" y2="1">
      <stop stop-color="${lightColors.headerStart}"/>
      <stop offset="1" stop-color="${lightColors.primary}"/>
    </linearGradient>
    ${isTransparent ? '' : background}
    <g transform="translate(${offset} ${offset}) scale(${logoScale})">${paths.join('')}</g>
  </svg>`;
}

for (const icon of ICONS) {
  const outputPath = fileURLToPath(new URL(`../assets/${icon.fileName}`, import.meta.url));
  await sharp(Buffer.from(buildSvg(icon)))
    .png()
    .toFile(outputPath);
}
