import { drawBulb, drawPerson, drawTempleHall } from '../drawing/city.js';
import { drawFoliage, drawPalm } from '../drawing/nature.js';
import {
  drawCumulusClouds,
  drawSky,
  drawStars,
  drawStratusClouds,
  drawSun,
} from '../drawing/sky.js';
import {
  drawEllipse,
  drawGlow,
  drawGroup,
  drawLine,
  drawPath,
  drawRect,
  drawSeries,
  drawSymmetric,
} from '../drawing/svg.js';
import { drawSurface } from '../drawing/water.js';

const GROUND_Y = 1060;
const GOLD = { horizontal: ['#fff0a8', '#ffcf4d', '#e89b20', '#b86e14'] };

function drawSpire(placement) {
  return drawGroup(placement, [
    drawPath(
      'M-56 0L-40-24L-52-48H-26C-54-100-26-170-16-226H-24L-12-246L-14-262L-6-290L0-380L6-290L14-262L12-246L24-226H16C26-170 54-100 26-48H52L40-24L56 0Z',
      GOLD,
    ),
    drawLine(
      'M-40-24H40M-26-49H26M-16-226H16M-11-247H11M-12-52C-24-100-12-170-7-224M12-52C24-100 12-170 7-224',
      '#a8601470',
      2.5,
    ),
  ]);
}

function drawTerrace(y, halfWidth, height) {
  return [
    drawSeries(Math.round(halfWidth / 12), (_, ratio) =>
      drawPath(
        `M${349 + (ratio * 2 - 1) * (halfWidth - 11)} ${y + 1}q-3-18 11-30q14 12 11 30Z`,
        GOLD,
      ),
    ),
    drawRect(360 - halfWidth, y, halfWidth * 2, height, GOLD),
    drawRect(360 - halfWidth, y + 10, halfWidth * 2, 5, '#a8601470'),
  ];
}

function drawMonk(placement) {
  return drawGroup(placement, [
    drawEllipse(6, 0, 26, 4, '#00000040'),
    drawPerson({}, { color: '#6b3f2a', shirtColor: '#ff8a1f' }),
    drawPath('M-14-78L10-70L15-12H-15Z', ['#ff9a2b', '#e05f12']),
    drawLine('M-12-74L12-44M16-50L8-122', '#8f3a12', 2),
    drawPath('M-30-104Q2-140 46-114Z', ['#fff0c8', '#e8b878']),
  ]);
}

function drawScene(random, palette) {
  const stupa = [
    drawSpire({ x: 360, y: 790 }),
    drawPath('M232 880Q236 786 320 784H400Q484 786 488 880Z', GOLD),
    drawSeries(10, (index) => drawSpire({ x: 180 + index * 40, y: 900, scale: 0.33 })),
    drawTerrace(916, 212, 56),
    drawSymmetric(360, drawSpire({ x: 104, y: 960, scale: 0.44 })),
    drawTerrace(972, 284, 50),
  ];
  return [
    drawSky(palette.sky, GROUND_Y),
    palette.hasStars
      ? drawStars(random, 700)
      : drawCumulusClouds('#ffffff', [
          [110, 680, 1.2],
          [620, 740, 1.1],
        ]),
    drawSun(560, 500, 44, '#fff8dc'),
    drawStratusClouds('#cfeaf0', [
      [610, 540, 0.9],
      [130, 440, 1],
    ]),
    drawGlow(360, 800, 440, '#ffc94d'),
    drawSymmetric(360, drawPalm({ x: 10, y: 1020, scale: 0.72 }, palette.trees)),
    drawFoliage(random, { y: 970, size: 52, colors: [palette.trees] }),
    stupa,
    drawSurface(palette.ground, GROUND_Y),
    drawPath('M310 1060H410L620 1560H100Z', ['#ffd27ab0', '#c9803c30', '#c9803c00']),
    drawRect(0, 1020, 720, 42, ['#c9904a', '#ffe6b0']),
    drawRect(0, 1002, 720, 20, ['#b8452c', '#7d2820']),
    drawSeries(20, (index) => drawRect(12 + index * 36, 1032, 11, 19, '#7d3a20', 5)),
    drawTempleHall(
      { x: 360, y: 1064, scale: 0.66 },
      { wallColor: '#fff0cf', roofColor: '#9c2f24', trimColor: '#ffc233' },
    ),
    drawSymmetric(
      360,
      drawSeries(7, (_, ratio) =>
        drawGroup(
          { x: 296 - ratio ** 1.5 * 110, y: 1070 + ratio ** 1.5 * 240, scale: 0.6 + ratio * 0.7 },
          drawBulb(0, 0),
        ),
      ),
    ),
    [
      [396, 1116, 0.66],
      [346, 1140, 0.8],
    ].map(([x, y, scale]) => drawMonk({ x, y, scale })),
  ];
}

export const thatLuang = {
  drawScene,
  palettes: {
    night: {
      sky: ['#04162e', '#0a3554', '#146378', '#4aa396'],
      hasStars: true,
      trees: '#0a3038',
      ground: ['#2c5648', '#0e2a30', '#05121c'],
    },
    day: {
      sky: ['#1659b5', '#3d97e3', '#a8dcf5', '#fff6dc'],
      hasStars: false,
      trees: '#2f8558',
      ground: ['#74b85a', '#2c7548', '#0f3a2c'],
    },
  },
};
