import { createVerification, SOURCES } from '../sources.js';

/** Returns one copy of `rule` for each alpha-2 code in the space-separated `nationalities`. */
export function createVisaRules(nationalities, rule) {
  return nationalities.split(' ').map((nationality) => ({
    nationality,
    isCountedFromEntry: true,
    verification: createVerification('sourced', SOURCES.passportIndex),
    ...rule,
  }));
}
