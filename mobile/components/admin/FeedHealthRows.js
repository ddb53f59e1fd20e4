import { useLocale } from '../../hooks/useLocale.js';
import { useNow } from '../../hooks/useNow.js';
import Chevron from '../ui/Chevron.js';
import ListRow from '../ui/ListRow.js';
import QueryState from '../ui/QueryState.js';
import Row from '../ui/Row.js';
import RowGroup from '../ui/RowGroup.js';
import ImportFeedStatusTag from './ImportFeedStatusTag.js';
import RowGroupSkeleton from './RowGroupSkeleton.js';

const ICON_BY_KIND = { rates: 'swap-horizontal-outline', weather: 'partly-sunny-outline' };

/** The status of each import feed in `query`, a result of `useImportFeeds`. */
export default function FeedHealthRows({ query, onPress }) {
  const { t, formatAge } = useLocale();
  const now = useNow();
  return (
    <QueryState isCompact query={query} skeleton={<RowGroupSkeleton rowCount={2} />}>
      {({ items }) => (
        <RowGroup>
          {items.map(({ kind, status, lastSuccessAt }) => (
            <ListRow
              key={kind}
              icon={ICON_BY_KIND[kind]}
              title={t(`importFeeds.kinds.${kind}.title`)}
              subtitle={
                lastSuccessAt && `${t('importFeeds.lastSuccess')}: ${formatAge(lastSuccessAt, now)}`
              }
              trailing={
                <Row gap="xs">
                  <ImportFeedStatusTag status={status} />
                  <Chevron />
                </Row>
              }
              onPress={onPress}
            />
          ))}
        </RowGroup>
      )}
    </QueryState>
  );
}
