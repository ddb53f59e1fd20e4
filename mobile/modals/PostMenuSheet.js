import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../hooks/useLocale.js';
import { usePostDeletion } from '../services/postService.js';
import { useAccountId } from '../state/storeHooks.js';
import { showToast } from '../utils/toasts.js';
import ContentMenuSheet from './ContentMenuSheet.js';

/** `onRemoved` runs after the post is deleted or its author is blocked. */
export default function PostMenuSheet({ post, onRemoved, onClose }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const postDeletion = usePostDeletion(post.id);
  const isOwn = useAccountId() === post.authorId;

  function handleEdit() {
    navigation.navigate('PostForm', { id: post.id });
  }

  async function handleDelete() {
    await postDeletion.mutateAsync();
    showToast(t('post.deleted'));
    onRemoved?.();
  }

  return (
    <ContentMenuSheet
      targetType="post"
      targetId={post.id}
      author={post.author}
      onEdit={isOwn && handleEdit}
      deletion={
        isOwn && {
          title: t('post.deleteTitle'),
          message: t('post.deleteMessage'),
          onConfirm: handleDelete,
        }
      }
      onBlocked={onRemoved}
      onClose={onClose}
    />
  );
}
