import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../theme/index.js';
import Column from '../ui/Column.js';
import Row from '../ui/Row.js';
import Skeleton from '../ui/Skeleton.js';
import PostGridSkeleton from './PostGridSkeleton.js';

const STATISTIC_COUNT = 3;

export default function PublicProfileSkeleton() {
  return (
    <>
      <Column gap="lg" style={styles.header}>
        <Row>
          <Skeleton width={64} height={64} radius="pill" />
          {Array.from({ length: STATISTIC_COUNT }, (_, index) => (
            <Column key={index} flex={1} align="center">
              <Skeleton width={24} height={18} />
              <Skeleton width={44} height={12} />
            </Column>
          ))}
        </Row>
        <Row>
          <Column flex={1}>
            <Skeleton width="45%" height={18} />
            <Skeleton width="80%" height={12} />
          </Column>
          <Skeleton width={112} height={sizes.touchTarget} radius="pill" />
        </Row>
        <Row justify="space-around" style={styles.tabs}>
          <Skeleton width={48} />
          <Skeleton width={48} />
        </Row>
      </Column>
      <PostGridSkeleton />
    </>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.lg, backgroundColor: colors.surface },
  tabs: { paddingTop: spacing.xs },
});
