import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/index.js';
import Card from '../ui/Card.js';
import Column from '../ui/Column.js';
import Row from '../ui/Row.js';
import Skeleton from '../ui/Skeleton.js';
import AmountRowsSkeleton from './AmountRowsSkeleton.js';
import StatusCardSkeleton from './StatusCardSkeleton.js';

const STEP_COUNT = 4;

export default function OrderSkeleton() {
  return (
    <Column gap="md" style={styles.page}>
      <StatusCardSkeleton>
        <Row>
          {Array.from({ length: STEP_COUNT }, (_value, index) => (
            <Column key={index} align="center" flex={1}>
              <Skeleton width={28} height={28} radius="pill" />
              <Skeleton width={48} height={12} />
            </Column>
          ))}
        </Row>
      </StatusCardSkeleton>
      <Card gap="lg">
        <Skeleton width="28%" height={18} />
        <AmountRowsSkeleton />
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { padding: spacing.lg },
});
