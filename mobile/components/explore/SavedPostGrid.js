import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale.js';
import { useSavedPosts } from '../../services/postService.js';
import PostGrid from './PostGrid.js';

export default function SavedPostGrid() {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <PostGrid
      query={useSavedPosts()}
      emptyState={{
        illustration: 'bookmark',
        title: t('savedPosts.emptyTitle'),
        message: t('savedPosts.emptyMessage'),
        action: {
          label: t('savedPosts.browse'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Explore' }),
        },
      }}
    />
  );
}
