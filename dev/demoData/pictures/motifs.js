import {
  drawEllipse,
  drawPath,
  drawRect,
  drawRidge,
  HEIGHT,
  mixColors,
  moveShape,
  repeatShape,
  WIDTH,
} from './shapes.js';

const HORIZON_Y = 610;
const FESTIVE_COLORS = ['#E4572E', '#F3A712', '#2E9CA0', '#D6457F', '#5B6CC2', '#7FB069'];

function drawWater({ getRandom, palette, sunX }) {
  const drawGlint = (index) => {
    const width = 30 + getRandom() * (60 + index * 9);
    const x = sunX - width / 2 + (getRandom() - 0.5) * index * 14;
    return drawRect(x, HORIZON_Y + 8 + index * 11, width, 3, palette.sun, 2, 0.7 - index * 0.025);
  };
  return (
    drawRect(0, HORIZON_Y, WIDTH, HEIGHT - HORIZON_Y, 'url(#water)') + repeatShape(25, drawGlint)
  );
}

function drawPines({ getRandom, palette }) {
  const pine = drawPath('M0-150l26 58h-13l30 52h-17l32 56H-58l32-56h-17l30-52h-13Z', palette.land);
  return repeatShape(24, (index) =>
    moveShape(index * 52, 890 + getRandom() * 30, 0.5 + getRandom() * 0.9, pine),
  );
}

const drawHill = (x, { land }) => drawPath(`M${x - 620} 900Q${x} 480 ${x + 620} 900Z`, land);

function drawPagoda({ palette }) {
  const tier =
    drawRect(-58, -62, 116, 64, '#B8402E') +
    drawRect(-12, -44, 24, 34, palette.sun, 2, 0.85) +
    drawPath(
      'M-135-72Q-60-66-42-102H42Q60-66 135-72Q110-48 58-52H-58Q-110-48-135-72Z',
      palette.land,
    );
  return (
    drawRect(377, 215, 6, 120, palette.land) +
    repeatShape(5, (index) =>
      moveShape(380, 700 - index * (88 - index * 3), 1.05 - index * 0.1, tier),
    ) +
    drawHill(380, palette)
  );
}

function drawChurch({ palette }) {
  const outline =
    'M-120 0V-80L-70-112H-42V-180L0-250L42-180V-112H70L120-80V0H160V-110L188-165L216-110V30H-120ZM-2-245v-22h-9v-5h9v-12h4v12h9v5h-9v22Z';
  const windows = [-24, -5, 14].map((x) => drawRect(x, -168, 10, 36, palette.sun, 5));
  return (
    moveShape(400, 700, 0.95, drawPath(outline, palette.land) + windows.join('')) +
    drawHill(420, palette)
  );
}

function drawGates({ palette }) {
  const drawGate = (index) => {
    const red = mixColors('#FFC27A', '#D2381C', index / 8);
    const black = mixColors('#D98C5F', '#24161A', index / 8);
    const posts = [-340, 280].map(
      (x) => drawRect(x, -330, 60, 680, red) + drawRect(x - 4, 270, 68, 84, black),
    );
    const beams =
      drawRect(-400, -250, 800, 42, red) +
      drawPath('M-440-375Q0-335 440-375L425-320Q0-295-425-320Z', red) +
      drawPath('M-465-402Q0-352 465-402L452-370Q0-330-452-370Z', black);
    return moveShape(650 - index * 6, 520, 1.15 * 0.79 ** (8 - index), posts.join('') + beams);
  };
  return (
    drawRect(0, 575, WIDTH, 325, palette.land) +
    drawPath('M615 575H685L930 900H270Z', '#C9A996') +
    repeatShape(9, drawGate)
  );
}

function drawBamboo({ getRandom }) {
  return repeatShape(60, (index) => {
    const depth = (index / 59) ** 2;
    const width = 7 + depth * 30;
    const color = mixColors('#BFDDA0', '#1C4A32', depth);
    const stalk =
      drawRect(0, 0, width, 1200, color) +
      drawRect(width * 0.15, 0, width * 0.18, 1200, '#FFFFFF', 0, 0.14) +
      repeatShape(14, (node) =>
        drawRect(-1, node * (85 + width * 2), width + 2, 4, '#E8F2C9', 2, 0.6),
      );
    return `<g transform="translate(${getRandom() * WIDTH} ${-getRandom() * 200}) rotate(${getRandom() * 6 - 3})">${stalk}</g>`;
  });
}

function drawGarlands(stepX, drawOrnament) {
  return repeatShape(3, (row) => {
    const getY = (x) =>
      20 + row * 130 + Math.sin((x / WIDTH) * Math.PI) * 90 + (x * (1 - row)) / 16;
    const scale = 1 - row * 0.22;
    const points = repeatShape(25, (index) => `${index * 50},${getY(index * 50)} `);
    const ornaments = repeatShape(Math.ceil(WIDTH / stepX / scale), (index) => {
      const x = (index + 0.5) * stepX * scale;
      return moveShape(x, getY(x), scale, drawOrnament(index + row * 2));
    });
    return `<polyline points="${points}" fill="none" stroke="#3A2A33" stroke-width="2"/>${ornaments}`;
  });
}

