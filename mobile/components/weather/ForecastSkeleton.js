import { FORECAST_DAY_COUNT } from '@majung/common/rules/forecast.js';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/index.js';
import Card from '../ui/Card.js';
import Column from '../ui/Column.js';
import Row from '../ui/Row.js';
import RowGroup from '../ui/RowGroup.js';
import Skeleton from '../ui/Skeleton.js';

function DaySkeleton() {
  return (
    <Row gap="md" style={styles.day}>
      <Column style={styles.weekday}>
        <Skeleton width={44} />
        <Skeleton width={32} height={12} />
      </Column>
      <Skeleton width={32} height={32} radius="pill" style={styles.illustration} />
      <Skeleton width={24} />
      <Skeleton height={6} radius="pill" style={styles.bar} />
      <Skeleton width={24} />
    </Row>
  );
}

export default function ForecastSkeleton() {
  return (
    <Column gap="md">
      <Card style={styles.summary}>
        <Column gap="md" flex={1}>
          <Skeleton width={112} />
          <Skeleton width={136} height={46} />
          <Skeleton width="80%" />
        </Column>
        <Skeleton width={80} height={80} radius="pill" />
      </Card>
      <RowGroup>
        {Array.from({ length: FORECAST_DAY_COUNT }, (_, index) => (
          <DaySkeleton key={index} />
        ))}
      </RowGroup>
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', padding: spacing.sheet },
  day: { paddingVertical: spacing.md },
  weekday: { width: '22%' },
  illustration: { marginRight: spacing.sheet },
  bar: { flex: 1 },
});
