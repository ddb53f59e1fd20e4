import Chip from './Chip.js';
import HorizontalScroller from './HorizontalScroller.js';
import Row from './Row.js';

/** One choice among `options`, each `{ value, label }` plus Chip props. Wraps unless `isScrollable`. */
export default function ChipGroup({ options, value, onChange, isScrollable, variant }) {
  const chips = options.map(({ value: optionValue, ...chipProps }) => (
    <Chip
      key={String(optionValue)}
      variant={variant}
      isSelected={optionValue === value}
      onPress={() => onChange(optionValue)}
      {...chipProps}
    />
  ));
  return isScrollable ? <HorizontalScroller>{chips}</HorizontalScroller> : <Row wraps>{chips}</Row>;
}
