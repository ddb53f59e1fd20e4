import { StyleSheet } from 'react-native';
import { useBottomInset } from '../../contexts/ScreenContext.js';
import { useLocale } from '../../hooks/useLocale.js';
import { spacing } from '../../theme/index.js';
import PagedList from '../ui/PagedList.js';
import Row from '../ui/Row.js';
import Skeleton from '../ui/Skeleton.js';
import PostTile, { POST_TILE_HEIGHT } from './PostTile.js';

const SKELETON_TILE_COUNT = 6;

const renderPost = ({ item }) => <PostTile post={item} />;

function GridSkeleton() {
  return (
    <Row wraps style={styles.skeleton}>
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <Skeleton
          key={index}
          width="40%"
          height={POST_TILE_HEIGHT}
          radius="card"
          style={styles.skeletonTile}
        />
      ))}
    </Row>
  );
}

/** A PagedList of posts in two columns. */
export default function PostGrid(listProps) {
  const { t } = useLocale();
  const bottomInset = useBottomInset();
  return (
    <PagedList
      numColumns={2}
      renderItem={renderPost}
      ItemSeparatorComponent={null}
      contentContainerStyle={{ padding: spacing.md, paddingBottom: spacing.md + bottomInset }}
      skeleton={<GridSkeleton />}
      errorTitle={t('feed.errorTitle')}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { padding: spacing.lg },
  skeletonTile: { flexGrow: 1 },
});
