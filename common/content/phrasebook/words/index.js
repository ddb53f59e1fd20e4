import { BELONGING_WORD_GROUPS } from './belongings.js';
import { BODY_WORD_GROUPS } from './body.js';
import { FACILITY_WORD_GROUPS } from './facilities.js';
import { INGREDIENT_WORD_GROUPS } from './ingredients.js';
import { MENU_WORD_GROUPS } from './menu.js';
import { PLACE_WORD_GROUPS } from './places.js';

/**
 * Words, in the notation of sentences/index.js, grouped by the patterns that they make sense in.
 * The first pattern gives a word its example. A countable English noun has its indefinite article.
 */
export const WORD_GROUPS = [
  ...PLACE_WORD_GROUPS,
  ...FACILITY_WORD_GROUPS,
  ...MENU_WORD_GROUPS,
  ...INGREDIENT_WORD_GROUPS,
  ...BELONGING_WORD_GROUPS,
  ...BODY_WORD_GROUPS,
];
