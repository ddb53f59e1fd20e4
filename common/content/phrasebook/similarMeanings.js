/**
 * Sentences from different categories that can stand in for one another. A quiz never offers two
 * of one group, or two of one category, together.
 */
export const SIMILAR_MEANING_GROUPS = [
  ['yes', 'ok', 'understand', 'no-problem', 'doing-well', 'you-are-welcome', 'still-available'],
  ['no', 'do-not-want', 'no-problem', 'just-looking'],
  ['sorry', 'may-i-ask', 'say-again'],
  ['hello', 'how-are-you', 'are-you-okay'],
  ['cheers', 'thank-you', 'thank-you-very-much', 'goodbye'],
  [
    'how-much',
    'how-much-fare',
    'price-per-night',
    'monthly-rent',
    'deposit',
    'salary',
    'bill-please',
  ],
  ['this-one-please', 'will-buy', 'takeout'],
  ['bill-please', 'check-out'],
  ['is-it-available', 'room-available', 'looking-to-rent'],
  ['what-time-is-it', 'what-time-suits', 'meeting-time'],
  ['stop-here', 'eat-here'],
  ['go-straight', 'takeout'],
  ['already-sold', 'work-finished'],
];
