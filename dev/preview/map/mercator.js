// Web Mercator, in which the world is 256 × 2^zoom pixels wide.
import { EARTH_RADIUS_KM } from '@majung/common/rules/geo.js';

const RADIANS_PER_DEGREE = Math.PI / 180;

const getPixelsPerRadian = (zoom) => (256 * 2 ** zoom) / (2 * Math.PI);

export function projectPosition({ lat, lng }, zoom) {
  const scale = getPixelsPerRadian(zoom);
  return {
    x: lng * RADIANS_PER_DEGREE * scale,
    y: -Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) * scale,
  };
}

export function unprojectPoint({ x, y }, zoom) {
  const scale = getPixelsPerRadian(zoom);
  return {
    lat: Math.atan(Math.sinh(-y / scale)) / RADIANS_PER_DEGREE,
    lng: x / scale / RADIANS_PER_DEGREE,
  };
}

export function convertMetersToPixels(meters, lat, zoom) {
  const radians = meters / (EARTH_RADIUS_KM * 1000 * Math.cos(lat * RADIANS_PER_DEGREE));
  return radians * getPixelsPerRadian(zoom);
}
