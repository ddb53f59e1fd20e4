import { AIRPORT_SENTENCES } from './airport.js';
import { ALLERGIES_SENTENCES } from './allergies.js';
import { BANK_AND_PHONE_SENTENCES } from './bankAndPhone.js';
import { BARGAINING_SENTENCES } from './bargaining.js';
import { CONVERSATION_SENTENCES } from './conversation.js';
import { EMERGENCY_SENTENCES } from './emergency.js';
import { FOOD_SENTENCES } from './food.js';
import { GREETINGS_SENTENCES } from './greetings.js';
import { HEALTH_SENTENCES } from './health.js';
import { HOTEL_SENTENCES } from './hotel.js';
import { RENTING_SENTENCES } from './renting.js';
import { SECOND_HAND_SENTENCES } from './secondHand.js';
import { TRANSPORT_SENTENCES } from './transport.js';
import { WORK_SENTENCES } from './work.js';

/**
 * The sentences are model-written and not yet reviewed by native speakers.
 *
 * - `id` is stored with saved phrases and review cards, so it never changes.
 * - `ko`, `en` and `vi` are `[displayed wording, ...alternative wordings]`.
 * - `th` and `lo` are `[displayed wording, romanization, ...alternative wordings]`.
 * - `example` lists the ids of phrases that are said together, in order.
 * - `explanations` has `[Korean, English]` for each local language.
 *
 * In a wording, spaces separate words, "_" joins the syllables of a Vietnamese word, and
 * parentheses enclose a part that is displayed but that a lookup does not require. `{I}` is the Thai
 * first-person pronoun. Thai polite endings are omitted, because they depend on the speaker.
 */
export const SENTENCES_BY_CATEGORY = {
  greetings: GREETINGS_SENTENCES,
  conversation: CONVERSATION_SENTENCES,
  airport: AIRPORT_SENTENCES,
  transport: TRANSPORT_SENTENCES,
  hotel: HOTEL_SENTENCES,
  food: FOOD_SENTENCES,
  allergies: ALLERGIES_SENTENCES,
  bargaining: BARGAINING_SENTENCES,
  secondHand: SECOND_HAND_SENTENCES,
  health: HEALTH_SENTENCES,
  emergency: EMERGENCY_SENTENCES,
  renting: RENTING_SENTENCES,
  bankAndPhone: BANK_AND_PHONE_SENTENCES,
  work: WORK_SENTENCES,
};
