import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../../theme/index.js';
import Card from '../../ui/Card.js';
import Column from '../../ui/Column.js';
import Row from '../../ui/Row.js';
import Skeleton from '../../ui/Skeleton.js';
import QueueSkeleton from './QueueSkeleton.js';

const TAB_WIDTHS = [48, 72, 40, 68];
const CHIP_WIDTHS = [80, 96, 84];

function QueueHeaderSkeleton() {
  return (
    <Column gap="md" style={styles.header}>
      <Card>
        <Row>
          <Column flex={1}>
            <Skeleton width="40%" />
            <Skeleton width="58%" height={12} />
          </Column>
          <Skeleton width={50} height={30} radius="pill" />
        </Row>
      </Card>
      <Row>
        {CHIP_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} height={sizes.chip} radius="pill" />
        ))}
      </Row>
    </Column>
  );
}

/** The console's tabs and order queue, until its store has loaded. */
export default function ConsoleSkeleton() {
  return (
    <>
      <Row justify="space-around" style={styles.tabs}>
        {TAB_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} />
        ))}
      </Row>
      <QueueSkeleton header={<QueueHeaderSkeleton />} />
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingVertical: spacing.lg, backgroundColor: colors.surface },
  header: { marginBottom: spacing.md },
});
