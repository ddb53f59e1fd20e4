import {
  drawCircle,
  drawEllipse,
  drawGlow,
  drawGroup,
  drawLine,
  drawPath,
  drawRect,
  drawSeries,
  drawSymmetric,
} from './svg.js';

/**
 * Draws a standing figure 100 units tall, with its feet at the origin. Without `shirtColor` it is
 * a silhouette in `color`.
 */
export function drawPerson(placement, { color, shirtColor, hatColor }) {
  const skinColor = shirtColor ? '#e8ac82' : color;
  return drawGroup(placement, [
    drawPath('M-10-48H10L10-24L9-4l4 4H4L0-34L-5-4v4h-9l3-4Z', color),
    drawLine('M-12-72L-15-58L-14-46M12-72L16-59L12-48M0-86V-78', skinColor, 4.6),
    drawPath(
      'M-4-81Q0-77 4-81Q15-80 17-65L11-63V-45Q0-42-11-45V-63L-17-65Q-15-80-4-81Z',
      shirtColor ?? color,
    ),
    drawEllipse(0, -91, 7.4, 8.4, skinColor),
    drawPath('M-6-84Q-13-100 0-101Q9-101 8-92Q2-92-2-95Q-2-88-6-84Z', color),
    hatColor ? drawPath('M-20-93L0-108L20-93Q0-90-20-93Z', hatColor) : [],
  ]);
}

/** Draws `count` figures that grow from `top` to `bottom`, as they approach the viewer. */
export function drawCrowd(random, { count, spread, top, bottom, color, shirtColors }) {
  return drawSeries(count, (index, ratio) =>
    drawPerson(
      {
        x: 360 + Math.sin(index * 2.4) * spread * (0.4 + 0.6 * ratio),
        y: top + (bottom - top) * ratio,
        scale: 0.55 + ratio * 0.65,
      },
      { color, shirtColor: random.pickItem(shirtColors) },
    ),
  );
}

export function drawSkyline(
  random,
  { left = -10, right = 720, baseY, maxHeight, paint, windowColor },
) {
  const { pickNumber, pickItem } = random;
  const towers = [];
  for (let x = left; x < right;) {
    const columnCount = pickItem([3, 4, 5]);
    const width = columnCount * 13 + 10;
    const height = maxHeight * pickNumber(0.4, 1);
    const top = baseY - height;
    const windows = drawSeries(Math.floor(height / 20) - 1, (row) =>
      drawSeries(columnCount, (column) =>
        pickNumber(0, 1) < 0.45 ? `M${x + 8 + column * 13} ${top + 14 + row * 20}h7v9h-7Z` : '',
      ),
    );
    const crownHeight = pickItem([0, 12, 24]);
    towers.push(
      drawPath(
        `M${x} ${baseY}V${top}h12v${-crownHeight}h${width - 24}v${crownHeight}h12V${baseY}Z`,
        paint,
      ),
      drawPath(windows, windowColor),
    );
    x += width + pickNumber(-4, 8);
  }
  return towers;
}

/** Draws a cable that sags between two points, calling `drawItem(x, y, index)` along it. */
export function drawGarland({ from, to, sag, count }, drawItem) {
  const getPoint = (ratio) => [
    from[0] + (to[0] - from[0]) * ratio,
    from[1] + (to[1] - from[1]) * ratio + 4 * sag * ratio * (1 - ratio),
  ];
  const [middleX, middleY] = getPoint(0.5);
  return [
    drawLine(`M${from}Q${middleX} ${middleY + sag} ${to}`, '#1a1024b0', 2),
    drawSeries(count, (index) => drawItem(...getPoint((index + 0.5) / count), index)),
  ];
}

export function drawBulb(x, y) {
  return [drawGlow(x, y + 6, 30, '#ffcf70'), drawCircle(x, y + 6, 5, '#fff4cc')];
}

/** Draws a silk lantern that hangs from the origin. */
export function drawLantern(placement, color) {
  return drawGroup(placement, [
    drawGlow(0, 56, 115, color),
    drawLine('M0 0V20M0 92V108', '#d99a3d', 2),
    drawEllipse(0, 56, 42, 38, color),
    drawEllipse(0, 58, 38, 35, { radial: ['#fff6cfee', '#ffd98070', '#ffd98000'] }),
    drawSymmetric(0, drawLine('M4 19Q20 56 4 93M10 20Q48 56 10 92', '#5a102040', 1.5)),
    drawRect(-14, 14, 28, 8, '#6b3418', 2),
    drawRect(-14, 90, 28, 8, '#6b3418', 2),
    drawPath('M-3 106h6l4 30h-14Z', ['#ffcf70', color]),
  ]);
}

/** Draws a lit market stall, 200 units wide, with a rail of shirts over a table of goods. */
export function drawMarketTent(random, placement, color) {
  const goodsColors = ['#ef476f', '#1fb5a8', '#fff6e4', '#3d7fe0', '#f77f2f', '#8a56c9'];
  return drawGroup(placement, [
    drawEllipse(0, 4, 150, 30, { radial: ['#ffc46b90', '#ffc46b00'] }),
    drawRect(-90, -122, 180, 120, ['#fff0b8', '#f2a04f']),
    drawLine('M-90-122V0M90-122V0M-90-96H90', '#40223a', 3),
    drawSeries(5, (index) =>
      drawPath(
        `M${index * 34 - 75} -94h14l10 9-5 6-3-3v26h-18v-26l-3 3-5-6Z`,
        random.pickItem(goodsColors),
      ),
    ),
    drawSeries(9, (index) => drawCircle(index * 19 - 76, -37, 9, random.pickItem(goodsColors))),
    drawRect(-90, -35, 180, 35, ['#74364a', '#40223a']),
    drawPath('M-102-124Q-40-146 0-190Q40-146 102-124Z', color),
    drawPath('M0-190Q40-146 102-124H34Z', '#00000026'),
    drawPath('M0-190Q-40-146-102-124H-34Z', '#ffffff20'),
    drawPath(['M-102-125v10', drawSeries(8, () => 'a12.75 10 0 0 0 25.5 0'), 'v-10Z'], color),
  ]);
}

/** Draws the gable end of a Thai or Lao temple hall, 240 units wide. */
export function drawTempleHall(placement, { wallColor, roofColor, trimColor }) {
  return drawGroup(
    placement,
    drawSymmetric(0, [
      drawRect(-1, -72, 92, 72, wallColor),
      drawPath('M-1-200Q26-136 66-108L62-100Q90-74 124-62H-1Z', roofColor),
      drawLine('M0-226V-200Q26-136 66-108q10-2 10-18M60-100Q90-74 124-62q10-2 10-20', trimColor, 4),
      drawPath('M-1-162Q14-122 40-98H-1ZM-1-56L14-42V0H-1ZM44-18V-42l10-10 10 10V-18Z', trimColor),
    ]),
  );
}

export function drawShutteredWindow(placement, shutterColor, glassPaint) {
  return drawGroup(placement, [
    drawRect(-18, 0, 36, 58, glassPaint),
    drawLine('M0 0V58M-18 22H18', shutterColor, 2),
    drawSymmetric(0, [
      drawRect(17, -1, 17, 60, shutterColor),
      drawLine(
        drawSeries(7, (index) => `M21 ${7 + index * 7.5}h9`),
        '#00000038',
        1.5,
      ),
    ]),
    drawRect(-38, 58, 76, 5, '#00000038'),
  ]);
}
