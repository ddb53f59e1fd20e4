import { drawFoliage, drawPalm } from '../drawing/nature.js';
import { drawBirds, drawCumulusClouds, drawSky } from '../drawing/sky.js';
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

const GROUND_Y = 990;

function drawTurret(placement, { stone, trim, recess }) {
  return drawGroup(placement, [
    drawRect(-30, -52, 60, 52, stone),
    [-16, 0, 16].map((x) => drawPath(`M${x - 5} -8v-24l5-8 5 8v24Z`, recess)),
    drawSeries(3, (index) =>
      drawGroup(
        { y: -50 - index * 17, scale: 1 - index * 0.25 },
        drawPath('M-40 0l-6-12q16 4 24-12h44q8 16 24 12L40 0Z', [recess, trim]),
      ),
    ),
    drawPath('M-10-94Q-2-112 0-150Q2-112 10-94Z', '#f2b63c'),
  ]);
}

function drawMonument(palette) {
  const { stone, trim, recess } = palette;
  const drawCornice = (y, halfWidth) => [
    drawRect(8 - halfWidth, y + 12, halfWidth * 2 - 16, 14, [`${recess}80`, `${recess}00`]),
    drawRect(-halfWidth, y, halfWidth * 2, 12, trim),
    drawSeries(Math.round(halfWidth / 9), (_, ratio) =>
      drawPath(`M${(ratio * 2 - 1) * (halfWidth - 7) - 7} ${y + 1}q0-9 7-15q7 6 7 15Z`, trim),
    ),
  ];
  return drawGroup({ x: 360, y: GROUND_Y }, [
    drawTurret({ y: -390, scale: 1.2 }, palette),
    drawRect(-84, -394, 168, 60, stone),
    drawCornice(-398, 92),
    drawSymmetric(0, drawTurret({ x: 128, y: -346 }, palette)),
    drawPath('M-72 0V-240H72V0H48V-120Q48-172 0-190Q-48-172-48-120V0Z', recess),
    drawPath('M-178 0L-168-340H168L178 0H68V-130Q68-194 0-218Q-68-194-68-130V0Z', stone),
    drawSeries(11, (index) => drawPath(`M${index * 28 - 147} -286v-20l7-10 7 10v20Z`, recess)),
    drawCornice(-346, 180),
    drawCornice(-266, 186),
    drawSymmetric(0, [
      drawLine('M76-4V-130Q76-200 0-228', trim, 9),
      drawLine('M96-20V-240M160-20V-240', `${recess}50`, 4),
      drawPath('M113-54v-62l15-24 15 24v62Z', recess),
      drawLine('M108-50h40M106-112l22-38 22 38', trim, 5),
      drawCircle(128, -200, 18, trim),
      drawCircle(128, -200, 10, `${recess}90`),
      drawRect(66, -22, 122, 22, trim),
    ]),
  ]);
}

function drawFountain() {
  return [
    drawEllipse(360, 1146, 310, 74, '#00000028'),
    drawEllipse(360, 1130, 300, 68, ['#fff6e4', '#c9ae90']),
    drawEllipse(360, 1124, 280, 54, ['#8fe3ea', '#2496c4']),
    drawSymmetric(
      360,
      drawSeries(5, (index) => {
        const reach = 40 + index * 46;
        const jet = `M360 1126q${reach * 0.5} ${index * 36 - 290} ${reach} 4`;
        return [
          drawLine(jet, '#ffffff50', 7),
          drawLine(jet, '#ffffffe0', 3, '10 8 1 8'),
          drawEllipse(360 + reach, 1131, 18, 5, '#ffffff90'),
        ];
      }),
    ),
  ];
}

function drawScene(random, palette) {
  return [
    drawSky(palette.sky, GROUND_Y),
    drawGlow(360, 860, 460, '#fff6d6'),
    drawCumulusClouds(palette.cloud, [
      [130, 560, 1.3],
      [630, 470, 1],
      [560, 740, 1.4],
      [250, 350, 0.5],
    ]),
    drawFoliage(random, { y: 946, size: 40, colors: palette.trees }),
    drawSurface(palette.lawn, GROUND_Y),
    drawPath('M220 990H500L800 1560H-80Z', palette.avenue),
    drawMonument(palette),
    drawSymmetric(360, [
      drawPalm({ x: 130, y: 1000, scale: 0.5, scaleX: -0.5 }, palette.trees[1], '#75573c'),
      drawPalm({ x: -6, y: 1070, scale: 0.92 }, palette.lawn[1], '#5c432e'),
      drawFoliage(random, {
        right: 160,
        y: 1016,
        size: 20,
        colors: ['#2f7d52', '#e8568c', '#ff9ab8'],
      }),
    ]),
    drawFountain(),
    drawBirds(random, 480, 350, palette.recess),
  ];
}

export const patuxai = {
  drawScene,
  palettes: {
    day: {
      sky: ['#124ea6', '#2f86dc', '#86c8f2', '#e6f6fb'],
      cloud: '#ffffff',
      stone: ['#ecd3a8', '#cfa878'],
      trim: '#fbeccb',
      recess: '#7d5a44',
      trees: ['#7cbf8a', '#3f9461'],
      lawn: ['#6cb85c', '#1f6b45', '#0c3328'],
      avenue: ['#f0dcba', '#8f7a70', '#2c2a3a'],
    },
    dusk: {
      sky: ['#1a1a4f', '#533a8c', '#d9739a', '#ffc48f'],
      cloud: '#ffc2b8',
      stone: ['#e09a5c', '#ffcf7d'],
      trim: '#ffe6a8',
      recess: '#63304a',
      trees: ['#70507f', '#3a3560'],
      lawn: ['#3c5a5c', '#1c2c45', '#0e1226'],
      avenue: ['#e8a878', '#5c3f5c', '#18142c'],
    },
  },
};
