/** Returns one line, such as `Cafe · 300 m`. A falsy label is omitted. */
export function joinLabels(labels) {
  return labels.filter(Boolean).join(' · ');
}
