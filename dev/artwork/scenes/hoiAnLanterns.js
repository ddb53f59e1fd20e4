import { animateLayer } from '../drawing/canvas.js';
import { drawGarland, drawLantern, drawShutteredWindow } from '../drawing/city.js';
import { drawFoliage } from '../drawing/nature.js';
import { drawSky, drawStars } from '../drawing/sky.js';
import {
  drawEllipse,
  drawGlow,
  drawGroup,
  drawLine,
  drawPath,
  drawRect,
  drawSeries,
} from '../drawing/svg.js';
import { drawReflection, drawSampan, drawShimmerLayers, drawSurface } from '../drawing/water.js';

const WATER_Y = 980;
const SILK_COLORS = ['#ff3d52', '#ffab1f', '#1fc9b5', '#e85cd0', '#ff7a2b', '#5c8cff'];

function drawMerchantHouse(x, height, index) {
  const top = -height;
  return drawGroup({ x, y: WATER_Y - 16 }, [
    drawRect(-76, top, 152, height, index % 2 ? ['#a8641f', '#f7b838'] : ['#c2802a', '#ffd05c']),
    [-36, 36].map((windowX) =>
      drawShutteredWindow({ x: windowX, y: top + 22, scale: 0.8 }, '#1c5c5c', '#fff0b0'),
    ),
    drawRect(-52, -72, 104, 72, ['#fff0b0', '#ff9a3c']),
    drawLine('M-52 0V-72M-20 0V-72M20 0V-72M52 0V-72', '#4a2418', 6),
    [
      [top, 46],
      [-74, 24],
    ].map(([y, rise]) => [
      drawPath(`M-92 ${y}q16-10 22-${rise}H70q6 ${rise - 10} 22 ${rise}Z`, ['#3a1c2c', '#7d3a2c']),
      drawLine(
        drawSeries(13, (tile) => `M${tile * 11 - 66} ${y - rise + 3}L${tile * 13 - 78} ${y - 2}`),
        '#1c0c1c50',
        2,
      ),
      drawLine(`M-78 ${y - rise - 8}q4 8 14 8H64q10 0 14-8`, '#2c1424', 5),
    ]),
    [-62, 62].map((lanternX) =>
      drawLantern({ x: lanternX, y: -76, scale: 0.3 }, SILK_COLORS[index]),
    ),
  ]);
}

function drawFloatingCandle(placement, color) {
  return drawGroup(placement, [
    drawGlow(0, -10, 64, '#ffb84d'),
    drawEllipse(0, 12, 26, 5, `${color}60`),
    drawPath('M-16 6L-26-16L-10-8L0-20L10-8L26-16L16 6Z', ['#fff0b0', color]),
    drawEllipse(0, -18, 4, 9, '#fffbe6'),
  ]);
}

function drawScene(random, palette) {
  const houses = [190, 226, 196, 236, 200].map((height, index) =>
    drawMerchantHouse(index * 154 + 52, height, index),
  );
  const lanternRows = [
    { y: 596, count: 11, scale: 0.46 },
    { y: 400, count: 5, scale: 1.3 },
    { y: 230, count: 6, scale: 0.9 },
  ];
  return [
    drawSky(palette.sky, WATER_Y),
    drawStars(random, 600),
    drawFoliage(random, { y: 770, size: 54, colors: ['#122c45'] }),
    drawSurface(palette.water, WATER_Y),
    drawReflection(WATER_Y, 0.4, houses),
    houses,
    drawRect(0, WATER_Y - 16, 720, 18, '#2c1828'),
    ...drawShimmerLayers(random, { top: 990, bottom: 1240, color: '#ffd98a70' }),
    animateLayer({ x: 26, y: 2 }, drawSampan({ x: 380, y: 1080, scale: 1.15 }, '#140c20')),
    animateLayer(
      { x: -10, y: 4, phase: 0.2 },
      drawSeries(11, (index, ratio) =>
        drawFloatingCandle(
          { x: 360 + Math.sin(index * 2.4) * 310, y: 1130 + ratio * 170, scale: 0.6 + ratio * 0.5 },
          SILK_COLORS[index % 5],
        ),
      ),
    ),
    ...lanternRows.map(({ y, count, scale }, row) =>
      animateLayer(
        { x: 14 * scale, y: 3, phase: row * 0.3, cycles: 2 },
        drawGarland({ from: [-40, y], to: [760, y - 20], sag: 56, count }, (x, lanternY, index) =>
          drawLantern(
            { x, y: lanternY, scale, scaleX: scale * (index % 2 ? 0.76 : 1.05) },
            SILK_COLORS[(index + row * 4) % SILK_COLORS.length],
          ),
        ),
      ),
    ),
  ];
}

export const hoiAnLanterns = {
  drawScene,
  palettes: {
    night: {
      sky: ['#06122b', '#0f2850', '#1c4f73', '#3a8a94'],
      water: ['#3f4a4a', '#10263a', '#050d1c'],
    },
  },
};
