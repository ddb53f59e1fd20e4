import { drawBulb } from '../drawing/city.js';
import { drawLounger, drawParasol } from '../drawing/furniture.js';
import { drawFoliage, drawPalm, drawPottedPlant } from '../drawing/nature.js';
import { drawCumulusClouds, drawSky, drawSun } from '../drawing/sky.js';
import { drawGroup, drawLine, drawPath, drawRect, drawSeries } from '../drawing/svg.js';
import { drawReflection, drawShimmerLayers, drawSurface } from '../drawing/water.js';

const DECK_Y = 980;

function drawGlassWall(x, y, width, height, interior) {
  return [
    drawRect(x, y, width, height, ['#fff0c2', '#ffb866']),
    interior,
    drawLine(
      [
        `M${x} ${y}h${width}v${height}H${x}Z`,
        [1, 2].map((pane) => `M${x + (pane * width) / 3} ${y}v${height}`),
      ],
      '#4a3433',
      4,
    ),
  ];
}

function drawVilla({ wall }) {
  const bed = [
    drawRect(262, 738, 116, 50, '#b0703f', 8),
    drawRect(252, 768, 136, 30, '#fffaf0', 8),
    [274, 324].map((x) => drawRect(x, 752, 42, 18, '#ffffff', 7)),
    drawRect(252, 782, 136, 16, '#1f9c9a'),
  ];
  const lounge = [
    drawRect(190, 914, 130, 46, '#d9694a', 12),
    drawRect(180, 936, 150, 26, '#ec8560', 9),
    drawPottedPlant({ x: 390, y: 966, scale: 0.42 }, '#fffaf0'),
    [220, 290].map((x) => drawBulb(x, 856)),
  ];
  return [
    drawRect(196, 676, 330, 140, wall),
    drawGlassWall(216, 696, 210, 108, bed),
    drawLine(
      drawSeries(7, (index) => `M${446 + index * 10} 696v108`),
      '#a8683c',
      5,
    ),
    drawPath('M146 684L270 584H452L576 684Z', ['#a87445', '#6b4229']),
    drawLine(
      drawSeries(30, (_, ratio) => `M${272 + ratio * 178} 587L${154 + ratio * 414} 684`),
      '#f0c88a40',
      2,
    ),
    drawLine('M266 584H456', '#54321f', 9),
    drawRect(140, 820, 440, 150, wall),
    drawGlassWall(162, 846, 276, 120, lounge),
    drawRect(474, 852, 68, 116, ['#a8683c', '#7d4829'], 3),
    drawBulb(560, 870),
    drawRect(118, 808, 484, 20, '#fffaf0', 3),
    drawRect(130, 770, 460, 38, '#d6f6ff38'),
    drawLine('M130 808V770H590V808', '#fffaf0', 3),
    drawRect(-30, 966, 780, 15, ['#f7e3c4', '#c9a078']),
  ];
}

function drawFrangipani(placement) {
  return drawGroup(
    placement,
    drawSeries(5, (index) =>
      drawGroup(
        { rotation: index * 72 },
        drawPath('M0 0C-22-14-14-42 4-38S14-12 0 0Z', ['#ffffff', '#fffaf0', '#ffc933']),
      ),
    ),
  );
}

function drawScene(random, palette) {
  const villa = drawVilla(palette);
  return [
    drawSky(palette.sky, 850),
    drawSun(640, 790, 44, '#fff6d6'),
    drawCumulusClouds(palette.cloud, [
      [400, 500, 0.9],
      [90, 760, 0.9],
    ]),
    drawRect(0, 850, 720, 130, palette.sea),
    drawLine('M600 864h80M620 880h50M10 876h70M590 900h110', '#ffffff80', 3),
    drawPalm({ x: 40, y: 975, scale: 1.15 }, palette.palm, '#54392c'),
    drawPalm({ x: 700, y: 975, scale: 1.02, scaleX: -1.02 }, palette.palm, '#54392c'),
    drawFoliage(random, { right: 130, y: 940, size: 26, colors: [palette.palm, '#d9487f'] }),
    drawSurface(['#62dcd0', '#149ca8', '#0a566e', '#06283c'], DECK_Y),
    drawReflection(DECK_Y, 0.3, villa),
    villa,
    drawParasol({ x: 640, y: 968, scale: 0.6 }, '#f0684a'),
    drawLounger({ x: 630, y: 968, scale: 0.6, scaleX: -0.6 }, '#f0684a'),
    ...drawShimmerLayers(random, { top: 995, bottom: 1300, color: '#e6fffa60' }),
    [
      [130, 1100, 0.9],
      [196, 1136, 0.6],
      [560, 1076, 0.66],
    ].map(([x, y, scale]) => drawFrangipani({ x, y, scale: scale * 0.7, scaleX: scale })),
  ];
}

export const beachVilla = {
  drawScene,
  palettes: {
    dusk: {
      sky: ['#17405f', '#4f7f9c', '#e8a8a0', '#ffd6a0'],
      cloud: '#ffd9c9',
      sea: ['#e8b09c', '#3f8fa3'],
      wall: ['#e0c9b8', '#fbecd9'],
      palm: '#143f42',
    },
    day: {
      sky: ['#0f6bc2', '#45b0ec', '#d6f4fb'],
      cloud: '#ffffff',
      sea: ['#1490c9', '#5cdcd6'],
      wall: ['#e6e6e0', '#ffffff'],
      palm: '#1f8052',
    },
  },
};
