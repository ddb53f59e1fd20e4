import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale.js';
import { useUserPosts } from '../../services/postService.js';
import { useAccountId } from '../../state/storeHooks.js';
import PostGrid from './PostGrid.js';

export default function UserPostGrid({ userId }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const isOwn = useAccountId() === userId;
  return (
    <PostGrid
      query={useUserPosts(userId)}
      emptyState={{
        illustration: 'camera-with-flash',
        title: t('feed.emptyTitle'),
        message: t(isOwn ? 'myPosts.emptyMessage' : 'profile.emptyMessage'),
        action: isOwn && { label: t('feed.share'), onPress: () => navigation.navigate('NewPost') },
      }}
    />
  );
}
