import { FEED_KINDS } from '@majung/common/schemas/importFeedSchemas.js';
import { StyleSheet } from 'react-native';
import AdminScreen from '../../components/admin/AdminScreen.js';
import ImportFeedCard from '../../components/admin/ImportFeedCard.js';
import AppText from '../../components/ui/AppText.js';
import Card from '../../components/ui/Card.js';
import Column from '../../components/ui/Column.js';
import QueryState from '../../components/ui/QueryState.js';
import Row from '../../components/ui/Row.js';
import ScreenScrollView from '../../components/ui/ScreenScrollView.js';
import Skeleton from '../../components/ui/Skeleton.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useImportFeeds } from '../../services/importFeedService.js';
import { spacing } from '../../theme/index.js';

const SKELETON_VALUE_WIDTHS = ['42%', '30%', '38%', '14%'];

function ImportFeedSkeleton() {
  return (
    <Column gap="md" style={styles.skeleton}>
      {FEED_KINDS.map((kind) => (
        <Card key={kind} gap="lg">
          <Row gap="md">
            <Skeleton width={44} height={44} radius="card" />
            <Skeleton width="40%" height={18} />
          </Row>
          {SKELETON_VALUE_WIDTHS.map((valueWidth) => (
            <Row key={valueWidth} justify="space-between">
              <Skeleton width="24%" />
              <Skeleton width={valueWidth} />
            </Row>
          ))}
          <Skeleton height={44} radius="pill" />
        </Card>
      ))}
    </Column>
  );
}

function ImportFeedCards() {
  const { t } = useLocale();
  const query = useImportFeeds();
  return (
    <QueryState
      query={query}
      skeleton={<ImportFeedSkeleton />}
      errorTitle={t('importFeeds.errorTitle')}
    >
      {({ items }) => (
        <ScreenScrollView onRefresh={query.refetch}>
          {items.map((feed) => (
            <ImportFeedCard key={feed.kind} feed={feed} />
          ))}
          <AppText variant="caption" color="textSecondary" align="center">
            {t('importFeeds.footnote')}
          </AppText>
        </ScreenScrollView>
      )}
    </QueryState>
  );
}

export default function ImportFeedsScreen() {
  const { t } = useLocale();
  return (
    <AdminScreen title={t('importFeeds.title')}>
      <ImportFeedCards />
    </AdminScreen>
  );
}

const styles = StyleSheet.create({
  skeleton: { padding: spacing.lg },
});
