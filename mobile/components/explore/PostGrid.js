import { useBottomInset } from '../../contexts/ScreenContext.js';
import { useLocale } from '../../hooks/useLocale.js';
import { spacing } from '../../theme/index.js';
import PagedList from '../ui/PagedList.js';
import PostGridSkeleton from './PostGridSkeleton.js';
import PostTile from './PostTile.js';

const renderPost = ({ item }) => <PostTile post={item} />;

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
      skeleton={<PostGridSkeleton />}
      errorTitle={t('feed.errorTitle')}
      {...listProps}
    />
  );
}
