/** Sentences to show to someone in an emergency. */
export const EMERGENCY_PHRASE_IDS = [
  'help',
  'call-ambulance',
  'call-police',
  'take-me-to.hospital',
  'lost.passport',
  'contact-korean-embassy',
  'take-me-to-address',
];

/** Quick requests that a customer attaches to a food order. */
export const KITCHEN_REQUEST_PHRASE_IDS = [
  'without.cilantro',
  'not-spicy',
  'allergic-to.peanut',
  'allergic-to.seafood',
  'without.ice',
  'less-sweet',
  'no-cutlery',
  'vegetarian',
];

/** Sentences to show on arrival at a store. */
export const STORE_ARRIVAL_PHRASE_IDS = { pickup: 'pick-up-food', reservation: 'have-reservation' };
