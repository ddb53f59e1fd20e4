import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/index.js';
import Card from '../ui/Card.js';
import Column from '../ui/Column.js';
import Row from '../ui/Row.js';
import Skeleton from '../ui/Skeleton.js';

const NAME_WIDTHS = ['45%', '36%', '52%'];

export default function StoreListSkeleton() {
  return (
    <Column gap="md" style={styles.page}>
      {NAME_WIDTHS.map((nameWidth) => (
        <Card key={nameWidth} gap="none" style={styles.card}>
          <Skeleton height={128} style={styles.photo} />
          <Column style={styles.body}>
            <Row justify="space-between">
              <Skeleton width={nameWidth} height={18} />
              <Skeleton width="28%" height={12} />
            </Row>
            <Skeleton width="60%" height={12} />
            <Row gap="xs">
              <Skeleton width={56} height={22} />
              <Skeleton width={56} height={22} />
            </Row>
          </Column>
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { padding: spacing.lg },
  card: { padding: 0, overflow: 'hidden' },
  photo: { borderRadius: 0 },
  body: { padding: spacing.card },
});
