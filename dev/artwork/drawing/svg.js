// SVG builders. `content` is markup or a nested array of markup, in back-to-front order. A `paint`
// is a color (#rrggbbaa for transparency), an array of colors (a top-to-bottom gradient),
// `{ horizontal: colors }`, `{ diagonal: colors }` or `{ radial: colors }`.

const GRADIENT_TYPES = {
  vertical: ['linearGradient', 'x2="0" y2="1"'],
  horizontal: ['linearGradient', 'x2="1" y2="0"'],
  diagonal: ['linearGradient', 'x2="1" y2="1"'],
  radial: ['radialGradient', ''],
};

function joinMarkup(content) {
  return [content].flat(Infinity).join('');
}

function fillShape(shape, paint) {
  if (typeof paint === 'string') return `<${shape} fill="${paint}"/>`;
  const [type, colors] = Array.isArray(paint) ? ['vertical', paint] : Object.entries(paint)[0];
  const [tag, direction] = GRADIENT_TYPES[type];
  const id = type + colors.join('').replaceAll('#', '-');
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<${tag} id="${id}" ${direction}>${stops.join('')}</${tag}><${shape} fill="url(#${id})"/>`;
}

export function createDocument(content, { width, height, viewBox = [0, 0, width, height] }) {
  const size = `width="${width}" height="${height}" viewBox="${viewBox.join(' ')}"`;
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" ${size}>${joinMarkup(content)}</svg>`,
  );
}

export function drawRect(x, y, width, height, paint, radius = 0) {
  return fillShape(
    `rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}"`,
    paint,
  );
}

export function drawEllipse(x, y, radiusX, radiusY, paint) {
  return fillShape(`ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}"`, paint);
}

export function drawCircle(x, y, radius, paint) {
  return drawEllipse(x, y, radius, radius, paint);
}

export function drawPath(pathData, paint) {
  return fillShape(`path d="${joinMarkup(pathData)}"`, paint);
}

export function drawLine(pathData, color, width, dashPattern = 'none') {
  return `<path d="${joinMarkup(pathData)}" fill="none" stroke="${color}" stroke-width="${width}"
    stroke-dasharray="${dashPattern}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawGroup(
  { x = 0, y = 0, scale = 1, scaleX = scale, rotation = 0, opacity = 1 },
  content,
) {
  const transform = `translate(${x} ${y}) rotate(${rotation}) scale(${scaleX} ${scale})`;
  return `<g transform="${transform}" opacity="${opacity}">${joinMarkup(content)}</g>`;
}

/** Draws `content` and its mirror image about the vertical line at `axisX`. */
export function drawSymmetric(axisX, content) {
  return [content, drawGroup({ x: axisX * 2, scaleX: -1 }, content)];
}

/** Calls `drawItem(index, ratio)` `count` times, with `ratio` running from 0 to 1. */
export function drawSeries(count, drawItem) {
  return Array.from({ length: count }, (_, index) =>
    drawItem(index, index / Math.max(count - 1, 1)),
  );
}

/** Draws a halo of light. `color` must have the form #rrggbb. */
export function drawGlow(x, y, radius, color) {
  return drawCircle(x, y, radius, {
    radial: ['b0', '58', '24', '0a', '00'].map((alpha) => color + alpha),
  });
}

export function applyBlur(radius, content) {
  return `<filter id="blur-${radius}" x="-50%" y="-50%" width="200%" height="200%"
    color-interpolation-filters="sRGB"><feGaussianBlur stdDeviation="${radius}"/></filter>
    <g filter="url(#blur-${radius})">${joinMarkup(content)}</g>`;
}

/** Clips `content` to `shape`. `id` must be unique to that shape within the document. */
export function applyClip(id, shape, content) {
  return `<clipPath id="${id}">${shape}</clipPath><g clip-path="url(#${id})">${joinMarkup(content)}</g>`;
}
