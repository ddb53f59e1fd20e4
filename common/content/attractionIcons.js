/** The Fluent Emoji names that an attraction can use. The first is the default. */
export const ATTRACTION_ICONS = [
  'round-pushpin',
  'beach-with-umbrella',
  'classical-building',
  'crown',
  'hindu-temple',
  'houses',
  'lotus',
  'mountain',
  'mountain-cableway',
  'national-park',
  'red-paper-lantern',
  'sailboat',
  'shopping-bags',
  'sunrise-over-mountains',
  'cityscape',
  'turtle',
];
