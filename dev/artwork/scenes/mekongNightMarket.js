import { drawBulb, drawCrowd, drawGarland, drawMarketTent, drawPerson } from '../drawing/city.js';
import { drawFoliage } from '../drawing/nature.js';
import { drawBirds, drawSky, drawStratusClouds, drawSun } from '../drawing/sky.js';
import { drawCircle, drawGlow, drawGroup, drawLine, drawRect, drawSeries } from '../drawing/svg.js';
import { drawSampan, drawShimmerLayers, drawSurface } from '../drawing/water.js';

const HORIZON_Y = 700;
const PROMENADE_Y = 930;

function drawFerrisWheel() {
  const radius = 168;
  const drawRim = (size) => `M${-size} 0a${size} ${size} 0 1 0 0-1Z`;
  return drawGroup({ x: 520, y: 650 }, [
    drawGlow(0, 0, 280, '#ff8fc2'),
    drawLine([drawRim(radius), drawRim(radius - 44)], '#4a1638', 5),
    drawLine([drawRim(radius), drawRim(radius - 44)], '#fff0c2', 5, '0.1 15'),
    drawSeries(14, (index) => {
      const x = Math.cos((index * Math.PI) / 7) * radius;
      const y = Math.sin((index * Math.PI) / 7) * radius;
      return [
        drawLine(`M0 0L${x} ${y}v10`, '#4a1638', 2.5),
        drawRect(x - 14, y + 6, 28, 28, '#4a1638', 10),
        drawRect(x - 9, y + 12, 18, 10, index % 2 ? '#ffd98a' : '#8ff0e6', 3),
      ];
    }),
    drawLine('M-76 290L0 0L76 290', '#36102e', 10),
    drawCircle(0, 0, 14, '#fff0c2'),
  ]);
}

function drawScene(random, palette) {
  return [
    drawSky(palette.sky, HORIZON_Y),
    drawSun(200, 640, 76, '#ffe9b0'),
    drawStratusClouds('#ffd0b8', [
      [130, 460, 1.2],
      [560, 360, 1],
      [270, 570, 0.7],
    ]),
    drawFoliage(random, { y: 696, size: 15, colors: ['#8f2f4a'] }),
    drawRect(0, HORIZON_Y, 720, 240, palette.river),
    ...drawShimmerLayers(random, { x: 200, spread: 56, top: 706, bottom: 860, color: '#ffe9b0c0' }),
    drawSampan({ x: 110, y: 780, scale: 0.45 }, '#4a1638'),
    drawFerrisWheel(),
    drawSurface(palette.ground, PROMENADE_Y),
    drawSeries(7, (index) =>
      drawMarketTent(random, { x: index * 118 + 6, y: 970, scale: 0.56 }, '#c9203a'),
    ),
    drawCrowd(random, {
      count: 12,
      spread: 330,
      top: 985,
      bottom: 1040,
      color: '#260c24',
      shirtColors: ['#7d2f52', '#33507d'],
    }),
    [110, 610].map((x) => drawMarketTent(random, { x, y: 1160, scale: 1.25 }, '#f0323f')),
    drawGarland({ from: [110, 924], to: [610, 924], sag: 44, count: 11 }, drawBulb),
    [
      [330, '#fff0dc', 1.3],
      [384, '#1fb5a8', 1.2],
    ].map(([x, shirtColor, scale]) =>
      drawPerson({ x, y: 1160, scale }, { color: '#260c24', shirtColor }),
    ),
    drawBirds(random, 170, 380, '#4a1638'),
  ];
}

export const mekongNightMarket = {
  drawScene,
  palettes: {
    sunset: {
      sky: ['#2c0c33', '#7d1a4a', '#e0455a', '#ffa860'],
      river: ['#ff9a62', '#b83a5c', '#5c1c4a'],
      ground: ['#b5584f', '#4a1c3a', '#240e28', '#12081a'],
    },
  },
};
