import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/index.js';
import Card from '../ui/Card.js';
import Column from '../ui/Column.js';
import Row from '../ui/Row.js';
import Skeleton from '../ui/Skeleton.js';
import RowGroupSkeleton from './RowGroupSkeleton.js';

const TILE_LABEL_WIDTHS = ['60%', '75%', '50%', '65%'];

export default function AdminHomeSkeleton() {
  return (
    <Column gap="lg" style={styles.page}>
      <Skeleton width="65%" height={26} />
      <Row wraps gap="md">
        {TILE_LABEL_WIDTHS.map((labelWidth) => (
          <Card key={labelWidth} gap="card" style={styles.tile}>
            <Skeleton width={44} height={44} radius="card" />
            <Skeleton width={labelWidth} />
          </Card>
        ))}
      </Row>
      <Skeleton width="30%" height={20} />
      <RowGroupSkeleton rowCount={2} />
      <Skeleton width="30%" height={20} />
      <RowGroupSkeleton rowCount={4} />
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { padding: spacing.lg },
  tile: { flexBasis: '40%', flexGrow: 1 },
});
