import { SCENE_SIZE } from './canvas.js';
import { drawCircle, drawGlow, drawGroup, drawPath, drawRect, drawSeries } from './svg.js';

/** Fills the whole scene, as the first layer of a reel must, with a gradient down to `horizonY`. */
export function drawSky(colors, horizonY) {
  const { width, height } = SCENE_SIZE;
  return [drawRect(0, 0, width, height, colors.at(-1)), drawRect(0, 0, width, horizonY, colors)];
}

export function drawSun(x, y, radius, color) {
  return [
    drawGlow(x, y, radius * 5, color),
    drawCircle(x, y, radius * 1.7, `${color}26`),
    drawCircle(x, y, radius, color),
  ];
}

export function drawStars(random, maxY) {
  const { pickNumber, pickItem } = random;
  return drawSeries(90, () =>
    drawCircle(
      pickNumber(0, SCENE_SIZE.width),
      pickNumber(0, maxY),
      pickNumber(0.7, 2),
      pickItem(['#ffffffc0', '#ffffff50']),
    ),
  );
}

/** Draws a thin cloud at each `[x, y, scale]`. */
export function drawStratusClouds(color, placements) {
  return placements.map(([x, y, scale]) =>
    drawGroup({ x, y, scale, opacity: 0.3 }, [
      drawRect(-110, 0, 220, 18, color, 9),
      drawRect(-50, 25, 130, 13, color, 7),
      drawRect(-70, -15, 80, 9, color, 5),
    ]),
  );
}

/** Draws a billowing cloud at each `[x, y, scale]`. */
export function drawCumulusClouds(color, placements) {
  const outline =
    'M-150 0a34 34 0 0 1 44-32a44 44 0 0 1 56-36a58 58 0 0 1 112 8a38 38 0 0 1 50 32a30 30 0 0 1 40 28Z';
  return placements.map(([x, y, scale]) =>
    drawGroup({ x, y, scale }, drawPath(outline, [`${color}f0`, `${color}c0`, `${color}30`])),
  );
}

export function drawBirds(random, x, y, color) {
  const { pickNumber } = random;
  return drawSeries(5, (index) =>
    drawGroup(
      {
        x: x + index * 32,
        y: y + pickNumber(-36, 36),
        scale: pickNumber(0.55, 1),
        rotation: pickNumber(-18, 18),
      },
      drawPath('M-17-5Q-7-11 0-1Q7-11 17-5Q7-5 0 4Q-7-5-17-5Z', color),
    ),
  );
}
