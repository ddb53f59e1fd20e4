import { animateLayer } from '../drawing/canvas.js';
import { drawFoliage, drawFrond } from '../drawing/nature.js';
import {
  drawCircle,
  drawEllipse,
  drawGroup,
  drawLine,
  drawPath,
  drawSeries,
  drawSymmetric,
} from '../drawing/svg.js';
import { drawSurface } from '../drawing/water.js';

// An aerial view. Each bank follows the same sine curve, offset to its own side.
function getBankX(y, side) {
  return 360 + side * 310 - Math.sin((y - 780) / 260) * 80;
}

function drawPaddler(y, rotation, vestColor) {
  return drawGroup({ y }, [
    drawEllipse(0, -12, 29, 50, '#3a2430'),
    drawLine('M-11-8V-46M11-8V-46', '#e0a478', 13),
    drawGroup({ rotation }, [
      drawSymmetric(0, [
        drawLine('M28 4L46-16L38-40', '#f0b88c', 11),
        drawLine('M0-40H110', '#26303f', 5),
        drawEllipse(124, -40, 30, 13, '#fff6e0'),
      ]),
      drawLine('M-160-52a34 30 0 1 0 50-14', '#ffffff80', 3, '22 10'),
      drawEllipse(0, 6, 36, 19, vestColor),
      drawCircle(2, 6, 24, '#00000030'),
      drawCircle(0, 2, 23, '#f7dfa0'),
      drawCircle(0, 2, 14, '#b8553a'),
      drawCircle(0, 2, 11, '#fdecbc'),
    ]),
  ]);
}

function drawKayak(placement, hullColors, vestColor) {
  const hull = 'M0-240C62-140 62 140 0 240C-62 140-62-140 0-240Z';
  return drawGroup(placement, [
    drawGroup({ x: 30, y: 22 }, drawPath(hull, '#04485250')),
    drawSymmetric(0, [
      drawLine('M4-250Q76-130 88 130', '#ffffff70', 4, '90 16 30 14'),
      drawLine('M10 246Q30 300 62 350', '#ffffff48', 4, '40 14'),
    ]),
    drawPath(hull, { horizontal: hullColors }),
    drawLine('M-20-176L26-146H-26L20-176ZM-20 176L26 146H-26L20 176Z', '#3a2430', 2.5),
    drawPaddler(-52, -22, vestColor),
    drawPaddler(84, -14, vestColor),
  ]);
}

function drawBank(random, side) {
  const { pickNumber, pickItem } = random;
  const outline = drawSeries(
    42,
    (index) =>
      `${index ? 'L' : 'M'}${getBankX(index * 40 - 40, side) + side * 60} ${index * 40 - 40}`,
  );
  return [
    drawLine(outline, '#b8f5d628', 290),
    drawLine(outline, '#d6f7d050', 220),
    drawLine(outline, '#ecdca8', 170),
    drawSeries(46, () => {
      const y = pickNumber(0, 1560);
      const radius = pickNumber(6, 19);
      return drawEllipse(getBankX(y, side) - side * pickNumber(10, 50), y, radius, radius * 0.8, {
        diagonal: ['#e0e0d0', '#74878a'],
      });
    }),
    drawSeries(26, (index) => {
      const x = getBankX(index * 62, side) + side * 84;
      return drawFoliage(random, {
        left: x - 30,
        right: x + 30,
        y: index * 62,
        size: 56,
        colors: [pickItem(['#124f3c', '#1a6647', '#237a4d'])],
      });
    }),
    drawSeries(8, (index) => {
      const y = index * 210 + pickNumber(0, 90);
      const scale = pickNumber(0.45, 0.68);
      return drawSeries(8, (frond) =>
        drawFrond(
          { x: getBankX(y, side) + side * 36, y, scale, rotation: frond * 45 + y },
          frond % 2 ? '#7cc45a' : '#4aa552',
        ),
      );
    }),
  ];
}

function drawScene(random, palette) {
  const { pickNumber } = random;
  return [
    drawSurface(palette.river, 0),
    drawSeries(90, () =>
      drawEllipse(pickNumber(0, 720), pickNumber(0, 1560), pickNumber(20, 60), pickNumber(16, 40), {
        radial: ['#05596630', '#05596600'],
      }),
    ),
    animateLayer(
      { y: 22, cycles: 2 },
      drawSeries(44, () =>
        drawLine(
          `M${pickNumber(90, 630)} ${pickNumber(60, 1460)}q-12 18-6 36t-6 36`,
          '#ffffff30',
          2.5,
        ),
      ),
    ),
    animateLayer(
      { x: 14, y: -20, phase: 0.2 },
      drawSeries(8, () =>
        drawGroup(
          { x: pickNumber(440, 560), y: pickNumber(900, 1060), rotation: pickNumber(10, 40) },
          drawPath('M0-18Q10-4 2 12L7 22H-7L-2 12Q-10-4 0-18Z', '#075c6690'),
        ),
      ),
    ),
    animateLayer(
      { x: 5, y: 14, phase: 0.4 },
      drawKayak({ x: 290, y: 400, scale: 0.5, rotation: 4 }, ['#ffe066', '#f0a81f'], '#e8384f'),
    ),
    animateLayer(
      { x: 9, y: 26 },
      drawKayak(
        { x: 360, y: 780, scale: 1.08, rotation: 18 },
        ['#ff8a52', '#f0502f', '#c42f2a'],
        '#ffd23f',
      ),
    ),
    [-1, 1].map((side) => drawBank(random, side)),
    drawSurface(['#04262e90', '#04262e00', '#04262e00', '#04262e10', '#04262ec0'], 0),
  ];
}

export const namSongKayak = {
  drawScene,
  palettes: { day: { river: ['#0b7580', '#17b0ab', '#38d0bc', '#12989c', '#095566'] } },
};
