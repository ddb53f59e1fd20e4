import { drawShutteredWindow } from '../drawing/city.js';
import { drawSteam } from '../drawing/furniture.js';
import { drawLeaf, drawPottedPlant } from '../drawing/nature.js';
import {
  applyClip,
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

const TABLE_Y = 980;
const STEEL = { horizontal: ['#8a929c', '#f7f9fb', '#c2c9d0', '#949ca8', '#666e7d'] };

function drawGlass(id, contents) {
  const outline = 'M-108-270H108L92-16Q90 6 0 6T-92-16Z';
  return [
    drawPath(outline, '#ffffff48'),
    applyClip(id, drawPath('M-100-270H100L85-32Q80-16 0-16T-85-32Z', '#000000'), contents),
    drawLine(outline, '#ffffffa0', 3),
    drawPath('M-86-250h18l10 206h-14Z', ['#ffffff90', '#ffffff20']),
  ];
}

function drawPhin() {
  return drawGroup({ x: 310, y: 1090 }, [
    drawEllipse(26, 22, 200, 40, '#1c0c0850'),
    drawEllipse(0, 6, 176, 38, ['#ffffff', '#c9d6d6']),
    drawEllipse(0, 2, 150, 28, '#2a8a8a'),
    drawEllipse(0, 1, 144, 25, '#f3f6f0'),
    drawGlass('hot-glass', [
      drawRect(-110, -176, 220, 110, ['#2c120a', '#3f1c0e', '#8a4f26']),
      drawPath('M-110-80q50-14 110 0t110-4V0H-110Z', ['#e8c48a', '#fff3d6', '#fff3d6']),
      drawEllipse(0, -176, 95, 12, '#6b3a1c'),
      drawLine('M-30-176a30 5 0 1 0 0-1', '#c98f52', 2),
      drawPath('M0-240Q16-212 0-208Q-16-212 0-240Z', '#3f1c0e'),
    ]),
    drawEllipse(0, -270, 142, 17, '#666e7d'),
    drawEllipse(0, -276, 142, 16, STEEL),
    drawSymmetric(0, drawRect(84, -396, 40, 17, '#2c2428', 8)),
    drawPath('M-92-430H92L82-282Q0-264-82-282Z', STEEL),
    drawLine('M-88-404Q0-388 88-404M-82-306Q0-290 82-306', '#5c647060', 2.5),
    drawEllipse(0, -430, 102, 13, '#737b88'),
    drawPath('M-102-433Q0-484 102-433Q0-416-102-433Z', STEEL),
    drawRect(-15, -482, 30, 28, STEEL, 11),
  ]);
}

function drawIcedCoffee(random) {
  return drawGroup({ x: 580, y: 1040, scale: 0.86, scaleX: 0.66 }, [
    drawEllipse(26, 4, 136, 22, '#1c0c0850'),
    drawLine('M10-100L66-380', '#1f8f85', 15),
    drawGlass('iced-glass', [
      drawRect(-110, -232, 220, 230, ['#7d4520', '#c48a50', '#f0d6a8']),
      drawSeries(6, (index) =>
        drawGroup(
          { x: index % 2 ? 38 : -36, y: index * 26 - 226, rotation: random.pickNumber(-24, 24) },
          drawRect(-34, -28, 68, 56, { diagonal: ['#ffffffa0', '#ffffff20'] }, 12),
        ),
      ),
    ]),
  ]);
}

function drawBougainvillea(random) {
  const { pickNumber, pickItem } = random;
  return drawSeries(15, (vine) => {
    const length = 190 + Math.abs(vine - 6) * 34 + pickNumber(-50, 50);
    return [
      drawLine(`M${vine * 52} 0v${length}`, '#2c4a2a', 3),
      drawSeries(20, (_, ratio) =>
        drawLeaf(
          {
            x: vine * 52,
            y: ratio * length - 20,
            rotation: pickNumber(100, 260),
            scale: 0.75 - ratio * 0.35,
          },
          pickItem(['#17452f', '#22603a', '#357a42']),
        ),
      ),
      drawSeries(9, () => {
        const color = pickItem(['#d92672', '#f0508f', '#b01c66']);
        return drawGroup(
          {
            x: vine * 52 + pickNumber(-26, 26),
            y: pickNumber(0.35, 1.05) * length,
            rotation: pickNumber(0, 120),
          },
          [
            [0, 120, 240].map((rotation) =>
              drawLeaf({ rotation, scale: 0.2, scaleX: 0.36 }, color),
            ),
            drawCircle(0, 0, 2.5, '#fff3d6'),
          ],
        );
      }),
    ];
  });
}

function drawScene(random, palette) {
  const { pickNumber } = random;
  return [
    drawRect(0, 0, 720, TABLE_Y, palette.wall),
    drawGlow(280, 700, 440, '#fff0b8'),
    drawShutteredWindow({ x: 690, y: 520, scale: 5.4 }, '#1c7a78', ['#bfeaf0', '#fff6d6']),
    drawBougainvillea(random),
    drawRect(0, 0, 720, 400, ['#0c2018a0', '#0c201800']),
    drawSurface(palette.table, TABLE_Y),
    drawLine(
      drawSeries(9, (index) => `M${index * 110 - 80} ${TABLE_Y}L${index * 220 - 520} 1560`),
      '#1c0c0838',
      3,
    ),
    drawPottedPlant({ x: 76, y: 1020, scale: 0.95 }, '#f3ead6'),
    drawIcedCoffee(random),
    drawPhin(),
    drawSteam({ x: 310, y: 610, scale: 0.8 }),
    drawSeries(12, () =>
      drawGroup(
        { x: pickNumber(480, 670), y: pickNumber(1090, 1180), rotation: pickNumber(-50, 50) },
        [
          drawEllipse(0, 0, 16, 11, ['#63321a', '#2c120a']),
          drawLine('M-13 0q7-4 13 0t13 0', '#b07a48', 1.6),
        ],
      ),
    ),
  ];
}

export const phinCoffee = {
  drawScene,
  palettes: {
    morning: {
      wall: ['#7d5218', '#e0a02c', '#f7c548', '#e8a838'],
      table: ['#b8743f', '#63341f', '#21100c'],
    },
  },
};
