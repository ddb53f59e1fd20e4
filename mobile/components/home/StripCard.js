import Card from '../ui/Card.js';

const MIN_WIDTH = 164;

/** A card in one of Home's horizontal strips, sized so that the next one shows at the edge. */
export default function StripCard({ style, ...cardProps }) {
  return <Card gap="xs" style={[{ minWidth: MIN_WIDTH }, style]} {...cardProps} />;
}
