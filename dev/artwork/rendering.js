import sharp from 'sharp';
import { createDocument } from './drawing/svg.js';

/** Returns `catalog[name]`, or throws an error that lists the valid values of `parameterName`. */
export function getCatalogEntry(catalog, name, parameterName) {
  if (!Object.hasOwn(catalog, name)) {
    const validNames = Object.keys(catalog).join(', ');
    throw new RangeError(`Unknown ${parameterName} "${name}". Expected one of: ${validNames}.`);
  }
  return catalog[name];
}

/** Rasterizes SVG `content` at `size`, under optional sharp composite `overlays`. */
export function renderJpeg(content, size, overlays = []) {
  return sharp(createDocument(content, size))
    .composite(overlays)
    .jpeg({ quality: 90, chromaSubsampling: '4:4:4' })
    .toBuffer();
}
