import { drawPerson } from '../drawing/city.js';
import { drawFoliage, drawPeaks } from '../drawing/nature.js';
import {
  drawBirds,
  drawCumulusClouds,
  drawSky,
  drawStratusClouds,
  drawSun,
} from '../drawing/sky.js';
import { drawEllipse, drawGroup, drawLine, drawPath, drawSeries } from '../drawing/svg.js';
import { drawSurface } from '../drawing/water.js';

const STONE = { horizontal: ['#c9cbbc', '#9aa39c', '#66757a'] };

function getDeckY(x) {
  return 800 - (x - 250) ** 2 / 1500;
}

function drawFinger([x, y, rotation, length]) {
  return drawGroup({ x, y, rotation }, [
    drawPath(
      `M-25 30Q-30 ${-length * 0.5} -17 ${18 - length}Q2 ${-12 - length} 20 ${18 - length}Q20 ${-length * 0.5} 25 30Z`,
      STONE,
    ),
    drawLine(`M-16 ${-length * 0.72}q14 6 28 0M-19 ${-length * 0.44}q16 6 32 0`, '#4a585c70', 2.5),
  ]);
}

// The fingers rise behind the deck and the thumb closes in front of it.
function drawHandBack(random, placement) {
  const { pickNumber } = random;
  return drawGroup(placement, [
    [
      [66, 50, 26, 170],
      [28, 24, 13, 200],
      [-16, 16, 1, 210],
      [-58, 28, -12, 195],
    ].map(drawFinger),
    drawPath('M-86 20H96Q100 120 52 190Q40 320 72 540H-92Q-54 320-60 200Q-104 130-86 20Z', STONE),
    drawLine(
      'M-30 90Q10 130 0 190M70 70Q30 76 0 100M-44 214q40 14 84-4M20 250l-14 34 12 24-8 40',
      '#4a585c60',
      3,
    ),
    drawSeries(40, () =>
      drawEllipse(
        pickNumber(-52, 42),
        pickNumber(70, 380),
        pickNumber(3, 13),
        pickNumber(3, 9),
        '#5c855038',
      ),
    ),
  ]);
}

function drawThumb(placement) {
  return drawGroup(placement, [
    drawPath(
      'M-58 204Q-128 140-136 60Q-150 20-146-14Q-132-44-108-18Q-98 14-88 44Q-30 80-22 140Q-24 186-58 204Z',
      { diagonal: ['#d6d6c6', '#b4baae', '#a0a89f'] },
    ),
    drawLine('M-130 50q18 2 34-10', '#4a585c70', 2.5),
  ]);
}

function drawDeck(random) {
  const deck = `M${drawSeries(40, (index) => [index * 20 - 30, getDeckY(index * 20 - 30)]).join('L')}`;
  const shirtColors = ['#f0503c', '#ffffff', '#2f7de0', '#ff8fb8', '#14a8a0'];
  return [
    drawSeries(13, (index) => {
      const x = index * 56 + random.pickNumber(0, 30);
      return drawPerson(
        { x, y: getDeckY(x) - 6, scale: 0.66 - index * 0.014 },
        { color: '#3a2c38', shirtColor: shirtColors[index % shirtColors.length] },
      );
    }),
    drawLine(
      drawSeries(62, (index) => `M${index * 12} ${getDeckY(index * 12)}v-34`),
      '#f2b62c',
      2.5,
    ),
    [
      [20, '#a86a14', 22],
      [4, '#f7b92b', 22],
      [-6, '#ffe98f', 5],
      [-35, '#ffd84d', 6],
    ].map(([y, color, width]) => drawGroup({ y }, drawLine(deck, color, width))),
    drawGroup({ y: -11 }, drawLine(deck, '#b85cd6', 8, '0.1 9 0.1 26')),
  ];
}

function drawForest(random) {
  const { pickNumber } = random;
  const greens = [
    '#a8d49c',
    '#74b87f',
    '#4a9c68',
    '#2f7d57',
    '#1f6148',
    '#144839',
    '#0d332b',
    '#08241f',
  ];
  return [
    drawSurface(greens.slice(1), 1130),
    drawSeries(7, (row) =>
      drawSeries(9 - Math.floor(row / 2), (_, ratio) => {
        const x = ratio * 740 + pickNumber(-30, 10);
        const y = 1090 + row * 70 + Math.sin(ratio * Math.PI) * 60 + pickNumber(-22, 22);
        return drawFoliage(random, {
          left: x - 20,
          right: x + 20,
          y,
          size: 44 + row * 6,
          colors: greens.slice(row, row + 2),
        });
      }),
    ),
  ];
}

function drawScene(random, palette) {
  const hands = [
    { x: 540, y: 730, scale: 0.82, scaleX: -0.82, rotation: -6 },
    { x: 220, y: 770, scale: 1.1 },
  ];
  return [
    drawSky(palette.sky, 1200),
    drawSun(410, 500, 50, '#fffbe6'),
    drawStratusClouds('#ffffff', [
      [130, 420, 1.1],
      [610, 360, 0.9],
    ]),
    drawPeaks(
      random,
      1040,
      ['#7fa5cc', '#e6eef0'],
      [
        [60, 220, 260],
        [420, 180, 240],
        [720, 260, 220],
      ],
    ),
    drawPeaks(
      random,
      1200,
      ['#6ba3b0', '#cfe6dc'],
      [
        [0, 260, 220],
        [380, 210, 230],
        [700, 280, 200],
      ],
    ),
    drawCumulusClouds('#ffffff', [
      [50, 1060, 1],
      [400, 1090, 0.9],
      [690, 1030, 0.8],
    ]),
    hands.map((placement) => drawHandBack(random, placement)),
    drawDeck(random),
    hands.map(drawThumb),
    drawForest(random),
    drawBirds(random, 500, 450, '#3f5c80'),
  ];
}

export const goldenBridge = {
  drawScene,
  palettes: {
    morning: { sky: ['#2a5599', '#6ba3d9', '#cfe3f0', '#fff0dc', '#e6f0ec'] },
    sunset: { sky: ['#3f2c70', '#b8629c', '#ffb08f', '#ffe3b0', '#f7e6dc'] },
  },
};
