/** Five decimals resolve about one meter. Map apps accept this form in their search field. */
export function formatCoordinates({ lat, lng }) {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
