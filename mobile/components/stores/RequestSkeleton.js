import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/index.js';
import Column from '../ui/Column.js';
import Skeleton from '../ui/Skeleton.js';

/** The loading state of one or more orders or reservations. */
export default function RequestSkeleton({ header }) {
  return (
    <View style={styles.container}>
      {header}
      <Column gap="md">
        <Skeleton height={220} radius="card" />
        <Skeleton height={130} radius="card" />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { padding: spacing.lg },
});