const drawLanterns = () =>
  drawGarlands(
    170,
    (index) =>
      drawEllipse(0, 52, 130, 130, 'url(#glow)', 0.6) +
      drawEllipse(0, 52, 38, 47, index % 2 ? '#F2673A' : '#FFC877') +
      drawEllipse(0, 52, 18, 45, '#FFF0C4', 0.45) +
      [0, 95].map((y) => drawRect(-17, y, 34, 9, '#2A1A22', 3)).join(''),
  );

const drawBunting = () =>
  drawGarlands(
    92,
    (index) =>
      drawPath('M-38 0H38V80l-13-10-12 10-13-10-13 10-12-10-13 10Z', FESTIVE_COLORS[index % 6]) +
      drawPath('M0 16l15 19-15 19-15-19Z', '#FFFFFF', 0.6),
  );

function drawHouses({ getRandom, palette }) {
  const shadeColor = (color) => mixColors(color, palette.land, palette.isNight ? 0.82 : 0.1);
  const drawHouse = (index) => {
    const top = 540 + getRandom() * 110;
    const windowColor = palette.isNight ? '#FFC877' : '#33283A';
    const drawWindow = (x) =>
      drawRect(x - 5, top + 43, 46, 76, shadeColor('#FFF3DD'), 6) +
      drawRect(x, top + 48, 36, 66, windowColor, 4);
    const facade =
      drawRect(0, top, 173, 400, shadeColor(FESTIVE_COLORS[(index * 5 + 1) % 6])) +
      drawRect(-4, top, 181, 14, shadeColor('#FFF3DD')) +
      [28, 108].map(drawWindow).join('') +
      drawRect(60, 790, 52, 140, palette.land, 26);
    return moveShape(index * 172, 0, 1, facade);
  };
  return repeatShape(7, drawHouse);
}

function drawWaterfall({ getRandom, palette }) {
  const drawStreak = () =>
    drawRect(465 + getRandom() * 270, 265 + getRandom() * 220, 5, 260, '#A9CFDD', 3, 0.5);
  return (
    drawRect(440, 258, 320, 520, '#F2FAFC', 14) +
    repeatShape(40, drawStreak) +
    drawPath('M0 170L210 195L400 222L480 255L468 420L486 560L455 790H0Z', '#35594A') +
    drawPath('M1200 190L980 205L800 228L722 256L738 440L720 590L752 790H1200Z', '#2C4C41') +
    drawPath(
      'M0 380L170 450L330 640L400 790H0ZM1200 420L1010 500L860 680L810 790H1200Z',
      '#1F3A33',
    ) +
    drawRect(0, 770, WIDTH, 130, 'url(#water)') +
    drawEllipse(600, 750, 420, 170, 'url(#glow)') +
    drawRidge(getRandom, 850, 20, palette.land) +
    drawEllipse(560, 788, 8, 9, '#F3A712') +
    drawPath('M549 796h22l4 34h-30Z', '#F3A712') +
    drawPath('M550 830h8v34h-8ZM562 830h8v34h-8Z', palette.land)
  );
}

const drawSeaStacks = ({ palette }) =>
  drawPath(
    'M0 300L150 330L235 450L290 680H0ZM370 670l22-170 26-50 18 90 26 130ZM500 668l16-95 20-28 26 123Z',
    palette.land,
  ) +
  drawPath('M0 668Q420 690 620 770T1200 850V900H0Z', '#FFFFFF', 0.8) +
  drawPath('M0 676Q400 712 590 790T1200 878V900H0Z', palette.land);

function drawIcebergs({ getRandom }) {
  const iceberg =
    drawPath('M-130 0L-80-62L-30-48L18-120L84-52L135 0Z', '#F1FAFD') +
    drawPath('M18-120L84-52L135 0H-6L30-50ZM-80-62L-52 0H-130Z', '#8FD0E6') +
    drawPath('M-130 0H135L70 40L18 76L-70 38Z', '#C8EAF5', 0.3);
  return repeatShape(6, (index) =>
    moveShape(
      ((index * 430) % 1100) + getRandom() * 120,
      630 + index * 38,
      0.4 + index * 0.2,
      iceberg,
    ),
  );
}

function drawAgaves({ getRandom }) {
  return repeatShape(15, (index) => {
    const row = Math.floor(index / 5);
    const drawLeaf = (leafIndex) =>
      `<g transform="rotate(${(leafIndex - 5) * 16})">${drawPath(
        'M0 0Q-20-70 0-160Q20-70 0 0Z',
        mixColors(leafIndex % 2 ? '#8DBBA8' : '#6BA394', '#17403F', row * 0.3),
      )}</g>`;
    const x = (index % 5) * 270 + (row % 2) * 130 + getRandom() * 50;
    return moveShape(x, 750 + row * 80, 0.5 + row * 0.32, repeatShape(11, drawLeaf));
  });
}

/** Foreground layers by name. Each takes `{ getRandom, palette, sunX }` and returns SVG. */
export const MOTIFS = {
  agaves: drawAgaves,
  bamboo: drawBamboo,
  bunting: drawBunting,
  church: drawChurch,
  gates: drawGates,
  houses: drawHouses,
  icebergs: drawIcebergs,
  lanterns: drawLanterns,
  pagoda: drawPagoda,
  pines: drawPines,
  stacks: drawSeaStacks,
  water: drawWater,
  waterfall: drawWaterfall,
};
