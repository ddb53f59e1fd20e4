import { drawBulb, drawCrowd, drawGarland, drawMarketTent, drawSkyline } from '../drawing/city.js';
import { drawFoliage } from '../drawing/nature.js';
import { drawCumulusClouds, drawSky } from '../drawing/sky.js';
import {
  drawCircle,
  drawGlow,
  drawGroup,
  drawLine,
  drawPath,
  drawRect,
  drawSeries,
} from '../drawing/svg.js';
import { drawSurface } from '../drawing/water.js';

const HORIZON_Y = 640;
const TENT_COLORS = ['#ff5d73', '#ffc233', '#1ec8b6', '#4a90f4', '#ff8a3d', '#b072f0', '#6fd06a'];

function drawTentRows(random) {
  return drawSeries(8, (row, ratio) => {
    const scale = 0.24 + 0.9 * ratio ** 2;
    const y = 676 + 480 * ratio ** 1.9;
    return drawSeries(Math.ceil(1.7 / scale), (column) =>
      [-1, 1].map((side) => {
        const color = TENT_COLORS[(row * 3 + column * 2 + side + 1) % TENT_COLORS.length];
        return drawMarketTent(
          random,
          { x: 360 + side * scale * (150 + ratio * 66 + column * 206), y, scale },
          color,
        );
      }),
    );
  });
}

function drawClockTower() {
  return drawGroup({ x: 360, y: 660 }, [
    drawPath('M-26 0L-18-150H18L26 0Z', { horizontal: ['#fff1d6', '#d9a98a'] }),
    drawRect(-31, -200, 62, 60, '#34506b', 5),
    drawPath('M-42-198Q-12-214 0-252Q12-214 42-198Z', '#d9485a'),
    drawGlow(0, -170, 70, '#fff0b8'),
    drawCircle(0, -170, 22, '#fffbe8'),
    drawLine('M0-186V-170L-7-160', '#34506b', 3),
  ]);
}

function drawPennant(x, y, index) {
  return drawGroup(
    { x, y, rotation: (360 - x) / 20 },
    drawPath('M-20 0H20L0 50Z', TENT_COLORS[index % TENT_COLORS.length]),
  );
}

function drawScene(random, palette) {
  return [
    drawSky(palette.sky, HORIZON_Y),
    drawGlow(360, 620, 420, '#fff0b8'),
    drawCumulusClouds('#ffe9cf', [
      [110, 510, 1],
      [620, 480, 0.85],
    ]),
    drawSkyline(random, {
      baseY: HORIZON_Y,
      maxHeight: 160,
      paint: ['#5d93a5', '#c6bba5'],
      windowColor: '#fff3cf90',
    }),
    drawSurface(palette.ground, HORIZON_Y),
    drawFoliage(random, { y: 634, size: 24, colors: ['#3d7d78'] }),
    drawClockTower(),
    drawLine(
      drawSeries(9, (index) => `M${344 + index * 4} 680L${index * 190 - 400} 1560`),
      '#ffffff14',
      2,
    ),
    drawTentRows(random),
    drawGarland({ from: [200, 790], to: [520, 790], sag: 30, count: 9 }, drawBulb),
    drawCrowd(random, {
      count: 9,
      spread: 90,
      top: 850,
      bottom: 1160,
      color: '#33203f',
      shirtColors: TENT_COLORS,
    }),
    drawGarland({ from: [-20, 290], to: [740, 290], sag: 62, count: 14 }, drawPennant),
  ];
}

export const chatuchakMarket = {
  drawScene,
  palettes: {
    dusk: {
      sky: ['#0d3b5c', '#1c7890', '#7cc4b8', '#ffdca0'],
      ground: ['#ffd08f', '#d98468', '#5c3552', '#1e1630'],
    },
  },
};
