import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/index.js';
import Column from '../ui/Column.js';
import Skeleton from '../ui/Skeleton.js';

export default function ListingSkeleton() {
  return (
    <Column gap="lg" style={styles.content}>
      <Skeleton height={260} radius="card" />
      <Skeleton width="75%" height={24} />
      <Skeleton width="35%" />
      <Skeleton width="45%" height={24} />
      <Skeleton height={110} radius="card" />
    </Column>
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.lg } });
