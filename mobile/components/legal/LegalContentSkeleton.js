import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/index.js';
import Card from '../ui/Card.js';
import Column from '../ui/Column.js';
import Row from '../ui/Row.js';
import Skeleton from '../ui/Skeleton.js';

const LAST_LINE_WIDTHS = ['64%', '46%', '78%'];

function SectionSkeleton() {
  return (
    <Card gap="sheet">
      <Row gap="md">
        <Skeleton width={30} height={30} radius="pill" />
        <Skeleton width="45%" height={16} />
      </Row>
      {LAST_LINE_WIDTHS.map((width) => (
        <Column key={width}>
          <Skeleton />
          <Skeleton width={width} />
        </Column>
      ))}
    </Card>
  );
}

export default function LegalContentSkeleton() {
  return (
    <Column gap="md" style={styles.content}>
      <Row gap="lg" style={styles.introduction}>
        <Column flex={1}>
          <Skeleton width="70%" height={24} />
          <Skeleton />
          <Skeleton width="80%" />
        </Column>
        <Skeleton width={64} height={64} radius="pill" />
      </Row>
      <SectionSkeleton />
      <SectionSkeleton />
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  introduction: { marginVertical: spacing.md },
});
