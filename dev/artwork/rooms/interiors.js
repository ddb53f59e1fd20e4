import { drawPendantLamp } from '../drawing/furniture.js';
import { drawPottedPlant } from '../drawing/nature.js';
import {
  drawCircle,
  drawEllipse,
  drawGroup,
  drawLine,
  drawPath,
  drawRect,
  drawSeries,
  drawSymmetric,
} from '../drawing/svg.js';
import {
  drawCabinet,
  drawCityWindow,
  drawCurtain,
  drawRoomShell,
  drawWallArt,
} from './interiorParts.js';

function drawSofa() {
  return drawGroup({ x: 480, y: 750 }, [
    drawEllipse(0, 4, 310, 18, '#00000022'),
    drawSymmetric(0, [
      drawLine('M232-30L242 0', '#7a5238', 12),
      drawRect(1, -226, 236, 140, ['#35a09c', '#1f7a7a'], 30),
      drawRect(-10, -76, 270, 52, '#1c6e70', 14),
      drawRect(1, -116, 232, 56, ['#52bab2', '#2f9692'], 20),
      drawRect(220, -156, 60, 130, ['#3faaa5', '#1c6e70'], 26),
    ]),
    [
      [-160, -10, '#f7c04f'],
      [160, 12, '#fff1dc'],
      [96, -6, '#f08a6b'],
    ].map(([x, rotation, color]) =>
      drawGroup({ x, y: -154, rotation }, drawRect(-44, -44, 88, 88, color, 18)),
    ),
  ]);
}

export function drawLivingRoom(random) {
  return [
    drawRoomShell(['#f7ecdc', '#ecdac2'], ['#dcb083', '#c4915f']),
    drawCityWindow(random, { x: 130, y: 84, width: 700, height: 540, paneCount: 3 }),
    [56, 814].map((x) => drawCurtain(x, '#f0d2a8')),
    drawLine('M40 56H920', '#7a5238', 8),
    drawPath('M150 682H820L1010 900H190Z', ['#fff6d660', '#fff6d600']),
    drawEllipse(520, 812, 420, 66, '#fbf3e4'),
    drawSofa(),
    drawLine('M440 790l-18 66M620 790l18 66', '#7a5238', 10),
    drawEllipse(530, 786, 146, 27, '#8f5f3c'),
    drawEllipse(530, 778, 146, 25, '#c48f5c'),
    drawRect(450, 760, 84, 14, '#e8684f', 3),
    drawRect(458, 749, 70, 11, '#fffaf0', 3),
    drawPottedPlant({ x: 590, y: 780, scale: 0.32 }, '#ffffff'),
    drawWallArt({ x: 1050, y: 250, scale: 1.15 }, '#2f9692'),
    drawPottedPlant({ x: 1040, y: 760, scale: 1.35 }, '#d9794f'),
  ];
}

export function drawBedroom(random) {
  return [
    drawRoomShell(['#cfdcd2', '#b4c9bd'], ['#d9b48f', '#b88c62']),
    drawCityWindow(random, { x: 50, y: 100, width: 220, height: 440, paneCount: 2 }),
    drawCurtain(240, '#fbf1e0'),
    drawLine('M20 56H346', '#7a5238', 8),
    drawPath('M330 740H1130L1200 880H250Z', '#f3e8d6'),
    drawWallArt({ x: 650, y: 230 }, '#d9795a'),
    drawWallArt({ x: 810, y: 230, scaleX: -1 }, '#4f8a7d'),
    drawRect(490, 380, 480, 280, ['#c99662', '#a8744a'], 40),
    drawLine(
      drawSeries(21, (index) => `M${530 + index * 20} 404V600`),
      '#7a523840',
      4,
    ),
    drawEllipse(730, 826, 340, 20, '#00000024'),
    drawSymmetric(730, [
      drawLine('M460 790v34M384 660v44M456 660v44', '#7a5238', 11),
      drawCabinet(
        { x: 368, y: 580, doorWidth: 108, height: 84, doorCount: 1, handleY: 612 },
        '#fffaf0',
      ),
      drawPendantLamp({ x: 420, y: 390, scale: 0.8 }, '#d9a05c'),
      drawRect(530, 478, 190, 100, ['#ffffff', '#ece4d9'], 34),
      drawRect(610, 516, 110, 70, '#e8a04f', 22),
    ]),
    drawPath(
      'M520 566H940Q970 570 1030 700V776Q1030 800 1000 800H460Q430 800 430 776V700Q490 570 520 566Z',
      ['#ffffff', '#fbf6ee', '#ddd3c6'],
    ),
    drawPath('M458 644H1002L1034 702V770Q730 790 426 770V702Z', ['#e08a68', '#c9674a']),
    drawLine('M430 704H1030M430 752Q730 772 1030 752', '#fff1dc70', 3, '12 9'),
    drawPottedPlant({ x: 1040, y: 580, scale: 0.36 }, '#4f8a7d'),
    drawPottedPlant({ x: 130, y: 790, scale: 1.1 }, '#fffaf0'),
  ];
}

