import { animateLayer } from '../drawing/canvas.js';
import { drawPerson } from '../drawing/city.js';
import { drawPalm, drawPeaks } from '../drawing/nature.js';
import { drawBirds, drawCumulusClouds, drawSky, drawSun } from '../drawing/sky.js';
import {
  applyClip,
  drawCircle,
  drawEllipse,
  drawGroup,
  drawLine,
  drawPath,
  drawRect,
  drawSeries,
} from '../drawing/svg.js';
import { drawShimmerLayers, drawSurface } from '../drawing/water.js';

const HORIZON_Y = 680;

function drawBasketBoat(placement, rimColor) {
  const hull = 'M-130-70Q-124 20 0 22Q124 20 130-70Z';
  return drawGroup(placement, [
    drawEllipse(16, 14, 146, 22, '#3a2a2038'),
    drawPath(hull, { horizontal: ['#dca55c', '#b87a3c', '#7d4c26'] }),
    applyClip(
      'basket-hull',
      drawPath(hull, '#000000'),
      drawLine(
        drawSeries(22, (index) => `M${index * 17 - 220} -70l90 96m0-96l-90 96`),
        '#5c341860',
        2.5,
      ),
    ),
    drawEllipse(0, -70, 136, 44, rimColor),
    drawEllipse(0, -71, 121, 34, ['#6b4020', '#c9924f']),
    drawLine(
      drawSeries(
        7,
        (index) =>
          `M${index * 30 - 90} ${Math.abs(index - 3) ** 2 - 103}Q${index * 26 - 78} -60 ${index * 12 - 36} -40`,
      ),
      '#4a2a1450',
      2.5,
    ),
    drawPath('M-112-82L116-72L108-57L-118-68Z', '#f0d09a'),
    drawLine('M-30-52L110-170', '#7d4c26', 7),
    drawLine('M104-165L142-197', rimColor, 19),
  ]);
}

function drawWave(y, paint) {
  const edge = `M-60 ${y}q90 50 200 34t210 30t220 22t220 30`;
  return [
    drawPath(`${edge}V${y - 70}H-60Z`, paint),
    drawLine(edge, '#ffffffe0', 11),
    drawGroup({ y: -18 }, drawLine(edge, '#ffffff80', 3, '46 16 8 18')),
  ];
}

function drawScene(random, palette) {
  const { pickNumber } = random;
  return [
    drawSky(palette.sky, HORIZON_Y),
    drawSun(430, palette.sunY, 52, '#fffbe0'),
    animateLayer(
      { x: 16 },
      drawCumulusClouds(palette.cloud, [
        [620, 640, 1.1],
        [250, 590, 0.8],
      ]),
    ),
    drawPeaks(random, HORIZON_Y + 2, palette.headland, [
      [20, 140, 190],
      [210, 76, 160],
    ]),
    drawPath('M272 662l4-36q-2-10 4-13a5 6 0 1 1 6 0q6 3 4 13l4 36Z', '#ffffff'),
    drawSurface(palette.sand, 860),
    drawRect(0, HORIZON_Y, 720, 200, palette.sea),
    animateLayer(
      { x: 10, y: 18 },
      drawWave(900, [palette.sea.at(-1), palette.sea.at(-1), '#e6fff0c0']),
    ),
    animateLayer(
      { x: -14, y: 10, phase: 0.35 },
      drawWave(790, ['#ffffff00', '#ffffff00', '#ffffff50']),
    ),
    ...drawShimmerLayers(random, {
      x: 430,
      spread: 130,
      top: 686,
      bottom: 790,
      color: '#ffffff90',
    }),
    animateLayer({ x: 6, y: 4, cycles: 2 }, [
      drawBasketBoat({ x: 560, y: 790, scale: 0.3 }, '#f0503c'),
      drawPerson(
        { x: 554, y: 774, scale: 0.55 },
        { color: '#3a2a30', shirtColor: '#fff6e4', hatColor: '#f7dfa0' },
      ),
    ]),
    drawSeries(120, () =>
      drawCircle(pickNumber(0, 720), pickNumber(1050, 1560), pickNumber(1, 2.6), '#fff3d640'),
    ),
    drawBasketBoat({ x: 560, y: 1080, scale: 0.7, scaleX: -0.7 }, '#f0503c'),
    drawBasketBoat({ x: 290, y: 1120, scale: 1.2 }, '#1c86c9'),
    drawGroup(
      { x: 520, y: 1170 },
      drawSeries(5, (index) =>
        drawGroup({ rotation: index * 72 + 12 }, drawPath('M-9 0Q-3-30 0-30T9 0Z', '#f0684a')),
      ),
    ),
    drawPalm({ x: -70, y: 1050, scale: 1.75, rotation: 4 }, palette.palm, '#6b4a34'),
    animateLayer({ x: 18, y: 8 }, drawBirds(random, 500, 380, '#ffffff')),
  ];
}

export const myKheBeach = {
  drawScene,
  palettes: {
    day: {
      sky: ['#0c66b8', '#2fa5e8', '#c8f0fa'],
      sunY: 470,
      cloud: '#ffffff',
      headland: ['#3c8f8a', '#74bcb8'],
      sea: ['#0f83c2', '#1fc0d0', '#62e0d6', '#62e0d6'],
      sand: ['#f0d6a0', '#fbe6b8', '#c99a68', '#54392f'],
      palm: '#17704f',
    },
    sunrise: {
      sky: ['#3a3a85', '#d97a9c', '#ffd49a'],
      sunY: 640,
      cloud: '#ffd6c4',
      headland: ['#6b4f8a', '#b0789c'],
      sea: ['#f5a890', '#9c8ab8', '#7fb0c9', '#7fb0c9'],
      sand: ['#e0ac94', '#ecbc9c', '#94646b', '#33223a'],
      palm: '#2c2850',
    },
  },
};
