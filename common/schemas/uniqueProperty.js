import { addIssue } from './issues.js';

/** Returns an array refinement that adds an issue to each item that repeats a `property` value. */
export function requireUniqueProperty(property) {
  return (items, context) => {
    const seenValues = new Set();
    items.forEach(({ [property]: value }, index) => {
      if (seenValues.has(value)) {
        addIssue(context, { reason: 'duplicateValue', path: [index, property], value });
      }
      seenValues.add(value);
    });
  };
}
