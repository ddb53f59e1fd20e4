/** Turns off the keyboard's suggestions and the phone's autofill service for a text input. */
export const PRIVATE_INPUT_PROPS = {
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  importantForAutofill: 'no',
};
