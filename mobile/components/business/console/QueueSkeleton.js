import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../../theme/index.js';
import AmountRowsSkeleton from '../../stores/AmountRowsSkeleton.js';
import Card from '../../ui/Card.js';
import Column from '../../ui/Column.js';
import Row from '../../ui/Row.js';
import Skeleton from '../../ui/Skeleton.js';

function QueueCardSkeleton() {
  return (
    <Card gap="md">
      <Row justify="space-between">
        <Row>
          <Skeleton width={52} height={22} />
          <Skeleton width={60} height={22} />
        </Row>
        <Skeleton width={56} height={12} />
      </Row>
      <AmountRowsSkeleton />
      <Row>
        <Skeleton width="30%" height={sizes.touchTarget} radius="pill" />
        <Column flex={1}>
          <Skeleton height={sizes.touchTarget} radius="pill" />
        </Column>
      </Row>
    </Card>
  );
}

/** The cards of a queue, under the list's own `header`. */
export default function QueueSkeleton({ header }) {
  return (
    <View style={styles.page}>
      {header}
      <Column gap="md">
        <QueueCardSkeleton />
        <QueueCardSkeleton />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { padding: spacing.lg },
});
