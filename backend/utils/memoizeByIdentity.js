/** Caches `computeValue(object)` for as long as that object lives. The object must not change. */
export function memoizeByIdentity(computeValue) {
  const valueByObject = new WeakMap();
  return (object) => {
    if (!valueByObject.has(object)) valueByObject.set(object, computeValue(object));
    return valueByObject.get(object);
  };
}
