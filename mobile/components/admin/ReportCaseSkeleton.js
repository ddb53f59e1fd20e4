import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/index.js';
import Card from '../ui/Card.js';
import Column from '../ui/Column.js';
import Row from '../ui/Row.js';
import Skeleton from '../ui/Skeleton.js';
import RowGroupSkeleton from './RowGroupSkeleton.js';

export default function ReportCaseSkeleton() {
  return (
    <Column gap="md" style={styles.page}>
      <Skeleton width={56} height={22} />
      <Skeleton width="45%" height={24} />
      <Skeleton width="60%" height={12} />
      <Card gap="md">
        <Row gap="md">
          <Skeleton width={38} height={38} radius="pill" />
          <Skeleton width="35%" />
        </Row>
        <Skeleton />
        <Skeleton width="70%" />
      </Card>
      <Skeleton width="28%" height={20} />
      <RowGroupSkeleton rowCount={3} />
    </Column>
  );
}

const styles = StyleSheet.create({ page: { padding: spacing.lg } });
