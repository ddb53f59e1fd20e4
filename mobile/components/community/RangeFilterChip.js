import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import RangeFilterSheet from '../../modals/RangeFilterSheet.js';
import { formatFieldValue, hasValue } from '../../utils/listingLabels.js';
import Chip from '../ui/Chip.js';

function formatRange(locale, field, range, currency) {
  const { t } = locale;
  if (field.offersFree && range.max === '0') return t('listings.freeOnly');
  const [min, max] = [range.min, range.max].map((bound) =>
    hasValue(bound) ? formatFieldValue(locale, field, bound, currency) : null,
  );
  if (min && max) return t('listings.range.between', { min, max });
  if (min) return t('listings.range.from', { min });
  return max && t('listings.range.upTo', { max });
}

/** The filter for a number or amount `field`. `range` is `{ min, max }`. */
export default function RangeFilterChip({ title, field, range, currency, onChange }) {
  const sheet = useDisclosure();
  const rangeText = formatRange(useLocale(), field, range, currency);
  return (
    <>
      <Chip
        hasMenu
        label={rangeText ?? title}
        isSelected={Boolean(rangeText)}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <RangeFilterSheet
          title={title}
          field={field}
          range={range}
          currency={currency}
          onApply={onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
