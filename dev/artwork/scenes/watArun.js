import { animateLayer } from '../drawing/canvas.js';
import { drawBulb, drawSkyline, drawTempleHall } from '../drawing/city.js';
import { drawFoliage } from '../drawing/nature.js';
import { drawBirds, drawSky, drawStratusClouds, drawSun } from '../drawing/sky.js';
import {
  drawEllipse,
  drawGroup,
  drawLine,
  drawPath,
  drawRect,
  drawSeries,
  drawSymmetric,
} from '../drawing/svg.js';
import { drawReflection, drawSampan, drawShimmerLayers, drawSurface } from '../drawing/water.js';

const HORIZON_Y = 960;

function drawPrang(placement, { temple, trim }) {
  const tiers = drawSeries(15, (index, ratio) => {
    const halfWidth = 21 + 112 * (1 - ratio) ** 2.1;
    const y = -25 * (index + 1);
    return [
      drawPath(`M${-halfWidth} ${y + 26}l7-20h-4v-6H${halfWidth - 3}v6h-4l7 20Z`, temple),
      drawLine(
        `M${7 - halfWidth} ${y + 4}H${halfWidth - 7}`,
        `${trim}${index % 3 ? '48' : 'd0'}`,
        2.4,
        index % 3 ? '0.1 7' : 'none',
      ),
    ];
  });
  return drawGroup(placement, [
    tiers,
    drawPath('M-21-372C-23-430-18-478 0-490C18-478 23-430 21-372Z', temple),
    drawLine('M0-488V-548M-9-526q0 14 9 14t9-14', temple, 3),
    drawLine('M-15-396h30M-15-418h30M-13-440h26M-9-461h18', `${trim}50`, 2),
    drawEllipse(0, -50, 90, 110, { radial: [`${trim}50`, `${trim}00`] }),
    drawPath('M-8-250v-26l8-14 8 14v26ZM-13-24v-40l13-20 13 20v40Z', trim),
  ]);
}

function drawScene(random, palette) {
  const hallColors = {
    wallColor: palette.temple,
    roofColor: palette.shore,
    trimColor: palette.trim,
  };
  const temple = [
    drawSymmetric(360, drawPrang({ x: 150, y: 940, scale: 0.52 }, palette)),
    drawPrang({ x: 360, y: 940, scale: 0.98 }, palette),
    drawSymmetric(360, [
      drawFoliage(random, { right: 70, y: 912, size: 40, colors: [palette.shore] }),
      drawTempleHall({ x: 236, y: 942, scale: 0.36 }, hallColors),
    ]),
    drawRect(-30, 938, 780, 23, palette.shore),
    drawSeries(15, (index) =>
      drawGroup({ x: 24 + index * 48, y: 943, scale: 0.5 }, drawBulb(0, 0)),
    ),
  ];
  return [
    drawSky(palette.sky, HORIZON_Y),
    drawSun(486, 770, 92, palette.sun),
    animateLayer(
      { x: 22 },
      drawStratusClouds('#ffe2dc', [
        [570, 390, 1],
        [140, 470, 1.05],
        [640, 580, 0.9],
        [60, 650, 0.8],
      ]),
    ),
    drawSkyline(random, {
      baseY: HORIZON_Y,
      maxHeight: 130,
      paint: `${palette.temple}28`,
      windowColor: '#ffffff30',
    }),
    drawSurface(palette.water, HORIZON_Y),
    drawReflection(HORIZON_Y, 0.36, temple),
    temple,
    animateLayer({ x: 16, y: 8, phase: 0.3 }, drawBirds(random, 110, 570, palette.temple)),
    ...drawShimmerLayers(random, {
      x: 490,
      spread: 56,
      top: 968,
      bottom: 1150,
      color: `${palette.sun}b0`,
    }),
    animateLayer({ x: 34, y: 3 }, drawSampan({ x: 200, y: 1086 }, palette.shore)),
  ];
}

export const watArun = {
  drawScene,
  palettes: {
    sunset: {
      sky: ['#241d52', '#66336f', '#bb4d7c', '#fb8f62', '#ffd58a'],
      water: ['#e8925f', '#8a3a63', '#3a1c48', '#150f2b'],
      sun: '#fff0c0',
      temple: '#2f1846',
      shore: '#211238',
      trim: '#ffbd6b',
    },
    day: {
      sky: ['#1f74bd', '#48a9e2', '#9edcf0', '#fdf3d6'],
      water: ['#8fd6dc', '#3399b8', '#124a6b'],
      sun: '#fffbe6',
      temple: '#2f6475',
      shore: '#1a4a52',
      trim: '#f6ecd0',
    },
  },
};
