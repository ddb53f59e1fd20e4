import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme/index.js';
import Column from '../ui/Column.js';
import Row from '../ui/Row.js';
import Skeleton from '../ui/Skeleton.js';

const FACT_WIDTHS = ['55%', '70%', '62%', '48%'];

export default function ListingSkeleton() {
  return (
    <>
      <Skeleton height="auto" style={styles.gallery} />
      <Column gap="card" style={styles.content}>
        <Skeleton width={56} height={22} />
        <Skeleton width="75%" height={24} />
        <Skeleton width="40%" height={12} />
        <Skeleton width="32%" height={24} />
        <Row wraps gap="none" style={styles.facts}>
          {FACT_WIDTHS.map((width) => (
            <Column key={width} style={styles.fact}>
              <Skeleton width="35%" height={12} />
              <Skeleton width={width} />
            </Column>
          ))}
        </Row>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  gallery: { aspectRatio: 5 / 4, borderRadius: 0 },
  content: { padding: spacing.lg },
  facts: { padding: spacing.sm, borderRadius: radii.card, backgroundColor: colors.background },
  fact: { width: '50%', padding: spacing.sm },
});
