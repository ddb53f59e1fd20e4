import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale.js';
import { useActivityCounts } from '../../services/activityCountService.js';
import Row from '../ui/Row.js';
import Statistic from '../ui/Statistic.js';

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
        <Statistic
          key={kind}
          count={counts[kind]}
          label={t(`me.counts.${kind}`)}
          onPress={() => navigation.navigate(route, params)}
        />
      ))}
    </Row>
  );
}
