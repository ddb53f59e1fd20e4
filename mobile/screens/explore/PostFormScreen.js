import { postFormSchema } from '@majung/common/schemas/postSchemas.js';
import { StyleSheet } from 'react-native';
import DiscardGuard from '../../components/form/DiscardGuard.js';
import SubmitButton from '../../components/form/SubmitButton.js';
import MediaImage from '../../components/media/MediaImage.js';
import PlaceRow from '../../components/newPost/PlaceRow.js';
import PostTextFields from '../../components/newPost/PostTextFields.js';
import RevealDateRow from '../../components/newPost/RevealDateRow.js';
import EmptyState from '../../components/ui/EmptyState.js';
import HorizontalScroller from '../../components/ui/HorizontalScroller.js';
import QueryState from '../../components/ui/QueryState.js';
import RowGroup from '../../components/ui/RowGroup.js';
import Screen from '../../components/ui/Screen.js';
import ScreenScrollView from '../../components/ui/ScreenScrollView.js';
import SignInGate from '../../components/ui/SignInGate.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { usePost, usePostUpdate } from '../../services/postService.js';
import { useAccountId } from '../../state/storeHooks.js';
import { radii } from '../../theme/index.js';
import { showToast } from '../../utils/toasts.js';

function PostEditor({ post, onSaved }) {
  const { t } = useLocale();
  const postUpdate = usePostUpdate(post.id);
  const form = useSchemaForm({
    schema: postFormSchema,
    defaultValues: postFormSchema.parse(post),
    async onSubmit({ locationRevealAt, ...values }, { formState }) {
      // The form can start from a cached post, whose date must not undo one set on another phone.
      const isDateChanged = locationRevealAt !== formState.defaultValues.locationRevealAt;
      await postUpdate.mutateAsync(isDateChanged ? { ...values, locationRevealAt } : values);
      showToast(t('common.saved'));
      onSaved();
    },
  });

  return (
    <Screen
      title={t('post.editTitle')}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <ScreenScrollView>
        <HorizontalScroller>
          {post.media.map((media) => (
            <MediaImage key={media.id} media={media} style={styles.thumbnail} />
          ))}
        </HorizontalScroller>
        <PostTextFields control={form.control} />
        <RowGroup>
          <PlaceRow form={form} />
          <RevealDateRow form={form} />
        </RowGroup>
      </ScreenScrollView>
      <DiscardGuard form={form} />
    </Screen>
  );
}

export default function PostFormScreen({ navigation, route }) {
  const { t } = useLocale();
  const accountId = useAccountId();
  const query = usePost(route.params.id);
  if (query.data?.authorId === accountId)
    return <PostEditor post={query.data} onSaved={navigation.goBack} />;

  return (
    <Screen title={t('post.editTitle')}>
      <SignInGate reason={t('myPosts.guestReason')}>
        <QueryState query={query} errorTitle={t('post.errorTitle')}>
          {() => <EmptyState illustration="locked" title={t('post.notAuthorTitle')} />}
        </QueryState>
      </SignInGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 112, height: 136, borderRadius: radii.card },
});
