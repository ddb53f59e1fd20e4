import Icon from './Icon.js';

/** Marks a row or a card that opens something. */
export default function Chevron() {
  return <Icon name="chevron-forward" size={18} color="iconMuted" />;
}
