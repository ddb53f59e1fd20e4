import { ROOM_SIZE } from '../drawing/canvas.js';
import { drawShutteredWindow, drawSkyline } from '../drawing/city.js';
import { drawLounger, drawParasol } from '../drawing/furniture.js';
import { drawFoliage, drawPalm, drawPottedPlant } from '../drawing/nature.js';
import { drawCumulusClouds } from '../drawing/sky.js';
import {
  drawCircle,
  drawEllipse,
  drawGroup,
  drawLine,
  drawPath,
  drawRect,
  drawSeries,
  drawSymmetric,
} from '../drawing/svg.js';
import { drawCabinet } from './interiorParts.js';

function drawDaySky() {
  return [
    drawRect(0, 0, ROOM_SIZE.width, ROOM_SIZE.height, ['#4aa8e8', '#bfe6f7', '#fff6e0', '#fff6e0']),
    drawCumulusClouds('#ffffff', [
      [220, 190, 1.1],
      [960, 150, 0.9],
    ]),
  ];
}

function drawTiledRoof(x, y, width) {
  return [
    drawPath(`M${x} ${y}l110-110H${x + width - 110}l110 110Z`, ['#e07a4f', '#b8502f']),
    drawLine(
      drawSeries(
        4,
        (index) => `M${x + 22 * (index + 1)} ${y - 22 * (index + 1)}h${width - 44 * (index + 1)}`,
      ),
      '#7d2f1c40',
      3,
    ),
    drawRect(x - 4, y - 2, width + 8, 13, '#fffaf0', 4),
  ];
}

export function drawGardenHouse(random) {
  const glass = ['#8fcbe8', '#e0f4fa'];
  return [
    drawDaySky(),
    drawRect(0, 600, 1200, 90, '#6bb07f'),
    drawFoliage(random, { right: 1220, y: 560, size: 90, colors: ['#a3d1a0', '#6bb07f'] }),
    drawRect(0, 680, 1200, 220, ['#9ad06b', '#4f9c52']),
    drawRect(390, 270, 420, 200, ['#ecd9b8', '#fff6e4']),
    drawTiledRoof(340, 270, 520),
    drawRect(280, 500, 640, 200, ['#ecd9b8', '#fff6e4', '#fff6e4']),
    drawTiledRoof(220, 506, 760),
    [
      [480, 302],
      [600, 302],
      [720, 302],
    ].map(([x, y]) => drawShutteredWindow({ x, y, scale: 1.3 }, '#2f8580', glass)),
    [400, 800].map((x) => drawShutteredWindow({ x, y: 544, scale: 1.8 }, '#2f8580', glass)),
    drawCabinet(
      { x: 542, y: 548, doorWidth: 60, height: 148, doorCount: 2, handleY: 626 },
      '#96592f',
    ),
    drawRect(516, 696, 168, 16, '#e0d3bf', 3),
    drawSeries(4, (index) =>
      drawEllipse(600 - index * 12, 738 + index * 46, 62 + index * 12, 13 + index * 2, '#f3e8d2'),
    ),
    [
      [250, 480],
      [720, 950],
    ].map(([left, right]) =>
      drawFoliage(random, { left, right, y: 690, size: 28, colors: ['#f078a3', '#2f8555'] }),
    ),
    drawSymmetric(600, [
      drawPalm({ x: 90, y: 780, scale: 1.15 }, '#2a8555', '#85603f'),
      drawFoliage(random, { right: 220, y: 860, size: 56, colors: ['#3a9459', '#257548'] }),
    ]),
  ];
}

