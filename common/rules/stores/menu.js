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
