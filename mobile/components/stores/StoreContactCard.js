import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useDistanceLabel } from '../../hooks/useDistanceLabel.js';
import { spacing } from '../../theme/index.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import Column from '../ui/Column.js';
import Row from '../ui/Row.js';
import Touchable from '../ui/Touchable.js';
import StoreContactButtons from './StoreContactButtons.js';
import StorePhoto from './StorePhoto.js';

/** The store of an order or a reservation. */
export default function StoreContactCard({ business, ownerId }) {
  const navigation = useNavigation();
  const distance = useDistanceLabel(business);
  return (
    <Card>
      <Row wraps justify="flex-end">
        <Touchable
          onPress={() => navigation.navigate('Store', { id: business.id })}
          style={styles.store}
        >
          <StorePhoto business={business} size={48} />
          <Column gap="none" flex={1}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {business.name}
            </AppText>
            {[business.address, distance].filter(Boolean).map((text) => (
              <AppText key={text} variant="caption" color="textSecondary" numberOfLines={1}>
                {text}
              </AppText>
            ))}
          </Column>
        </Touchable>
        <StoreContactButtons business={business} ownerId={ownerId} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  store: {
    flexGrow: 1,
    flexBasis: 160,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
