/** Returns `items` without `item` if it has it, and otherwise with `item` appended. */
export function toggleItem(items, item) {
  return items.includes(item) ? items.filter((otherItem) => otherItem !== item) : [...items, item];
}
