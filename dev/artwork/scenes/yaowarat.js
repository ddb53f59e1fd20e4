import { animateLayer } from '../drawing/canvas.js';
import {
  drawBulb,
  drawCrowd,
  drawGarland,
  drawLantern,
  drawPerson,
  drawSkyline,
} from '../drawing/city.js';
import { drawSteam } from '../drawing/furniture.js';
import { drawSky } from '../drawing/sky.js';
import {
  drawCircle,
  drawEllipse,
  drawGlow,
  drawGroup,
  drawLine,
  drawPath,
  drawRect,
  drawSeries,
  drawSymmetric,
} from '../drawing/svg.js';
import { drawReflection, drawSurface } from '../drawing/water.js';

const STREET_Y = 1010;
const NEON_COLORS = ['#ff4d6d', '#ffd23f', '#35e0d0', '#ff8a3d', '#ff6bd6'];
// A noodle bowl, a fish, a coin and a tea cup.
const NEON_SYMBOLS = [
  'M-24 0H24Q22 22 0 22T-24 0M-10-8q-6-8 0-16M2-8q-6-8 0-16M12-6L26-24',
  'M-26 0Q-4-26 16 0Q-4 26-26 0M16 0L27-12V12ZM-13-2h1',
  'M-22 0a22 22 0 1 0 44 0a22 22 0 1 0-44 0M-7-7H7V7H-7Z',
  'M-20-12H14V6Q12 18-3 18T-20 6ZM14-6q20 4 0 14M-22 25H18',
];

function drawNeonSign(placement, signIndex) {
  const color = NEON_COLORS[signIndex % NEON_COLORS.length];
  const drawTube = (pathData) => [
    drawLine(pathData, `${color}40`, 15),
    drawLine(pathData, color, 6),
    drawLine(pathData, '#ffffffd0', 2),
  ];
  return drawGroup(placement, [
    drawGlow(0, 125, 220, color),
    drawRect(-50, 0, 100, 250, ['#4a0f2c', '#26092a'], 12),
    drawTube('M-44 6H44V244H-44Z'),
    drawSeries(3, (index) =>
      drawGroup(
        { y: 52 + index * 73 },
        drawTube(NEON_SYMBOLS[(signIndex + index) % NEON_SYMBOLS.length]),
      ),
    ),
  ]);
}

function drawFoodCart() {
  return drawGroup({ x: 360, y: 1140, scale: 1.1 }, [
    drawEllipse(0, 4, 170, 16, '#00000060'),
    drawGlow(0, -150, 270, '#ffb84d'),
    drawPerson({ x: 44, y: -24, scale: 1.65 }, { color: '#3a1626', shirtColor: '#fff1dc' }),
    drawLine('M-116-90V-220M116-90V-220', '#3a1626', 5),
    drawPath('M-70-108Q-84-140-58-168Q-56-146-44-150Q-40-168-30-176Q-8-136-26-108Z', [
      '#ff5a2b',
      '#ffe680',
    ]),
    drawPath('M-92-114H-4Q-14-88-48-88T-92-114Z', '#24101f'),
    drawLine('M-6-112L18-104', '#24101f', 5),
    drawSeries(3, (index) =>
      drawPath(`M74 ${-102 - index * 9}h36q-4 12-18 12t-18-12Z`, ['#ffffff', '#d9b9a0']),
    ),
    drawRect(-120, -88, 240, 68, ['#e23a3f', '#8f1730'], 6),
    drawLine('M-104-72H104V-36H-104Z', '#ffd27a', 2),
    drawRect(-132, -93, 264, 10, '#ffe7c2', 4),
    drawSymmetric(0, [
      drawCircle(74, -18, 24, '#1b0c1d'),
      drawCircle(74, -18, 9, '#c9a27e'),
      drawLine('M170 4l6-40h34l6 40M174-16h38', '#3d8bf0', 7),
    ]),
    drawSeries(8, (index) =>
      drawPath(
        `M${index * 28 - 112} -256h28L${index * 36 - 108} -218a18 13 0 0 1-36 0Z`,
        index % 2 ? '#fff1dc' : '#e8383f',
      ),
    ),
    [-80, 0, 80].map((x) => drawBulb(x, -202)),
  ]);
}

function drawScene(random, palette) {
  const signs = [
    [304, 740, 0.3],
    [420, 730, 0.32],
    [252, 620, 0.52],
    [474, 630, 0.5],
    [178, 540, 0.76],
    [548, 500, 0.8],
    [70, 400, 1.1],
    [656, 560, 1.05],
    [62, 720, 0.7],
  ].map(([x, y, scale], index) => drawNeonSign({ x, y, scale }, index));
  const drawRedLantern = (scale) => (x, y) => drawLantern({ x, y, scale }, '#f5333f');
  return [
    drawSky(palette.sky, STREET_Y),
    drawSkyline(random, {
      baseY: STREET_Y,
      maxHeight: 380,
      paint: ['#471a58', '#a83a5c'],
      windowColor: '#ffcf8070',
    }),
    drawSymmetric(360, [
      drawPath('M0 170L120 330V400L210 520V590L290 720V1010H0Z', ['#170b2c', '#45153f']),
      drawSeries(4, (index) =>
        drawRect(10 + index * 72, 910 + index * 14, 56 - index * 6, 100 - index * 14, [
          '#ffd98a',
          '#e8683f',
        ]),
      ),
    ]),
    drawSurface(palette.street, STREET_Y),
    drawReflection(STREET_Y, 0.22, signs),
    signs,
    drawCrowd(random, {
      count: 22,
      spread: 350,
      top: 1012,
      bottom: 1080,
      color: '#1d0c24',
      shirtColors: ['#6b2450', '#284a70', '#a8433f'],
    }),
    drawFoodCart(),
    animateLayer({ x: 10, y: 14, cycles: 2 }, drawSteam({ x: 330, y: 990, scale: 0.7 })),
    animateLayer(
      { x: 7, y: 2, cycles: 2 },
      drawGarland({ from: [150, 440], to: [570, 430], sag: 50, count: 6 }, drawRedLantern(0.48)),
    ),
    animateLayer(
      { x: 14, y: 3, phase: 0.4 },
      drawGarland({ from: [-40, 230], to: [760, 240], sag: 80, count: 6 }, drawRedLantern(0.82)),
    ),
  ];
}

export const yaowarat = {
  drawScene,
  palettes: {
    night: {
      sky: ['#0b0824', '#231049', '#6a1f63', '#f0645a'],
      street: ['#6b2445', '#26102f', '#0c0718'],
    },
  },
};
