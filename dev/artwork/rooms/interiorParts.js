import { ROOM_SIZE } from '../drawing/canvas.js';
import { drawSkyline } from '../drawing/city.js';
import { drawFoliage } from '../drawing/nature.js';
import { drawCumulusClouds } from '../drawing/sky.js';
import {
  applyClip,
  drawCircle,
  drawGroup,
  drawLine,
  drawPath,
  drawRect,
  drawSeries,
} from '../drawing/svg.js';

const FLOOR_Y = 680;

export function drawRoomShell(wallColors, floorColors) {
  return [
    drawRect(0, 0, ROOM_SIZE.width, FLOOR_Y, wallColors),
    drawRect(0, FLOOR_Y, ROOM_SIZE.width, ROOM_SIZE.height - FLOOR_Y, floorColors),
    drawLine(
      drawSeries(15, (index) => `M${index * 90 - 30} ${FLOOR_Y}L${index * 150 - 450} 900`),
      '#00000014',
      2,
    ),
    drawRect(0, FLOOR_Y - 18, ROOM_SIZE.width, 18, '#fffaf2'),
  ];
}

export function drawCityWindow(random, { x, y, width, height, paneCount }) {
  const baseY = y + height;
  const extent = { left: x, right: x + width, baseY };
  return [
    drawRect(x - 12, y - 12, width + 24, height + 24, '#ffffff', 6),
    applyClip('city-window', drawRect(x, y, width, height, '#000000'), [
      drawRect(x, y, width, height, ['#62b5ec', '#c2e8f7', '#fff0d6']),
      drawCumulusClouds('#ffffff', [
        [x + width * 0.25, y + height * 0.3, 0.7],
        [x + width * 0.85, y + height * 0.42, 0.6],
      ]),
      drawSkyline(random, {
        ...extent,
        maxHeight: height * 0.66,
        paint: '#a8c9e3',
        windowColor: '#ffffff70',
      }),
      drawSkyline(random, {
        ...extent,
        maxHeight: height * 0.42,
        paint: '#739fc7',
        windowColor: '#e6f4ff',
      }),
      drawFoliage(random, { ...extent, y: baseY - 10, size: 26, colors: ['#6bb585'] }),
    ]),
    drawLine(
      drawSeries(
        paneCount - 1,
        (index) => `M${x + ((index + 1) * width) / paneCount} ${y}v${height}`,
      ),
      '#ffffff',
      9,
    ),
  ];
}

export function drawCurtain(x, color) {
  return [
    drawRect(x, 56, 90, 610, color, 8),
    drawSeries(4, (index) =>
      drawRect(x + index * 22, 56, 22, 610, { horizontal: ['#ffffff28', '#00000014'] }),
    ),
  ];
}

export function drawWallArt(placement, color) {
  return drawGroup(placement, [
    drawRect(-62, -76, 130, 164, '#00000014', 4),
    drawRect(-65, -82, 130, 164, '#b5835a', 4),
    drawRect(-58, -75, 116, 150, '#fffaf0'),
    drawCircle(16, -28, 22, '#f2b04a'),
    drawPath('M-46 62V20Q-22-30 4 22Q26-2 46 30V62Z', color),
  ]);
}

/** Draws a row of `doorCount` cabinet doors with handles at `handleY`. */
export function drawCabinet({ x, y, doorWidth, height, doorCount, handleY }, paint) {
  return [
    drawRect(x, y, doorWidth * doorCount - 3, height + 4, '#00000030', 5),
    drawSeries(doorCount, (index) => [
      drawRect(x + index * doorWidth, y, doorWidth - 3, height, paint, 5),
      drawRect(x + (index + 0.5) * doorWidth - 20, handleY, 38, 6, '#d9a850', 3),
    ]),
  ];
}
