import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useHomeCurrencyEquivalent } from '../../services/rateService.js';
import { formatListingPrice } from '../../utils/listingLabels.js';
import AppText from '../ui/AppText.js';
import Row from '../ui/Row.js';

const USUALLY_UNPRICED_TYPES = ['travelInfo', 'meetup'];

/** The price, in the text `variant`, beside its equivalent in the user's home currency. */
export default function ListingPrice({ listing, variant = 'subheading' }) {
  const { t } = useLocale();
  const formatEquivalent = useHomeCurrencyEquivalent();
  const equivalent = formatEquivalent(listing.price, listing.currency);
  if (listing.price === null && USUALLY_UNPRICED_TYPES.includes(listing.type)) return null;
  return (
    <Row wraps align="baseline" style={styles.price}>
      <AppText variant={variant} isNumeric>
        {formatListingPrice(t, listing)}
      </AppText>
      {equivalent && (
        <AppText variant="caption" color="textSecondary" isNumeric>
          {equivalent}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ price: { rowGap: 0 } });
