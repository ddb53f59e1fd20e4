import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/index.js';
import Column from '../ui/Column.js';
import Row from '../ui/Row.js';
import Skeleton from '../ui/Skeleton.js';

export default function StoreSkeleton() {
  return (
    <Column gap="lg" style={styles.page}>
      <Skeleton height={128} radius="card" />
      <Skeleton width="50%" height={26} />
      <Skeleton width="85%" />
      <Skeleton width="60%" />
      <Skeleton height={44} radius="pill" />
      {['45%', '60%', '52%'].map((nameWidth) => (
        <Row key={nameWidth} gap="md">
          <Skeleton width={84} height={84} radius="card" />
          <Column flex={1}>
            <Skeleton width={nameWidth} height={18} />
            <Skeleton width="80%" />
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ page: { padding: spacing.lg } });
