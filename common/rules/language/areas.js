const CELLS_PER_DEGREE = 100;

/** Returns the center of the area, about a kilometre wide, that contains the position. */
export function roundToArea({ lat, lng }) {
  const roundDegrees = (degrees) => Math.round(degrees * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;
  return { lat: roundDegrees(lat), lng: roundDegrees(lng) };
}
