import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useHomeCurrencyEquivalent } from '../../services/rateService.js';
import { colors, radii, spacing } from '../../theme/index.js';
import { getFieldLabel, listFilledFields } from '../../utils/listingLabels.js';
import AppText from '../ui/AppText.js';
import Column from '../ui/Column.js';
import Row from '../ui/Row.js';

// ListingHeading shows these.
const HEADING_FIELD_NAMES = ['price', 'payPeriod', 'topic', 'jobKind'];

/** The section's own fields, in two columns. A long value takes a whole line. */
export default function ListingFacts({ listing }) {
  const locale = useLocale();
  const formatEquivalent = useHomeCurrencyEquivalent();
  const fields = listFilledFields(locale, listing).filter(
    ({ name }) => !HEADING_FIELD_NAMES.includes(name),
  );
  if (fields.length === 0) return null;

  function renderFact(field) {
    const equivalent =
      field.kind === 'amount' && formatEquivalent(listing[field.name], listing.currency);
    return (
      <Column key={field.name} gap="xxs" accessible style={styles.fact}>
        <AppText variant="caption" color="textSecondary">
          {getFieldLabel(locale.t, field, listing)}
        </AppText>
        <AppText variant="bodyStrong" selectable>
          {field.valueText}
        </AppText>
        {equivalent && (
          <AppText variant="caption" color="textSecondary" isNumeric>
            {equivalent}
          </AppText>
        )}
      </Column>
    );
  }

  return (
    <Row wraps gap="none" align="flex-start" style={styles.table}>
      {fields.map(renderFact)}
    </Row>
  );
}

const styles = StyleSheet.create({
  table: { padding: spacing.sm, borderRadius: radii.card, backgroundColor: colors.background },
  fact: { minWidth: '50%', maxWidth: '100%', padding: spacing.sm },
});
