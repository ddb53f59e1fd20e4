import { animateLayer } from '../drawing/canvas.js';
import { drawFoliage, drawPeaks } from '../drawing/nature.js';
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
import { drawSurface } from '../drawing/water.js';

const VALLEY_Y = 1080;

function drawBalloon(placement, colors) {
  const envelope =
    'M-24 150C-50 104-124 56-124-22C-124-96-66-138 0-138S124-96 124-22C124 56 50 104 24 150Z';
  return drawGroup(placement, [
    [1, 0.8, 0.52, 0.18].map((scaleX, index) =>
      drawGroup({ scaleX }, drawPath(envelope, colors[index % colors.length])),
    ),
    drawPath(envelope, { horizontal: ['#3a124850', '#3a124810', '#ffffff00', '#fff3c850'] }),
    drawPath('M-32 138H32L21 160H-21Z', '#5c2a3a'),
    drawGlow(0, 160, 54, '#ffc24d'),
    drawPath('M0 150Q12 170 0 176Q-12 170 0 150Z', '#fff0a8'),
    drawLine('M-20 160L-16 194M20 160L16 194', '#4a2a26', 2),
    [-7, 7].map((x) => drawCircle(x, 188, 5, '#3a2030')),
    drawRect(-19, 192, 38, 26, ['#b87a42', '#6b3f26'], 6),
  ]);
}

function drawMist(y, phase) {
  return animateLayer(
    { x: 30, phase },
    [120, 560].map((x) => drawEllipse(x, y, 340, 46, { radial: ['#fff0e0b0', '#fff0e000'] })),
  );
}

function drawScene(random, palette) {
  return [
    drawSky(palette.sky, VALLEY_Y),
    drawSun(500, 850, 62, '#fff6d6'),
    animateLayer(
      { x: 20 },
      drawStratusClouds('#ffffff', [
        [120, 380, 1],
        [600, 660, 0.9],
        [560, 300, 0.7],
      ]),
    ),
    drawPeaks(random, VALLEY_Y, palette.farPeaks, [
      [40, 330, 150],
      [230, 260, 140],
      [400, 210, 130],
      [640, 310, 150],
    ]),
    drawPeaks(random, VALLEY_Y, palette.middlePeaks, [
      [140, 250, 110],
      [300, 150, 100],
      [560, 190, 100],
      [720, 270, 110],
    ]),
    drawMist(1030, 0.2),
    drawFoliage(random, { y: VALLEY_Y - 2, size: 14, colors: ['#7f9c88'] }),
    drawSurface(palette.fields, VALLEY_Y),
    drawSeries(7, (_, ratio) =>
      drawLine(
        `M0 ${1110 + ratio ** 1.6 * 380}q180-${20 + ratio * 40} 360 0t360-10`,
        '#f0ffc01c',
        4 + ratio * 20,
      ),
    ),
    drawPath(
      'M430 1080C300 1120 520 1150 380 1210S120 1360 200 1560H520C340 1380 470 1300 530 1220S370 1124 460 1080Z',
      palette.river,
    ),
    drawPeaks(random, 1130, palette.nearPeaks, [
      [0, 300, 120],
      [130, 130, 90],
      [690, 210, 110],
    ]),
    [
      [-20, 240],
      [570, 740],
    ].map(([left, right]) =>
      drawFoliage(random, { left, right, y: 1124, size: 20, colors: [palette.fields[1]] }),
    ),
    animateLayer({ x: 6, y: 12, phase: 0.3 }, [
      drawBalloon({ x: 590, y: 500, scale: 0.46 }, ['#14a8a0', '#fff3dc']),
      drawBalloon({ x: 610, y: 730, scale: 0.2 }, ['#f0567a', '#ffd9a0']),
    ]),
    animateLayer(
      { x: -8, y: 14, phase: 0.6 },
      drawBalloon({ x: 104, y: 660, scale: 0.34 }, ['#6b4fc9', '#ffc94d']),
    ),
    animateLayer(
      { x: 10, y: 22 },
      drawBalloon({ x: 330, y: 610, scale: 1.16 }, ['#e8384f', '#ff9a3c', '#fff0cf', '#e8384f']),
    ),
  ];
}

export const vangViengBalloons = {
  drawScene,
  palettes: {
    sunrise: {
      sky: ['#27457f', '#6f86c2', '#f0b4b8', '#ffdcae', '#fff0c4'],
      farPeaks: ['#a596c2', '#f7d2bc'],
      middlePeaks: ['#5c749c', '#c2b4b4'],
      nearPeaks: ['#27505f', '#2f6660'],
      fields: ['#9ab86c', '#275c4c', '#0c2429'],
      river: ['#ffe9c4', '#7d8fb0', '#1c3350'],
    },
    day: {
      sky: ['#155fb8', '#3fa0e6', '#a8e0f5', '#f3fcf0'],
      farPeaks: ['#86b8cf', '#d6f0e6'],
      middlePeaks: ['#4a948f', '#a8d6b8'],
      nearPeaks: ['#1f6b52', '#38875a'],
      fields: ['#b0d65c', '#2f7d45', '#0f3828'],
      river: ['#d6f6f5', '#48a8c2', '#14486b'],
    },
  },
};
