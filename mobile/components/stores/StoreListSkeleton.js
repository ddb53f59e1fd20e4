import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/index.js';
import Column from '../ui/Column.js';
import Skeleton from '../ui/Skeleton.js';

export default function StoreListSkeleton() {
  return (
    <Column gap="xl" style={styles.list}>
      {['55%', '42%', '60%'].map((nameWidth) => (
        <Column key={nameWidth}>
          <Skeleton height={128} radius="card" />
          <Skeleton width={nameWidth} height={18} />
          <Skeleton width="70%" />
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ list: { padding: spacing.lg } });
