const MAX_SUGGESTION_COUNT = 3;

/**
 * Returns `{ section, menuItems }` for each section, in the order of its first dish. Dishes without
 * a section come last, under null.
 */
export function groupMenuBySection(menuItems) {
  const sections = new Set(menuItems.map(({ section }) => section).filter(Boolean));
  return [...sections, null]
    .map((section) => ({
      section,
      menuItems: menuItems.filter((item) => item.section === section),
    }))
    .filter((group) => group.menuItems.length > 0);
}

/** Returns `groups`, from `groupMenuBySection`, as the ids that sort the whole menu. */
export function listMenuItemIds(groups) {
  return groups.flatMap(({ menuItems }) => menuItems.map(({ id }) => id));
}

/** Returns `menuItems` in the order of `menuItemIds`. Dishes that it omits come last. */
export function sortMenuItemsByIds(menuItems, menuItemIds) {
  const indexById = new Map(menuItemIds.map((id, index) => [id, index]));
  const getIndex = ({ id }) => indexById.get(id) ?? menuItemIds.length;
  return [...menuItems].sort((a, b) => getIndex(a) - getIndex(b));
}

/**
 * Returns the cart's `items` with the menu's current `name`, `price`, `photo` and `available`.
 * `previousPrice` is the price at which a dish was added, or null when that has not changed.
 */
export function reconcileCartItems(items, menuItems) {
  return items.map((item) => {
    const menuItem = menuItems.find(({ id }) => id === item.menuItemId);
    const { name, price, photo = null, available = false } = menuItem ?? item;
    return {
      ...item,
      name,
      price,
      photo,
      available,
      previousPrice: price === item.price ? null : item.price,
    };
  });
}

/** Returns available dishes that the cart's `items` lack, those of other sections first. */
export function listCartSuggestions(items, menuItems) {
  const isInCart = ({ id }) => items.some(({ menuItemId }) => menuItemId === id);
  const cartSections = new Set(menuItems.filter(isInCart).map(({ section }) => section));
  const candidates = menuItems.filter((menuItem) => menuItem.available && !isInCart(menuItem));
  return [
    ...candidates.filter(({ section }) => !cartSections.has(section)),
    ...candidates.filter(({ section }) => cartSections.has(section)),
  ].slice(0, MAX_SUGGESTION_COUNT);
}
