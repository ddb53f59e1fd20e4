import { postFormSchema } from '@majung/common/schemas/postSchemas.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import EditorScreen from '../../components/form/EditorScreen.js';
import FormSkeleton from '../../components/form/FormSkeleton.js';
import MediaImage from '../../components/media/MediaImage.js';
import PlaceRow from '../../components/newPost/PlaceRow.js';
import PostTextFields from '../../components/newPost/PostTextFields.js';
import RevealDateRow from '../../components/newPost/RevealDateRow.js';
import EmptyState from '../../components/ui/EmptyState.js';
import HorizontalScroller from '../../components/ui/HorizontalScroller.js';
import QueryState from '../../components/ui/QueryState.js';
import RowGroup from '../../components/ui/RowGroup.js';
import Screen from '../../components/ui/Screen.js';
import SignInGate from '../../components/ui/SignInGate.js';
import { useLocale } from '../../hooks/useLocale.js';
import { usePost, usePostUpdate } from '../../services/postService.js';
import { useAccountId } from '../../state/storeHooks.js';
import { radii } from '../../theme/index.js';

function PostEditor({ post }) {
  const { t } = useLocale();
  const postUpdate = usePostUpdate(post.id);
  const [defaultValues] = useState(() => postFormSchema.parse(post));

  function savePost({ locationRevealAt, ...values }) {
    // The form can start from a cached post, whose date must not undo one set on another phone.
    const isDateChanged = locationRevealAt !== defaultValues.locationRevealAt;
    return postUpdate.mutateAsync(isDateChanged ? { ...values, locationRevealAt } : values);
  }

  return (
    <EditorScreen
      title={t('post.editTitle')}
      schema={postFormSchema}
      defaultValues={defaultValues}
      onSave={savePost}
    >
      {(control) => (
        <>
          <HorizontalScroller>
            {post.media.map((media) => (
              <MediaImage key={media.id} media={media} style={styles.thumbnail} />
            ))}
          </HorizontalScroller>
          <PostTextFields control={control} />
          <RowGroup>
            <PlaceRow control={control} />
            <RevealDateRow control={control} />
          </RowGroup>
        </>
      )}
    </EditorScreen>
  );
}

export default function PostFormScreen({ route }) {
  const { t } = useLocale();
  const accountId = useAccountId();
  const query = usePost(route.params.id);
  if (query.data?.authorId === accountId) return <PostEditor post={query.data} />;

  return (
    <Screen title={t('post.editTitle')}>
      <SignInGate reason={t('myPosts.guestReason')}>
        <QueryState query={query} skeleton={<FormSkeleton />} errorTitle={t('post.errorTitle')}>
          {() => <EmptyState illustration="locked" title={t('post.notAuthorTitle')} />}
        </QueryState>
      </SignInGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 112, height: 136, borderRadius: radii.card },
});