function drawShopFacade(x, [wallColor, accentColor]) {
  return drawGroup({ x, y: 770 }, [
    drawPath('M-180 0V-560H-90Q0-660 90-560H180V0Z', wallColor),
    drawLine(
      'M-176-560H-90Q0-660 90-560H176M-176-520H176M-176-300H176M-172-556V0M172-556V0',
      '#fffaf0',
      13,
    ),
    drawCircle(0, -566, 18, '#fffaf0'),
    [-106, 0, 106].map((windowX) => [
      drawPath(`M${windowX - 44} -448a44 44 0 0 1 88 0Z`, '#fffaf0'),
      drawShutteredWindow({ x: windowX, y: -444, scale: 1.9, scaleX: 1.25 }, accentColor, [
        '#a8d9ec',
        '#f0fafc',
      ]),
    ]),
    drawRect(-146, -220, 292, 220, accentColor),
    drawRect(-132, -200, 170, 150, ['#ffe9b0', '#ffc46b']),
    drawRect(56, -200, 76, 190, ['#ffe9b0', '#ffc46b']),
    [-90, -10].map((plantX) => drawPottedPlant({ x: plantX, y: -50, scale: 0.34 }, '#fffaf0')),
    drawSeries(10, (index) =>
      drawPath(
        `M${index * 30 - 150} -280h30L${index * 34 - 136} -206a17 15 0 0 1-34 0Z`,
        index % 2 ? '#fffaf0' : accentColor,
      ),
    ),
  ]);
}

export function drawShophouse() {
  const colors = [
    ['#f5b8ac', '#b8483f'],
    ['#a8dcd0', '#2a7a78'],
    ['#fbd470', '#25636b'],
    ['#b8cdf0', '#3c5a9c'],
    ['#f5c9a0', '#a8542f'],
  ];
  return [
    drawDaySky(),
    colors.map((facadeColors, index) => drawShopFacade(index * 360 - 120, facadeColors)),
    drawRect(0, 770, 1200, 50, ['#eadfce', '#cfc2ae']),
    drawRect(0, 820, 1200, 80, ['#6b7080', '#545968']),
    drawLine('M20 872H1200', '#ffffff90', 6, '70 60'),
    [420, 780].map((x) => drawPottedPlant({ x, y: 796, scale: 0.7 }, '#c9673f')),
  ];
}

export function drawPool(random) {
  const drawTower = (x, top) => [
    drawRect(x, top, 280, 560 - top, { horizontal: ['#fffaf2', '#e3dcd2'] }, 6),
    drawSeries(Math.floor((540 - top) / 62), (floor) => [
      drawSeries(4, (column) =>
        drawRect(x + 18 + column * 63, top + 20 + floor * 62, 54, 44, ['#4f94c2', '#a8d9ec']),
      ),
      drawRect(x - 8, top + 48 + floor * 62, 296, 18, '#d6f3fa90'),
      drawRect(x - 10, top + 64 + floor * 62, 300, 7, '#ffffff'),
    ]),
  ];
  return [
    drawDaySky(),
    drawSkyline(random, {
      right: 1200,
      baseY: 560,
      maxHeight: 280,
      paint: '#b0d0e6',
      windowColor: '#ffffff80',
    }),
    drawTower(300, 60),
    drawTower(630, 150),
    drawFoliage(random, { right: 1220, y: 530, size: 40, colors: ['#6bb57c', '#388f5c'] }),
    drawRect(0, 570, 1200, 330, ['#f5e6cc', '#e3c9a0']),
    drawPath('M150 650H1050L1260 900H-60Z', ['#7fe6e0', '#149cc9']),
    drawLine('M-60 900L150 650H1050L1260 900', '#fffaf0', 14),
    drawSeries(34, () =>
      drawLine(
        `M${random.pickNumber(170, 950)} ${random.pickNumber(676, 890)}q20-8 40 0t40 0`,
        '#ffffff60',
        3,
      ),
    ),
    drawSymmetric(600, [
      drawPalm({ x: 60, y: 660, scale: 1.05 }, '#25804f', '#85603f'),
      drawParasol({ x: 340, y: 620, scale: 0.85 }, '#f0784f'),
      [250, 450].map((x) => drawLounger({ x, y: 626, scale: 0.85 }, '#1fa5a0')),
    ]),
    drawEllipse(760, 786, 84, 28, '#0a6e9c40'),
    drawEllipse(756, 770, 80, 32, ['#ffe070', '#f7a82b']),
    drawEllipse(756, 764, 38, 12, '#35b5d0'),
  ];
}
