import { drawLeaf } from '../drawing/nature.js';
import {
  drawCircle,
  drawEllipse,
  drawGroup,
  drawLine,
  drawPath,
  drawRect,
  drawSeries,
} from '../drawing/svg.js';
import { drawSurface } from '../drawing/water.js';

function drawDish(x, y, radius, fillPaint) {
  const rimRadius = radius * 0.925;
  return [
    drawCircle(x + radius * 0.08, y + radius * 0.14, radius * 1.16, {
      radial: ['#00000090', '#00000090', '#00000090', '#00000070', '#00000000'],
    }),
    drawCircle(x, y, radius, { diagonal: ['#ffffff', '#dfd8cc'] }),
    drawLine(
      `M${x - rimRadius} ${y}a${rimRadius} ${rimRadius} 0 1 1 0 1`,
      '#2a56a8',
      radius / 32,
      `${radius / 16} ${radius / 18} 0.1 ${radius / 18}`,
    ),
    drawCircle(x, y, radius * 0.85, fillPaint),
  ];
}

function drawLime(placement) {
  return drawGroup(placement, [
    drawCircle(3, 5, 43, '#00000030'),
    drawCircle(0, 0, 42, '#4a9c2f'),
    drawCircle(0, 0, 37, '#f0f9c8'),
    drawSeries(8, (index) =>
      drawGroup({ rotation: index * 45 }, drawPath('M0-4L-11-31Q0-36 11-31Z', '#b0d94a')),
    ),
  ]);
}

function drawEgg(placement) {
  return drawGroup(placement, [
    drawEllipse(4, 6, 50, 63, '#6b200c50'),
    drawEllipse(0, 0, 48, 62, ['#ffffff', '#f5e6cc']),
    drawCircle(0, 8, 29, { radial: ['#ff8f14', '#ffab24', '#ffcf52'] }),
    drawEllipse(-9, -2, 7, 4, '#ffffff80'),
  ]);
}

function drawChili(placement) {
  return drawGroup(placement, [
    drawLine('M0 0q0-20 12-28', '#4a9c3c', 6),
    drawPath('M-12 0Q0-10 12 0Q16 70-26 124Q-6 60-12 0Z', { horizontal: ['#ff5a45', '#c91f26'] }),
    drawLine('M-3 10q3 26 0 46', '#ffffff70', 3),
  ]);
}

function drawSoup(random) {
  const { pickNumber, pickItem } = random;
  const drawScatter = (count, [x, y, radius], drawItem) =>
    drawSeries(count, () => {
      const angle = pickNumber(0, Math.PI * 2);
      const distance = Math.sqrt(pickNumber(0, 1)) * radius;
      return drawGroup(
        {
          x: x + Math.cos(angle) * distance,
          y: y + Math.sin(angle) * distance,
          rotation: pickNumber(0, 360),
        },
        drawItem(),
      );
    });
  const drawNoodle = (index) => {
    const radius = 44 + index * 11;
    const strand = `M${-radius} 14A${radius} ${radius} 0 0 1 ${radius} 14`;
    return [drawLine(strand, '#cf9550', 12), drawLine(strand, '#fff1cf', 8.5)];
  };
  return drawGroup({ x: 360, y: 780 }, [
    drawScatter(90, [0, 0, 232], () => drawCircle(0, 0, pickNumber(3, 10), '#ffcf5c70')),
    drawScatter(22, [-14, -4, 134], () => drawSeries(4, drawNoodle)),
    drawSeries(4, (index) =>
      drawGroup({ x: -150 + index * 36, y: 56 + index * 34, rotation: 50 - index * 16 }, [
        drawEllipse(3, 5, 42, 64, '#5c1c0c50'),
        drawEllipse(0, 0, 40, 62, '#9c5433'),
        drawEllipse(0, 0, 34, 56, ['#ecbc9c', '#d4926f']),
        drawLine('M-14-34q22 20 2 38t10 36', '#fbe3cc', 4),
      ]),
    ),
    drawEgg({ x: 160, y: 20, rotation: -60 }),
    drawEgg({ x: 110, y: 122, rotation: -24 }),
    drawScatter(70, [0, -14, 52], () =>
      drawEllipse(0, 0, 12, 9, pickItem(['#b8381c', '#d9552a', '#8f2c18'])),
    ),
    drawLime({ x: -142, y: -112, scale: 1.15 }),
    drawScatter(15, [70, -128, 34], () =>
      drawLeaf({ scale: pickNumber(0.5, 0.8) }, pickItem(['#2f8f3f', '#52b04a', '#74c454'])),
    ),
    drawScatter(30, [0, 0, 205], () =>
      drawLine('M-6 0a6 5 0 1 1 0 1', pickItem(['#4aa53c', '#a0d468']), 4),
    ),
    drawScatter(9, [0, 0, 200], () => [
      drawCircle(0, 0, 12, '#e0262a'),
      drawCircle(0, 0, 7, '#ff9a62'),
      drawCircle(2, 1, 2.5, '#fff0b8'),
    ]),
  ]);
}

function drawScene(random, palette) {
  const { pickNumber } = random;
  return [
    drawSurface(palette.table, 0),
    drawSeries(70, () =>
      drawLine(
        `M${pickNumber(0, 720)} ${pickNumber(-100, 1500)}q8 90 0 180t0 140`,
        '#ffffff0b',
        pickNumber(1, 4),
      ),
    ),
    drawLine(
      drawSeries(4, (index) => `M${index * 180 + 90} 0V1560`),
      '#03181e70',
      4,
    ),
    drawGroup({ x: 350, y: 800, rotation: -12 }, [
      drawLine(
        drawSeries(50, (index) => `M${index * 12 - 294} -368V368`),
        '#ecd0a0',
        3,
      ),
      drawRect(-300, -346, 600, 692, '#9c2438'),
      [-310, 310].map((y) => [
        drawRect(-300, y - 24, 600, 48, '#3a1c45'),
        drawSeries(15, (index) =>
          drawPath(
            `M${index * 40 - 298} ${y}l18-18 18 18-18 18Z`,
            index % 2 ? '#f2b63c' : '#fbeccb',
          ),
        ),
      ]),
    ]),
    drawDish(570, 370, 112, '#efe9dc'),
    drawSeries(7, (index) =>
      drawLeaf(
        { x: 566, y: 376, rotation: index * 32 - 150, scale: 0.92 },
        index % 2 ? '#2f8f3f' : '#5cb84f',
      ),
    ),
    drawLime({ x: 596, y: 398 }),
    drawDish(130, 400, 66, { radial: ['#e8552a', '#8f1c14'] }),
    drawSeries(18, () => drawEllipse(pickNumber(98, 162), pickNumber(368, 432), 3.5, 2, '#ffd98a')),
    drawDish(360, 780, 296, { radial: ['#f7b04a', '#f09a38', '#e07a28', '#b8481a'] }),
    drawSoup(random),
    [0, 1].map((index) =>
      drawGroup({ x: 690 + index * 26, y: 760, rotation: 27 + index * 2 }, [
        drawPath('M4 8h8l6 470H0Z', '#00000040'),
        drawPath('M-4 0h8l5 470H-9Z', '#ecc484'),
        drawRect(-9, 390, 18, 80, '#3a1c20', 3),
      ]),
    ),
    drawChili({ x: 100, y: 1070, rotation: -50 }),
    drawChili({ x: 70, y: 1110, rotation: -24, scale: 0.85 }),
  ];
}

export const noodleBowl = {
  drawScene,
  palettes: { teal: { table: ['#082830', '#14606b', '#12565f', '#061c24'] } },
};
