/** Each section's illustration, and the name of its gradient in the theme. */
export const ARTWORK_BY_LISTING_TYPE = {
  travelInfo: { illustration: 'world-map', gradient: 'sky' },
  job: { illustration: 'briefcase', gradient: 'sand' },
  meetup: { illustration: 'clinking-beer-mugs', gradient: 'lavender' },
  realEstate: { illustration: 'house-with-garden', gradient: 'mint' },
  usedCar: { illustration: 'automobile', gradient: 'sky' },
  secondHand: { illustration: 'couch-and-lamp', gradient: 'peach' },
};
