/** The illustration and gradient of each phrasebook category. */
export const ARTWORK_BY_PHRASE_CATEGORY = {
  greetings: { illustration: 'waving-hand', gradient: 'sky' },
  conversation: { illustration: 'speech-balloon', gradient: 'mint' },
  airport: { illustration: 'airplane-arrival', gradient: 'lavender' },
  transport: { illustration: 'taxi', gradient: 'sky' },
  hotel: { illustration: 'bellhop-bell', gradient: 'sand' },
  food: { illustration: 'steaming-bowl', gradient: 'peach' },
  allergies: { illustration: 'pot-of-food', gradient: 'mint' },
  bargaining: { illustration: 'shopping-bags', gradient: 'lavender' },
  secondHand: { illustration: 'couch-and-lamp', gradient: 'peach' },
  health: { illustration: 'pill', gradient: 'sky' },
  emergency: { illustration: 'police-car-light', gradient: 'sand' },
  renting: { illustration: 'house-with-garden', gradient: 'mint' },
  bankAndPhone: { illustration: 'credit-card', gradient: 'lavender' },
  work: { illustration: 'briefcase', gradient: 'peach' },
};
