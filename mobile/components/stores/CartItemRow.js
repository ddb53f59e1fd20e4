import { formatPrice } from '@majung/common/rules/money.js';
import { computeLineTotal } from '@majung/common/rules/stores/orders.js';
import { MAX_ITEM_QUANTITY } from '@majung/common/schemas/orderSchemas.js';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { radii, spacing } from '../../theme/index.js';
import MediaImage from '../media/MediaImage.js';
import AppText from '../ui/AppText.js';
import Column from '../ui/Column.js';
import IconButton from '../ui/IconButton.js';
import Row from '../ui/Row.js';
import Stepper from '../ui/Stepper.js';
import Tag from '../ui/Tag.js';

export default function CartItemRow({ item, currency, onQuantityChange }) {
  const { t } = useLocale();
  const { name, photo, qty, available, previousPrice } = item;
  const formatLineTotal = (price) => formatPrice(computeLineTotal({ price, qty }), currency);

  return (
    <Row gap="md" align="flex-start" style={styles.row}>
      {photo && <MediaImage media={photo} style={styles.photo} />}
      <Column gap="xxs" flex={1}>
        <Row wraps>
          <AppText variant="bodyStrong" style={styles.name}>
            {name}
          </AppText>
          {!available && <Tag tone="danger" label={t('stores.soldOut')} />}
          {available && previousPrice !== null && (
            <Tag
              tone="warning"
              label={t('cart.priceChanged', { price: formatLineTotal(previousPrice) })}
            />
          )}
        </Row>
        <Row wraps justify="space-between">
          <AppText variant="subheading" color={available ? 'text' : 'textSecondary'} isNumeric>
            {formatLineTotal(item.price)}
          </AppText>
          {available ? (
            <Stepper label={name} value={qty} max={MAX_ITEM_QUANTITY} onChange={onQuantityChange} />
          ) : (
            <IconButton
              icon="trash-outline"
              color="danger"
              background="dangerTint"
              label={t('cart.removeItem', { name })}
              onPress={() => onQuantityChange(0)}
            />
          )}
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  name: { flexShrink: 1 },
  photo: { width: 60, height: 60, borderRadius: radii.thumbnail },
});
