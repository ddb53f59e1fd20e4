import { drawPerson, drawTempleHall } from '../drawing/city.js';
import { drawFoliage } from '../drawing/nature.js';
import { drawBirds, drawSky, drawStratusClouds, drawSun } from '../drawing/sky.js';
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
import { drawSurface } from '../drawing/water.js';

const ROAD_Y = 960;

function drawWheel(x) {
  return [
    drawCircle(x, -42, 46, '#1c1826'),
    drawCircle(x, -42, 27, ['#ffffff', '#9aa3b8']),
    drawCircle(x, -42, 10, '#e23a4b'),
  ];
}

function drawVehicle() {
  return drawGroup({ x: 360, y: 1126, scale: 1.08 }, [
    drawEllipse(0, 4, 270, 17, '#1a0f2470'),
    drawPath('M-200-130L-194-270H140L156-90H-60Z', ['#4a2440', '#8a4a4a']),
    drawRect(-196, -214, 30, 90, '#e23a4b', 12),
    drawPerson(
      { x: -122, y: -50, scale: 1.95 },
      { color: '#4a2a26', shirtColor: '#fff6e4', hatColor: '#f3d58e' },
    ),
    drawPerson({ x: 56, y: -70, scale: 1.8 }, { color: '#4a2a26', shirtColor: '#1fb58a' }),
    drawLine('M85-176L132-182', '#e8ac82', 9),
    drawLine('M130-190L152-166', '#1c1826', 7),
    drawPath('M142-272L198-166H160L122-272Z', '#d6f4ffa0'),
    drawLine('M-204-130L-194-276M-20-70V-276M142-274L200-162', '#e8ecf5', 7),
    drawPath(
      'M-220-140H-84Q-58-140-52-96H8V-134H92V-92H128L152-172H204Q234-140 222-96L150-48H-208Q-226-90-220-140Z',
      ['#2f8cf0', '#1447a8'],
    ),
    drawPath('M-221-124H-64l8 22H-221ZM146-150H218l6 24H139Z', '#ffd23f'),
    drawLine(
      'M-214-160H-92q24 0 30 30M-180-160v20M-140-160v20M-100-160v20M-70-52H130',
      '#e8ecf5',
      5,
    ),
    drawPath('M-218-262Q-220-306-170-308H90Q146-304 166-264Z', ['#3a3350', '#1c1826']),
    drawLine('M-214-264H162', '#ffd23f', 9),
    drawLine('M-206-264H160', '#e23a4b', 9, '14 30'),
    drawRect(40, -330, 62, 24, '#ffe680', 8),
    [-134, 190].map((x) => [
      drawWheel(x),
      drawLine(`M${x - 54} -54a56 54 0 0 1 108 0`, '#ffd23f', 11),
    ]),
    drawGlow(224, -146, 80, '#fff3c0'),
    drawEllipse(222, -146, 10, 17, '#fffbe8'),
  ]);
}

function drawGiantSwing() {
  return drawSymmetric(360, [
    drawPath('M236 960L300 470h14L260 960Z', ['#d8322f', '#9c1c28']),
    drawPath(
      'M361 470H284Q262 462 262 434Q280 452 300 452H340L361 424ZM361 500H296v14h65Z',
      '#c4262c',
    ),
    drawLine('M318 472v28M340 472v28M360 472v28', '#c4262c', 5),
  ]);
}

function drawScene(random, palette) {
  return [
    drawSky(palette.sky, ROAD_Y),
    drawSun(360, 660, 120, '#fff6d0'),
    drawStratusClouds('#fff3d6', [
      [110, 420, 1.1],
      [620, 520, 1],
      [560, 330, 0.7],
    ]),
    drawBirds(random, 500, 440, '#8f2f2c'),
    drawFoliage(random, { y: 880, size: 56, colors: ['#e8a850', '#c98443'] }),
    drawSymmetric(
      360,
      drawTempleHall(
        { x: 70, y: 930, scale: 1.4 },
        { wallColor: '#ffeccb', roofColor: '#b5432f', trimColor: '#f7b93e' },
      ),
    ),
    drawRect(0, 915, 720, 46, ['#fff1d6', '#e8bf94']),
    drawGiantSwing(),
    drawSurface(palette.road, ROAD_Y),
    drawRect(0, 956, 720, 14, '#fff1dc'),
    drawSeries(8, (index) => drawRect(index * 96, 956, 48, 14, '#d8322f')),
    drawLine('M-20 1200H740', '#ffe2a850', 9, '80 70'),
    drawLine('M20 1010h80M-10 1046h90M44 1082h60', '#ffffff70', 5),
    drawVehicle(),
  ];
}

export const tukTuk = {
  drawScene,
  palettes: {
    afternoon: {
      sky: ['#a8323f', '#e8643c', '#fba546', '#ffd878', '#ffeeb0'],
      road: ['#a8655a', '#54344c', '#1e152c'],
    },
  },
};
