export const LOGO_MARK_SIZE = 48;

/** The smiling map pin: an outline, two eyes and a mouth, to be filled with the even-odd rule. */
export const LOGO_MARK_PATH = [
  'M24 1C12.95 1 4 9.7 4 20.5c0 10.7 11.2 20.6 18.3 25.9a2.9 2.9 0 0 0 3.4 0C32.8 41.1 44 31.2 44 20.5 44 9.7 35.05 1 24 1Z',
  'M17 14a2.9 2.9 0 1 0 0 5.8 2.9 2.9 0 0 0 0-5.8Z',
  'M31 14a2.9 2.9 0 1 0 0 5.8 2.9 2.9 0 0 0 0-5.8Z',
  'M14.3 26.2a1.8 1.8 0 0 1 3.1-1.8 7.7 7.7 0 0 0 13.2 0 1.8 1.8 0 0 1 3.1 1.8 11.3 11.3 0 0 1-19.4 0Z',
].join(' ');
