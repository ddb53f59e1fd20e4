import { animateLayer } from '../drawing/canvas.js';
import { drawPerson, drawShutteredWindow } from '../drawing/city.js';
import { drawFoliage, drawFrond, drawPalm } from '../drawing/nature.js';
import { drawCumulusClouds, drawSky } from '../drawing/sky.js';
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
} from '../drawing/svg.js';
import { drawReflection, drawShimmerLayers, drawSurface } from '../drawing/water.js';

const WATER_Y = 850;

function drawStiltHouse(placement, wallColor, roofColor) {
  return drawGroup(placement, [
    drawLine('M-90 0V-60M-30 0V-60M30 0V-60M90 0V-60', '#43291d', 8),
    drawRect(-92, -170, 184, 116, wallColor),
    drawLine(
      drawSeries(8, (index) => `M-91 ${index * 14 - 160}H91`),
      '#00000020',
      2,
    ),
    [-44, 44].map((x) => drawShutteredWindow({ x, y: -148, scale: 0.85 }, '#f6e7c4', '#3a2a24')),
    drawPath('M-122-162Q-44-200 0-276Q44-200 122-162Z', roofColor),
    drawPath('M-52-172Q-20-200 0-236Q20-200 52-172Z', wallColor),
    drawLine('M-122-162Q-44-200 0-276Q44-200 122-162', '#fbeccb', 5),
    drawLine(
      ['M-106-54H106M-106-84H106', drawSeries(11, (index) => `M${index * 21 - 105} -84v30`)],
      '#5a3623',
      4,
    ),
    [-70, -50, 40, 62].map((x) => drawCircle(x, -88, 11, '#f0568c')),
  ]);
}

function drawSeatedBuddha() {
  const gold = ['#ffe08a', '#e8a93a'];
  return drawGroup({ x: 360, y: 780 }, [
    drawGlow(0, -230, 280, '#fff6c8'),
    drawPath(
      'M-18-222V-204Q-76-200-82-164L-100-70Q-146-56-140-14H140Q146-56 100-70L82-164Q76-200 18-204V-222Z',
      gold,
    ),
    drawSymmetric(0, [
      drawEllipse(36, -240, 6, 24, '#e8b044'),
      drawLine('M54-150L62-84L10-62', '#c98a2a80', 4),
    ]),
    drawEllipse(0, -250, 34, 41, gold),
    drawPath(
      'M-35-258Q-38-290-16-296Q-14-310-6-312L0-346L6-312Q14-310 16-296Q38-290 35-258Q0-284-35-258Z',
      '#d99a30',
    ),
    drawLine('M-21-250q7 5 14 0M7-250q7 5 14 0M-8-227q8 5 16 0M44-198L-46-112', '#b87a22', 2.5),
  ]);
}

function drawLongtailBoat() {
  return drawGroup({ x: 350, y: 1070 }, [
    drawEllipse(-10, 40, 250, 20, '#06332f60'),
    drawLine('M-190-44L-320 36', '#2a2a30', 5),
    drawRect(-212, -62, 46, 30, '#3b3f4a', 6),
    drawPerson(
      { x: -150, y: 0, scale: 1.15 },
      { color: '#5a3623', shirtColor: '#2c5fa8', hatColor: '#f3d58e' },
    ),
    ['#fff6e4', '#ff7a59', '#ffd23f'].map((shirtColor, index) =>
      drawPerson({ x: index * 62 - 66, y: 26, scale: 1.05 }, { color: '#4a2c20', shirtColor }),
    ),
    drawLine('M-106-104V-10M-34-104V-10M34-104V-10M100-104V-14', '#f6e7c4', 4),
    drawPath('M-122-100Q-112-128 0-128T116-100Z', ['#ff6a55', '#d8343c']),
    drawLine('M-118-99H114', '#ffd23f', 7, '8 9'),
    drawPath('M-236-36Q-20 6 150-30Q220-52 268-138L278-132Q250 10 150 36H-190Q-224 12-236-36Z', [
      '#c47a3c',
      '#a85c2c',
      '#5e2f1a',
    ]),
    drawLine('M-228-24Q-20 18 154-18Q216-38 254-96', '#1fb5c8', 8),
    drawLine('M-220-8Q-20 30 158-4Q212-22 244-66', '#fff1d0', 4),
    ['#ff4d6d', '#ffd23f', '#4ad08a', '#ffffff'].map((color, index) =>
      drawLine(`M${246 - index * 6} ${index * 9 - 108}l22 10q10 30 2 66`, color, 7),
    ),
    drawLine('M-340 40q30-18 60 0t70 2M-170 40H150q40 0 76-16', '#ffffffb0', 5, '34 12'),
  ]);
}

function drawScene(random, palette) {
  const bank = [
    drawSeatedBuddha(),
    drawRect(-30, 800, 780, 52, '#2f7f5c'),
    drawFoliage(random, { y: 780, size: 42, colors: ['#8cc48a', '#54a070', '#2f7f5c'] }),
    drawSymmetric(360, drawPalm({ x: 60, y: 830, scale: 0.8 }, '#2a7d58', '#6b5236')),
    drawStiltHouse({ x: 205, y: 858, scale: 0.55 }, '#e0a95c', '#3f7f86'),
    drawStiltHouse({ x: 520, y: 858, scale: 0.55 }, '#c9794a', '#8f3b32'),
    drawStiltHouse({ x: 60, y: 890, scale: 0.92 }, '#b5683c', '#b8402f'),
    drawStiltHouse({ x: 668, y: 890, scale: 0.92 }, '#3f9c9a', '#c9562f'),
  ];
  return [
    drawSky(palette.sky, WATER_Y),
    drawCumulusClouds('#ffffff', [
      [170, 620, 1.1],
      [580, 560, 1],
    ]),
    drawSurface(palette.water, WATER_Y),
    drawReflection(WATER_Y, 0.36, bank),
    bank,
    ...drawShimmerLayers(random, { top: 900, bottom: 1280, color: '#f3ffd860' }),
    animateLayer({ x: 26, y: 5 }, drawLongtailBoat()),
    animateLayer({ x: 8, y: 5, phase: 0.3 }, [
      [8, 44].map((rotation) =>
        drawFrond({ x: 770, y: 30, scale: 2, scaleX: -2, rotation: -rotation }, '#16604a'),
      ),
      [-6, 26, 58].map((rotation) => drawFrond({ x: -50, y: 40, scale: 2.5, rotation }, '#0f5040')),
    ]),
  ];
}

export const canalLongtail = {
  drawScene,
  palettes: {
    morning: {
      sky: ['#1b7a80', '#5fbdb0', '#cdeec4', '#fff4c2'],
      water: ['#b5dca0', '#3a9c80', '#14584f', '#082a2c'],
    },
  },
};
