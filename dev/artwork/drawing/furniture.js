import {
  applyBlur,
  drawCircle,
  drawEllipse,
  drawGlow,
  drawGroup,
  drawLine,
  drawPath,
  drawSymmetric,
} from './svg.js';

export function drawParasol(placement, color) {
  return drawGroup(placement, [
    drawLine('M0 0V-214', '#7a5238', 5),
    drawPath('M-120-150Q-80-204 0-208Q80-204 120-150Q0-138-120-150Z', color),
    drawSymmetric(0, drawPath('M0-208Q56-194 76-146L28-144Q22-186 0-208Z', '#fff8ec')),
  ]);
}

export function drawLounger(placement, color) {
  return drawGroup(placement, [
    drawEllipse(0, 2, 92, 7, '#00000028'),
    drawLine('M-80-62L-38-20H78M-36-20L-46 0M60-20L68 0', '#7a5238', 6),
    drawLine('M-74-70L-34-30H76', '#fff8ec', 13),
    drawLine('M-68-76L-54-62M30-35H60', color, 11),
  ]);
}

/** Draws a lamp whose shade is at the origin, on a cord 600 units long. */
export function drawPendantLamp(placement, color) {
  return drawGroup(placement, [
    drawGlow(0, 46, 130, '#ffe0a0'),
    drawLine('M0-600V0', '#4a3f3a', 3),
    drawCircle(0, 46, 15, '#fff8dc'),
    drawPath('M-54 46Q-50 0 0-4Q50 0 54 46Z', color),
  ]);
}

export function drawSteam(placement) {
  return drawGroup(
    placement,
    applyBlur(
      7,
      [-60, 0, 60].map((x) =>
        drawLine(`M${x} ${Math.abs(x) / 3}c-44-56 40-90 4-150s14-80 8-104`, '#ffffff48', 14),
      ),
    ),
  );
}
