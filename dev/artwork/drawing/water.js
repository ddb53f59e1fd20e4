import { SCENE_SIZE, animateLayer } from './canvas.js';
import { drawPerson } from './city.js';
import {
  drawCircle,
  drawEllipse,
  drawGlow,
  drawGroup,
  drawLine,
  drawPath,
  drawRect,
  drawSeries,
} from './svg.js';

/** Fills the scene from `topY` to its bottom edge, with water or ground. */
export function drawSurface(colors, topY) {
  return drawRect(0, topY, SCENE_SIZE.width, SCENE_SIZE.height - topY, colors);
}

/** Draws `content` upside down below `waterY`, distorted by waves. */
export function drawReflection(waterY, opacity, content) {
  const id = `reflection-${waterY}`;
  return `<filter id="${id}" filterUnits="userSpaceOnUse" x="-30" y="${waterY}"
      width="${SCENE_SIZE.width + 60}" height="${SCENE_SIZE.height - waterY}"
      color-interpolation-filters="sRGB">
      <feTurbulence type="fractalNoise" baseFrequency="0.005 0.09"/>
      <feColorMatrix values="1 0 0 0 0  0 0 0 0 0.5  0 0 0 0 0  0 0 0 0 1"/>
      <feDisplacementMap in="SourceGraphic" scale="30" xChannelSelector="R" yChannelSelector="G"/>
      <feGaussianBlur stdDeviation="3 0.6"/>
    </filter>
    <g filter="url(#${id})">${drawGroup({ y: waterY * 2, scale: -1, scaleX: 1, opacity }, content)}</g>`;
}

/** Returns two layers of highlights that move in opposition, within `spread` pixels of `x`. */
export function drawShimmerLayers(random, { x = 360, spread = 360, top, bottom, color }) {
  const { pickNumber } = random;
  return [0, 0.45].map((phase) =>
    animateLayer(
      { x: 12, cycles: 2, phase },
      drawSeries(15, (_, ratio) => {
        const width = pickNumber(24, 96);
        const y = top + (bottom - top) * ratio ** 1.5 + pickNumber(0, 12);
        return drawEllipse(
          x + pickNumber(-spread, spread),
          y,
          width / 2,
          pickNumber(1.3, 2.8),
          color,
        );
      }),
    ),
  );
}

export function drawSampan(placement, color) {
  return drawGroup(placement, [
    drawEllipse(0, 20, 118, 9, `${color}50`),
    drawGlow(-8, -28, 80, '#ffc66b'),
    drawPath('M-112-22Q0 6 122-36Q104 6 72 18Q0 26-78 18Q-102 4-112-22Z', color),
    drawPath('M-66-50Q-10-72 48-50L50-44H-68Z', color),
    drawLine('M-56-48V-6M38-48V-6M-8-50V-38M-74-44L-140 24', color, 3.5),
    drawCircle(-8, -32, 6, '#ffe3a1'),
    drawPerson({ x: -84, y: -8, scale: 0.6 }, { color, hatColor: color }),
    drawPerson({ x: 16, y: 14, scale: 0.52 }, { color }),
    drawLine('M-150 27h60M-40 33h110M96 22h46', '#ffffff40', 2),
  ]);
}
