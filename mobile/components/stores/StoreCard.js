import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { spacing } from '../../theme/index.js';
import { joinLabels } from '../../utils/joinLabels.js';
import { describeDeliveryFee, describeStoreKind } from '../../utils/storeLabels.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import Column from '../ui/Column.js';
import Row from '../ui/Row.js';
import Tag from '../ui/Tag.js';
import OpeningStatus from './OpeningStatus.js';
import ServiceTags from './ServiceTags.js';
import StorePhoto from './StorePhoto.js';

/** A store in the list. `isCompact` puts a small photo beside the text, for use over the map. */
export default function StoreCard({ business, isCompact }) {
  const { t, formatDistance } = useLocale();
  const navigation = useNavigation();
  const { id, name, offers, distanceKm, promotion } = business;
  const details = joinLabels([
    describeStoreKind(t, business),
    distanceKm !== null && formatDistance(distanceKm),
    offers.delivery && describeDeliveryFee(t, business),
  ]);
  const promotedTag = promotion && (
    <Tag tone="strong" label={t('stores.promoted')} style={!isCompact && styles.overPhoto} />
  );

  return (
    <Card gap="none" style={styles.card} onPress={() => navigation.navigate('Store', { id })}>
      {!isCompact && <StorePhoto business={business} />}
      <Row gap="md" align="flex-start" style={styles.body}>
        {isCompact && <StorePhoto business={business} size={56} />}
        <Column flex={1}>
          <Column gap="xxs">
            <Row justify="space-between" gap="xxs" wraps>
              <AppText variant="subheading" numberOfLines={2} style={styles.name}>
                {name}
              </AppText>
              <OpeningStatus business={business} />
            </Row>
            <AppText variant="caption" color="textSecondary">
              {details}
            </AppText>
          </Column>
          <ServiceTags offers={offers}>{isCompact && promotedTag}</ServiceTags>
        </Column>
      </Row>
      {!isCompact && promotedTag}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  body: { padding: spacing.card },
  name: { flexShrink: 1, marginRight: spacing.sm },
  overPhoto: { position: 'absolute', top: spacing.sm, left: spacing.sm },
});
