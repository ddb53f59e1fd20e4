import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme/index.js';
import Column from '../ui/Column.js';
import Skeleton from '../ui/Skeleton.js';
import StatusCardSkeleton from './StatusCardSkeleton.js';

export default function ReservationSkeleton() {
  return (
    <Column gap="md" style={styles.page}>
      <StatusCardSkeleton>
        <Column gap="md" style={styles.summary}>
          <Skeleton width="60%" height={12} />
          <Skeleton width="42%" height={32} />
          <Skeleton width="50%" />
        </Column>
      </StatusCardSkeleton>
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { padding: spacing.lg },
  summary: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.background },
});
