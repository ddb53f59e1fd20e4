import { drawSkyline } from '../drawing/city.js';
import { drawLounger, drawParasol } from '../drawing/furniture.js';
import { drawPalm } from '../drawing/nature.js';
import { drawSky, drawStratusClouds, drawSun } from '../drawing/sky.js';
import {
  drawCircle,
  drawEllipse,
  drawGlow,
  drawGroup,
  drawLine,
  drawPath,
  drawRect,
  drawSeries,
} from '../drawing/svg.js';
import { drawReflection, drawShimmerLayers, drawSurface } from '../drawing/water.js';

const POOL_Y = 900;

function drawMahanakhonTower(paint) {
  return [
    drawPath(
      'M330 900V720h12v-22h12v-24h-14v-20h-10V470h14v-22h20v-16h56V540h-12v22h-14v22h16v20h10V900Z',
      paint,
    ),
    drawLine(
      drawSeries(21, (index) => `M358 ${478 + index * 20}h34`),
      '#bcd6ff50',
      2,
    ),
    drawSeries(18, (index) => drawRect(398 - (index % 9) * 7, 530 + index * 19, 15, 9, '#ffdc9a')),
    drawGlow(392, 430, 26, '#ff6b6b'),
  ];
}

function drawFlamingoFloat() {
  return drawGroup({ x: 290, y: 1060 }, [
    drawEllipse(0, 26, 140, 28, '#ffffff28'),
    drawEllipse(0, 24, 104, 22, '#06508060'),
    drawPath('M-70-10Q-112-24-116-62Q-76-56-50-24Z', '#ff7fa6'),
    drawEllipse(0, 0, 94, 38, ['#ffb0c6', '#f2558a']),
    drawEllipse(-4, -9, 48, 13, ['#c93f74', '#2bb4cc']),
    drawLine('M68-6C104-50 44-84 62-124C72-144 100-140 106-122', '#ff8fb0', 27),
    drawPath('M108-138Q138-124 128-90Q118-108 98-110Z', [
      '#fff3ec',
      '#fff3ec',
      '#23163a',
      '#23163a',
    ]),
    drawCircle(94, -130, 3.5, '#23163a'),
    drawLine('M-68 4Q-40 20 0 20', '#ffffff70', 4),
  ]);
}

function drawScene(random, palette) {
  const city = [
    drawSkyline(random, {
      baseY: POOL_Y,
      maxHeight: 350,
      paint: palette.farTowers,
      windowColor: '#ffffff40',
    }),
    drawMahanakhonTower(palette.nearTowers),
    drawRect(-30, POOL_Y - 80, 780, 80, palette.nearTowers),
    drawSkyline(random, {
      baseY: POOL_Y,
      maxHeight: 220,
      paint: palette.nearTowers,
      windowColor: palette.windows,
    }),
  ];
  return [
    drawSky(palette.sky, POOL_Y),
    drawSun(190, 470, 34, '#fff6e0'),
    drawStratusClouds('#ffe0ee', [
      [560, 400, 1],
      [130, 530, 0.9],
    ]),
    city,
    drawSurface(['#6fe6e0', '#17a9cc', '#0b5c96', '#0a2a55'], POOL_Y),
    drawReflection(POOL_Y, 0.3, city),
    drawRect(0, POOL_Y - 2, 720, 5, '#d6fffa'),
    ...drawShimmerLayers(random, { top: 915, bottom: 1330, color: '#d6fffa60' }),
    drawFlamingoFloat(),
    drawPath('M720 1040H530L430 1190H720Z', ['#d99a6c', '#8f563f']),
    drawLine(
      drawSeries(6, (index) => `M${518 - index * 14.5} ${1060 + index * 22}H720`),
      '#4a281e40',
      2,
    ),
    drawRect(430, 1190, 290, 16, '#4d2c2c'),
    [480, 570, 660].map((x) => drawGlow(x, 1216, 60, '#a8fff4')),
    drawPalm({ x: 730, y: 1060, scale: 1.1, scaleX: -1.1 }, palette.palm),
    drawParasol({ x: 640, y: 1120, scale: 0.9 }, '#ff9a6b'),
    drawLounger({ x: 590, y: 1150, scaleX: -1 }, '#1fb5a8'),
  ];
}

export const rooftopPool = {
  drawScene,
  palettes: {
    dusk: {
      sky: ['#10164a', '#37388f', '#9a68c2', '#ffa9b0', '#ffd9b0'],
      farTowers: ['#7a63b8', '#d895b8'],
      nearTowers: ['#2b2c70', '#1b1d52'],
      windows: '#ffd98a',
      palm: '#121a45',
    },
    day: {
      sky: ['#1460b8', '#3d9be6', '#a5dcf7', '#f0fbff'],
      farTowers: ['#8dbbe0', '#cfe8f5'],
      nearTowers: ['#4a7fb5', '#6fa3cc'],
      windows: '#eaf8ff',
      palm: '#17604f',
    },
  },
};
