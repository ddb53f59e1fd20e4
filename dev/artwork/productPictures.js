import { createRequire } from 'node:module';
import sharp from 'sharp';
import { createDocument, drawRect } from './drawing/svg.js';
import { getCatalogEntry, renderJpeg } from './rendering.js';

const require = createRequire(import.meta.url);

const PALETTES = {
  peach: ['#ffecd6', '#ffc9a6'],
  sky: ['#dff3ff', '#acd8f8'],
  lavender: ['#eeeaff', '#cdc3f6'],
  mint: ['#e2f8e4', '#b0e3bf'],
  sand: ['#f5ede1', '#dcc7ab'],
  rose: ['#ffe9ee', '#fbbccc'],
  lemon: ['#fffadc', '#fbe494'],
};

// layouts[n - 1] holds the [centerX, centerY, size] of each of n illustrations.
const SHAPES = {
  square: {
    width: 900,
    height: 900,
    layouts: [
      [[450, 440, 580]],
      [
        [340, 380, 470],
        [630, 590, 350],
      ],
      [
        [450, 310, 410],
        [250, 630, 320],
        [650, 630, 320],
      ],
    ],
  },
  banner: {
    width: 1200,
    height: 540,
    layouts: [
      [[600, 262, 350]],
      [
        [420, 262, 310],
        [780, 262, 310],
      ],
      [
        [210, 274, 236],
        [600, 262, 340],
        [990, 274, 236],
      ],
    ],
  },
};

// The icons are 32 units wide; the padding leaves room for the blurred shadow.
const ICON_UNITS = 32;
const PADDED_UNITS = 42;
// The icons' inner-shadow filters use sub-unit offsets, which band when rasterized small.
const RASTER_SIZE = 768;
const SHADOW_OPACITY = 0.26;

// Rasterizing takes most of a picture's time, and many pictures share an illustration.
const rasterPromiseByName = new Map();

function getIconMarkup(name) {
  // The icon set is 100 MB of JSON, so it loads on first use and not on import.
  const { icons } = require('@iconify-json/fluent-emoji/icons.json');
  if (!Object.hasOwn(icons, name)) {
    throw new RangeError(
      `Unknown illustration "${name}". Expected an icon name from @iconify-json/fluent-emoji.`,
    );
  }
  return icons[name].body;
}

function rasterizeIllustration(name) {
  const origin = (ICON_UNITS - PADDED_UNITS) / 2;
  const document = createDocument(getIconMarkup(name), {
    width: RASTER_SIZE,
    height: RASTER_SIZE,
    viewBox: [origin, origin, PADDED_UNITS, PADDED_UNITS],
  });
  return sharp(document).png({ compressionLevel: 1 }).toBuffer();
}

async function renderIllustrationOverlays(name, [centerX, centerY, size]) {
  if (!rasterPromiseByName.has(name)) rasterPromiseByName.set(name, rasterizeIllustration(name));
  const raster = await rasterPromiseByName.get(name);
  const paddedSize = Math.round((size * PADDED_UNITS) / ICON_UNITS);
  const icon = await sharp(raster).resize(paddedSize).png({ compressionLevel: 0 }).toBuffer();
  const shadow = await sharp(icon)
    .blur(size / 30)
    .linear([0.08, 0.06, 0.08, SHADOW_OPACITY], [0, 0, 0, 0])
    .png({ compressionLevel: 0 })
    .toBuffer();
  const left = Math.round(centerX - paddedSize / 2);
  const top = Math.round(centerY - paddedSize / 2);
  return [
    { input: shadow, left, top: top + Math.round(size / 20) },
    { input: icon, left, top },
  ];
}

/** Resolves to a JPEG of one to three Fluent Emoji `illustrations` on a soft gradient. */
export async function renderProductPicture({ illustrations, palette = 'peach', shape = 'square' }) {
  const colors = getCatalogEntry(PALETTES, palette, 'palette');
  const { width, height, layouts } = getCatalogEntry(SHAPES, shape, 'shape');
  const layout = layouts[illustrations.length - 1];
  if (!layout) {
    throw new RangeError(`illustrations must have 1 to 3 names, received ${illustrations.length}.`);
  }
  const overlays = await Promise.all(
    illustrations.map((name, index) => renderIllustrationOverlays(name, layout[index])),
  );
  const background = drawRect(0, 0, width, height, { diagonal: colors });
  return renderJpeg(background, { width, height }, overlays.flat());
}
