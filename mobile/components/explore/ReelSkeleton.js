import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../theme/index.js';
import Column from '../ui/Column.js';
import Row from '../ui/Row.js';
import Skeleton from '../ui/Skeleton.js';

const ACTION_COUNT = 4;

function DarkSkeleton(skeletonProps) {
  return <Skeleton radius="pill" style={styles.shape} {...skeletonProps} />;
}

export default function ReelSkeleton() {
  return (
    <Row flex={1} gap="xl" align="flex-end" style={styles.container}>
      <Column flex={1} gap="md">
        <Row>
          <DarkSkeleton width={38} height={38} />
          <DarkSkeleton width="40%" />
        </Row>
        <DarkSkeleton />
        <DarkSkeleton width="70%" />
        <DarkSkeleton width="50%" height={sizes.chip} />
      </Column>
      <Column gap="xl">
        {Array.from({ length: ACTION_COUNT }, (_, index) => (
          <DarkSkeleton key={index} width={32} height={32} />
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { padding: spacing.lg },
  shape: { backgroundColor: colors.translucentFaint },
});
