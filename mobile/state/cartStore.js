import { randomUUID } from 'expo-crypto';
import { useStoreState } from './storeHooks.js';

const EMPTY_CART = { business: null, items: [], clientId: null };

/**
 * The cart belongs to the phone, so that a guest keeps it through sign-in. It holds one `business`,
 * `{ id, name, currency }`, and its `items`, each `{ menuItemId, name, price, qty }`. `clientId` lasts
 * until the items change, so a checkout that is repeated, even after a restart, places one order.
 */
const cartStore = {
  name: 'cart',
  scope: 'device',
  createState: (set, get) => ({
    ...EMPTY_CART,

    clearCart: () => set(EMPTY_CART),

    replaceCart({ id, name, currency }, items) {
      set(
        items.length > 0
          ? { business: { id, name, currency }, items, clientId: randomUUID() }
          : EMPTY_CART,
      );
    },

    /** A `qty` of 0 removes the dish. A dish of another store starts a new cart. */
    setQuantity(business, { menuItemId, name, price }, qty) {
      const cart = get();
      const items = cart.business?.id === business.id ? cart.items : [];
      const itemById = new Map(items.map((item) => [item.menuItemId, item]));
      if (qty > 0) itemById.set(menuItemId, { menuItemId, name, price, qty });
      else itemById.delete(menuItemId);
      cart.replaceCart(business, [...itemById.values()]);
    },
  }),
};

export function useCart() {
  return useStoreState(cartStore);
}
