export const ARTWORK_BY_STORE_CATEGORY = {
  restaurant: { illustration: 'steaming-bowl', gradient: 'peach' },
  cafe: { illustration: 'hot-beverage', gradient: 'sand' },
  bakery: { illustration: 'fork-and-knife-with-plate', gradient: 'sand' },
  bar: { illustration: 'clinking-beer-mugs', gradient: 'lavender' },
  grocery: { illustration: 'shopping-cart', gradient: 'mint' },
  massage: { illustration: 'person-getting-massage', gradient: 'lavender' },
  beauty: { illustration: 'scissors', gradient: 'sky' },
  other: { illustration: 'convenience-store', gradient: 'sky' },
};
