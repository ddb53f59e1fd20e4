/**
 * Returns form values without their nulls and blank strings, and without the objects that held only
 * those, so that a schema reads them as absent. Arrays keep their length.
 */
export function omitBlankValues(value) {
  if (Array.isArray(value)) return value.map(omitBlankValues);
  if (typeof value === 'string') return value.trim() === '' ? undefined : value;
  if (typeof value !== 'object') return value;

  const entries = Object.entries(value ?? {})
    .map(([key, child]) => [key, omitBlankValues(child)])
    .filter(([, child]) => child !== undefined);
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}
