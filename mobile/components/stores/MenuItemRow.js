import { formatPrice } from '@majung/common/rules/money.js';
import { MAX_ITEM_QUANTITY } from '@majung/common/schemas/orderSchemas.js';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useHomeCurrencyEquivalent } from '../../services/rateService.js';
import { colors, radii, spacing } from '../../theme/index.js';
import MediaImage from '../media/MediaImage.js';
import AppText from '../ui/AppText.js';
import Column from '../ui/Column.js';
import IconButton from '../ui/IconButton.js';
import Row from '../ui/Row.js';
import Stepper from '../ui/Stepper.js';
import Tag from '../ui/Tag.js';

/** A dish with its `qty` in the cart. Without `onQuantityChange` it is an entry of a price list. */
export default function MenuItemRow({ menuItem, qty, onQuantityChange }) {
  const { t } = useLocale();
  const formatEquivalent = useHomeCurrencyEquivalent();
  const { name, localName, description, photo, price, currency, available } = menuItem;

  function renderCartControl() {
    if (!available) return <Tag tone="neutral" label={t('stores.soldOut')} />;
    if (!onQuantityChange) return null;
    if (qty > 0)
      return (
        <Stepper label={name} value={qty} max={MAX_ITEM_QUANTITY} onChange={onQuantityChange} />
      );
    return (
      <IconButton
        icon="add"
        background="primaryTint"
        label={t('stores.addItem', { name })}
        onPress={() => onQuantityChange(1)}
      />
    );
  }

  return (
    <Row gap="md" align="flex-start" style={styles.row}>
      {photo && (
        <MediaImage media={photo} style={[styles.photo, !available && styles.soldOutPhoto]} />
      )}
      <Column gap="xxs" flex={1}>
        <AppText variant="subheading" color={available ? 'text' : 'textSecondary'}>
          {name}
        </AppText>
        {[localName, description].filter(Boolean).map((text, index) => (
          <AppText key={index} variant="caption" color="textSecondary">
            {text}
          </AppText>
        ))}
        <Row justify="space-between" wraps style={styles.priceRow}>
          <View>
            <AppText variant="bodyStrong" isNumeric>
              {formatPrice(price, currency)}
            </AppText>
            <AppText variant="caption" color="textSecondary" isNumeric>
              {formatEquivalent(price, currency)}
            </AppText>
          </View>
          <View>{renderCartControl()}</View>
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  priceRow: { marginTop: spacing.xs },
  photo: { width: 84, height: 84, borderRadius: radii.card },
  soldOutPhoto: { opacity: 0.4 },
});