export function drawKitchen(random) {
  return [
    drawRoomShell(['#fbf3e6', '#f0e2cf'], ['#d6cfc4', '#b8afa3']),
    drawRect(50, 290, 870, 200, '#ffffff'),
    drawSeries(6, (row) =>
      drawSeries(15, (column) =>
        drawRect(
          52 + column * 58,
          293 + row * 33,
          55,
          30,
          random.pickItem(['#dcefea', '#cde6e0', '#e8f5f0']),
          3,
        ),
      ),
    ),
    drawCityWindow(random, { x: 340, y: 130, width: 290, height: 270, paneCount: 2 }),
    drawCabinet(
      { x: 50, y: 100, doorWidth: 125, height: 200, doorCount: 2, handleY: 274 },
      '#ffffff',
    ),
    drawPath('M760 0h70V190l76 70v22H684V260l76-70Z', { horizontal: ['#dfe4e8', '#a3adb8'] }),
    drawCabinet({ x: 50, y: 504, doorWidth: 145, height: 184, doorCount: 6, handleY: 528 }, [
      '#3c6e8a',
      '#2c566e',
    ]),
    drawRect(40, 484, 888, 22, '#d9a871', 5),
    drawLine('M470 482V424a26 26 0 0 1 52 0v10', '#b8863c', 9),
    drawRect(710, 476, 170, 9, '#2c3038', 3),
    drawRect(744, 420, 100, 56, '#e8603f', 12),
    drawLine('M732 432H856M786 414h16', '#b8402a', 8),
    drawPottedPlant({ x: 120, y: 484, scale: 0.5 }, '#e8a04f'),
    [200, 250].map((x) => [
      drawRect(x, 426, 40, 58, '#fffaf0', 7),
      drawRect(x, 418, 40, 12, '#b5835a', 4),
    ]),
    drawRect(950, 190, 206, 506, { horizontal: ['#eef2f5', '#bcc6cf'] }, 18),
    drawLine('M952 380H1154M976 290v64M976 408v110', '#8a96a3', 6),
    drawEllipse(560, 846, 370, 18, '#00000020'),
    drawRect(250, 640, 620, 200, ['#b8844f', '#d6a670']),
    drawLine(
      drawSeries(30, (index) => `M${270 + index * 20} 644V838`),
      '#7a523838',
      3,
    ),
    drawRect(224, 614, 672, 30, ['#ffffff', '#e6e2dc'], 8),
    [
      [610, '#ffb52e'],
      [668, '#8fc44a'],
      [640, '#f0683c'],
    ].map(([x, color]) => drawCircle(x, 572, 22, color)),
    drawPath('M574 578H704Q694 616 639 616T574 578Z', '#fff1dc'),
    [370, 560, 750].map((x) => [
      drawLine(`M${x - 30} 740l-18 136M${x + 30} 740l18 136M${x - 40} 826h80`, '#2c3038', 7),
      drawRect(x - 54, 720, 108, 28, '#fff1dc', 14),
    ]),
  ];
}
