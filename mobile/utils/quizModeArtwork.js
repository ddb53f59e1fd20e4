/** The illustration and gradient of each quiz mode. */
export const ARTWORK_BY_QUIZ_MODE = {
  meaning: { illustration: 'thinking-face', gradient: 'sky' },
  listening: { illustration: 'headphone', gradient: 'peach' },
  matching: { illustration: 'puzzle-piece', gradient: 'lavender' },
  building: { illustration: 'memo', gradient: 'mint' },
  review: { illustration: 'books' },
};
