import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme/index.js';
import Card from '../ui/Card.js';
import Column from '../ui/Column.js';
import Divider from '../ui/Divider.js';
import Row from '../ui/Row.js';
import RowGroup from '../ui/RowGroup.js';
import Skeleton from '../ui/Skeleton.js';

const QUICK_AMOUNT_COUNT = 5;
const PAIR_COUNT = 4;
const CHART_BAR_HEIGHTS = [28, 36, 32, 44, 52, 46, 40, 50, 58, 54, 64, 72];

function AmountSkeleton({ width }) {
  return (
    <Row justify="space-between" style={styles.amountRow}>
      <Skeleton width={96} height={sizes.chip} radius="pill" />
      <Skeleton width={width} height={30} />
    </Row>
  );
}

function CalculatorSkeleton() {
  return (
    <Card gap="none">
      <AmountSkeleton width={64} />
      <Row>
        <Divider style={styles.flexible} />
        <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} radius="pill" />
        <Divider style={styles.flexible} />
      </Row>
      <AmountSkeleton width={148} />
      <Row style={styles.quickAmounts}>
        {Array.from({ length: QUICK_AMOUNT_COUNT }, (_, index) => (
          <Skeleton key={index} height={sizes.chip} radius="pill" style={styles.flexible} />
        ))}
      </Row>
    </Card>
  );
}

function ChartSkeleton() {
  return (
    <Card gap="md">
      <Skeleton width={148} height={18} />
      <Row align="flex-end">
        {CHART_BAR_HEIGHTS.map((height, index) => (
          <Skeleton key={index} height={height} style={styles.flexible} />
        ))}
      </Row>
      <Row justify="space-between">
        <Skeleton width={44} />
        <Skeleton width={44} />
      </Row>
    </Card>
  );
}

function PairSkeleton() {
  return (
    <Row gap="md" style={styles.pairRow}>
      <Skeleton width={48} height={28} radius="pill" />
      <Column flex={1}>
        <Skeleton width={88} />
        <Skeleton width={72} height={12} />
      </Column>
      <Column align="flex-end">
        <Skeleton width={56} />
        <Skeleton width={44} height={12} />
      </Column>
    </Row>
  );
}

export default function ExchangeSkeleton() {
  return (
    <Column gap="md" style={styles.content}>
      <CalculatorSkeleton />
      <ChartSkeleton />
      <Skeleton width={88} height={20} style={styles.heading} />
      <RowGroup>
        {Array.from({ length: PAIR_COUNT }, (_, index) => (
          <PairSkeleton key={index} />
        ))}
      </RowGroup>
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  flexible: { flex: 1 },
  amountRow: { minHeight: sizes.touchTarget },
  quickAmounts: { marginTop: spacing.sm },
  heading: { marginVertical: spacing.xs },
  pairRow: { paddingVertical: spacing.card },
});
