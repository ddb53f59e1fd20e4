/** Each language is named in itself, so that it can be found from the other one. */
export const APP_LANGUAGE_OPTIONS = [
  { value: 'ko', label: '한국어' },
  { value: 'en', label: 'English' },
];
