/** Returns a getter that calls `createValue` on first use and then returns the same value. */
export function createLazyGetter(createValue) {
  let value;
  return () => {
    value ??= createValue();
    return value;
  };
}
