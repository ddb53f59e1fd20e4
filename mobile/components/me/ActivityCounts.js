import { groupDigits } from '@majung/common/rules/money.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useActivityCounts } from '../../services/activityCountService.js';
import { sizes } from '../../theme/index.js';
import AppText from '../ui/AppText.js';
import Row from '../ui/Row.js';
import Touchable from '../ui/Touchable.js';

const DESTINATION_BY_KIND = {
  posts: { route: 'MyPosts' },
  listings: { route: 'MyListings' },
  orders: { route: 'Orders' },
  phrases: { route: 'Language', params: { section: 'saved' } },
};

export default function ActivityCounts({ accountId }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const counts = useActivityCounts(accountId);
  return (
    <Row gap="none">
      {Object.entries(DESTINATION_BY_KIND).map(([kind, { route, params }]) => (
        <Touchable
          key={kind}
          onPress={() => navigation.navigate(route, params)}
          style={styles.count}
        >
          <AppText variant="heading" isNumeric>
            {counts[kind] === undefined ? '–' : groupDigits(counts[kind])}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {t(`me.counts.${kind}`)}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  count: { flex: 1, minHeight: sizes.touchTarget, alignItems: 'center' },
});
