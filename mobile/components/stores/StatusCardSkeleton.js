import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme/index.js';
import Card from '../ui/Card.js';
import Column from '../ui/Column.js';
import Row from '../ui/Row.js';
import Skeleton from '../ui/Skeleton.js';

/** The shape of a StatusCard that holds `children`, and of the StoreContactCard below it. */
export default function StatusCardSkeleton({ children }) {
  return (
    <>
      <Card gap="lg" style={styles.card}>
        <Row gap="md">
          <Column flex={1}>
            <Skeleton width="55%" height={12} />
            <Skeleton width="75%" height={24} />
            <Skeleton width="65%" />
          </Column>
          <Skeleton width={68} height={68} radius="pill" />
        </Row>
        {children}
      </Card>
      <Card>
        <Row>
          <Skeleton width={48} height={48} radius="thumbnail" />
          <Column flex={1}>
            <Skeleton width="60%" />
            <Skeleton width="85%" height={12} />
          </Column>
          <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} radius="pill" />
          <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} radius="pill" />
        </Row>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
});
