import {
  drawCircle,
  drawEllipse,
  drawGroup,
  drawLine,
  drawPath,
  drawSeries,
  drawSymmetric,
} from './svg.js';

/** Draws a rounded limestone peak for each `[x, height, halfWidth]`, standing on `baseY`. */
export function drawPeaks(random, baseY, paint, peaks) {
  const outlines = peaks.map(([x, height, halfWidth]) => {
    const phase = random.pickNumber(0, 6);
    const points = drawSeries(48, (_, ratio) => {
      const profile =
        Math.sin(ratio * Math.PI) ** 0.8 * (0.93 + 0.07 * Math.sin(ratio * 15 + phase));
      return `L${x + (ratio * 2 - 1) * halfWidth} ${baseY - profile * height * random.pickNumber(0.985, 1.015)}`;
    });
    return [`M${x - halfWidth} ${baseY}`, points, 'Z'];
  });
  return drawPath(outlines, paint);
}

/** Draws a band of tree crowns, one row for each of `colors` from back to front. */
export function drawFoliage(random, { left = -20, right = 740, y, size, colors }) {
  const { pickNumber } = random;
  return colors.map((color, row) =>
    drawSeries(Math.ceil((right - left) / size) + 1, (_, ratio) => {
      const centerX = left + (right - left) * ratio;
      const centerY = y + size * (row * 0.45 + pickNumber(-0.35, 0.2));
      return [
        drawCircle(centerX, centerY, size * 0.75, color),
        drawSeries(8, (index) =>
          drawCircle(
            centerX + Math.cos(index * 0.8) * size * 0.65,
            centerY - Math.sin(index * 0.8) * size * 0.6,
            size * pickNumber(0.2, 0.38),
            color,
          ),
        ),
      ];
    }),
  );
}

export function drawFrond(placement, color) {
  const leaflets = drawSeries(17, (_, ratio) => {
    const x = ratio * 150;
    const y = -95 * ratio + 115 * ratio ** 2;
    const length = 14 + 34 * Math.sin(ratio * 2.8);
    return `M${x - 6} ${y}q4 ${length * 0.6} 18 ${length}q-6-${length * 0.5}-6-${length}l${length * 0.55} ${length * (ratio * 0.6 - 0.62)}Z`;
  });
  return drawGroup(placement, [drawPath(leaflets, color), drawLine('M0 0Q75-47 150 20', color, 3)]);
}

/** Draws a palm 400 units tall that leans right. A negative `scaleX` makes it lean left. */
export function drawPalm(placement, leafColor, trunkColor = leafColor) {
  return drawGroup(placement, [
    drawEllipse(4, 2, 46, 7, '#00000020'),
    drawPath('M-15 0Q-4-230 54-402L65-398Q14-230 15 0Q0 8-15 0Z', trunkColor),
    drawLine(
      drawSeries(
        16,
        (_, ratio) =>
          `M${ratio * 6 + 40 * ratio ** 2 - 10} ${-20 - ratio * 330}l${12 - ratio * 5} 2`,
      ),
      '#ffffff22',
      2,
    ),
    drawSymmetric(
      60,
      [-56, -20, 14, 48].map((rotation) => drawFrond({ x: 60, y: -400, rotation }, leafColor)),
    ),
    drawCircle(51, -388, 10, trunkColor),
    drawCircle(68, -386, 10, trunkColor),
  ]);
}

export function drawLeaf(placement, color) {
  return drawGroup(placement, [
    drawPath('M0 0C-38-24-30-72 0-100C30-72 38-24 0 0Z', color),
    drawPath('M0 0V-100C30-72 38-24 0 0Z', '#00000018'),
    drawLine('M0 0V-86M-16-42L0-26L16-42M-13-64L0-50L13-64', '#ffffff40', 1.5),
  ]);
}

export function drawPottedPlant(placement, potColor) {
  return drawGroup(placement, [
    drawEllipse(0, 0, 56, 9, '#00000020'),
    [-12, 16, -36, 40, 2].map((rotation, index) =>
      drawGroup({ y: -66, rotation }, [
        drawLine(`M0 0V${index * 17 - 110}`, '#2b7355', 4),
        drawLeaf({ y: index * 17 - 105 }, index % 2 ? '#2f8f66' : '#4aad78'),
      ]),
    ),
    drawPath('M-42-76H42L32-6Q31 0 24 0H-24Q-31 0-32-6Z', potColor),
    drawPath('M16-76H42L32-6Q31 0 24 0H10Z', '#00000016'),
  ]);
}
