import { animateLayer } from '../drawing/canvas.js';
import { drawBulb, drawSkyline } from '../drawing/city.js';
import { drawSky, drawStars } from '../drawing/sky.js';
import {
  drawCircle,
  drawGlow,
  drawGroup,
  drawLine,
  drawPath,
  drawRect,
  drawSeries,
} from '../drawing/svg.js';
import { drawReflection, drawSampan, drawShimmerLayers, drawSurface } from '../drawing/water.js';

const DECK_Y = 880;
const WATER_Y = 960;

function getSpinePoint(ratio) {
  return [-60 + ratio * 490, 812 - Math.sin(ratio * Math.PI * 4.42) * (84 + ratio * 40)];
}

function drawDragonHead({ body, highlight, shade }) {
  return drawGroup({ x: 440, y: 680, rotation: -14 }, [
    drawPath(
      'M0-30Q-30-50-44-96Q-10-66 14-60Q0-84 2-116Q22-72 48-44ZM-6-24Q-50-26-80-58Q-66-10-30 2Q-54 10-76 2Q-50 36-4 28Z',
      [highlight, shade],
    ),
    drawPath(
      'M-22-10Q-10-54 40-50Q60-48 68-32L104-30Q112-50 126-42Q134-16 112-6L48 4Q70 28 112 26Q104 48 66 44Q0 50-22-10Z',
      [highlight, body, shade],
    ),
    drawPath('M62 2l7 13 5-15l8 11 5-13l9 14 5-16ZM78 23l7-11 5 13l7-11 5 12Z', '#ffffff'),
    drawPath('M38-18C18-30 30-42 38-33C46-42 58-30 38-18Z', '#d91f3c'),
    drawLine('M22-8Q8 10 28 26M64 46q-4 22-24 28', shade, 4),
  ]);
}

function drawBridge(palette) {
  const points = drawSeries(120, (_, ratio) => getSpinePoint(ratio));
  const spine = `M${points.join('L')}`;
  const fins = drawSeries(58, (index) => {
    const [[x, y], [nextX, nextY]] = points.slice(index * 2);
    const rotation = (Math.atan2(nextY - y, nextX - x) * 180) / Math.PI;
    return drawGroup({ x, y, rotation }, [
      drawPath('M-9-19L-12-40L10-19Z', palette.shade),
      drawLine('M5-14Q-9 0 5 14', palette.shade, 2.5),
    ]);
  });
  return [
    [0, 200, 420].map((x) => drawGlow(x, 760, 230, palette.body)),
    drawLine(
      points
        .filter(([, y], index) => index % 3 === 0 && y < DECK_Y)
        .map((point) => `M${point}V${DECK_Y}`),
      `${palette.highlight}70`,
      1.5,
    ),
    drawLine(spine, palette.body, 42),
    drawLine(spine, palette.highlight, 16),
    fins,
    drawDragonHead(palette),
    [104, 328, 590].map((x) =>
      drawPath(`M${x - 56} 900h112l-24 61h-64Z`, [palette.shade, '#1c1c45']),
    ),
    drawRect(-30, DECK_Y, 780, 26, ['#33336b', '#14143a']),
    drawLine(`M0 ${DECK_Y + 24}H720`, '#5ce1ff', 3),
    drawSeries(19, (index) => drawGroup({ x: index * 40, y: DECK_Y, scale: 0.7 }, drawBulb(0, 0))),
  ];
}

function drawFlame(random) {
  const flame =
    'M0 0Q40-14 60-40Q62-28 84-38Q120-66 166-44Q144-38 146-26Q176-28 196-2Q166-8 156 6Q170 18 168 36Q130 20 110 32Q60 30 0 0Z';
  return drawGroup({ x: 536, y: 666, rotation: -24, scale: 0.9 }, [
    drawGlow(110, 0, 210, '#ff6a2b'),
    [
      [1, '#ff4f26'],
      [0.76, '#ffa22b'],
      [0.48, '#fff3b0'],
    ].map(([scale, color]) => drawGroup({ scale }, drawPath(flame, color))),
    drawSeries(18, () =>
      drawCircle(random.pickNumber(70, 210), random.pickNumber(-90, 60), 2.2, '#ffd98a'),
    ),
  ]);
}

function drawFirework(placement, color) {
  return drawGroup(placement, [
    drawGlow(0, 0, 140, color),
    drawSeries(24, (index) =>
      drawGroup({ rotation: index * 15, scale: index % 2 ? 1 : 0.7 }, [
        drawPath('M0-18L-2.5-90h5Z', color),
        drawCircle(0, -100, 3, '#ffffff'),
      ]),
    ),
  ]);
}

function drawScene(random, palette) {
  const bridge = drawBridge(palette);
  return [
    drawSky(palette.sky, WATER_Y),
    drawStars(random, 620),
    drawFirework({ x: 170, y: 470 }, '#ff7ac2'),
    drawFirework({ x: 380, y: 380, scale: 0.62 }, '#6be6ff'),
    drawSkyline(random, {
      baseY: WATER_Y,
      maxHeight: 270,
      paint: ['#16285f', '#22407f'],
      windowColor: '#a8d6ff80',
    }),
    drawSurface(['#1c3f85', '#0c1c4a', '#04081f'], WATER_Y),
    drawReflection(WATER_Y, 0.42, bridge),
    bridge,
    animateLayer({ x: 6, y: 3, cycles: 9 }, drawFlame(random)),
    ...drawShimmerLayers(random, { top: 970, bottom: 1280, color: `${palette.highlight}80` }),
    animateLayer({ x: 28, y: 2 }, drawSampan({ x: 560, y: 1090, scale: 0.8 }, '#050a24')),
  ];
}

export const dragonBridge = {
  drawScene,
  palettes: {
    gold: {
      sky: ['#03061c', '#0a1647', '#17358a', '#3a6bc2'],
      body: '#ffb01f',
      highlight: '#ffe98f',
      shade: '#e0701a',
    },
    jade: {
      sky: ['#0c0524', '#26104f', '#54248a', '#a04ab0'],
      body: '#1fd6a8',
      highlight: '#c2ffe6',
      shade: '#0f8f94',
    },
  },
};
