import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import CommentComposer from '../components/comments/CommentComposer.js';
import CommentRow from '../components/comments/CommentRow.js';
import ListSkeleton from '../components/ui/ListSkeleton.js';
import PagedList from '../components/ui/PagedList.js';
import { useLocale } from '../hooks/useLocale.js';
import { useNow } from '../hooks/useNow.js';
import { useCommentActions, useComments } from '../services/commentService.js';
import { useAccountId } from '../state/storeHooks.js';
import { colors, spacing } from '../theme/index.js';
import ContentMenuSheet from './ContentMenuSheet.js';
import Sheet from './Sheet.js';

/**
 * The comments on any content. `target` is `{ type, id, authorId, queryKey }`, where `queryKey` is
 * the key under which its record, with a `commentCount`, is cached.
 */
export default function CommentsSheet({ target, onClose }) {
  const { t } = useLocale();
  const now = useNow();
  const accountId = useAccountId();
  const listRef = useRef(null);
  const { query, queuedComments } = useComments(target);
  const { enqueueComment, retryComment, removeComment } = useCommentActions(target);
  const [selectedId, setSelectedId] = useState(null);

  // Queued comments are listed even when the stored ones cannot be loaded.
  const comments =
    queuedComments.length > 0 ? [...queuedComments, ...(query.data ?? [])] : query.data;
  const selectedComment = comments?.find(({ id }) => id === selectedId);

  function handleSend(text) {
    enqueueComment(text);
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  const renderComment = ({ item }) => (
    <CommentRow
      comment={item}
      isByTargetAuthor={item.author.id === target.authorId}
      now={now}
      onRetry={() => retryComment(item)}
      onMenuPress={() => setSelectedId(item.id)}
    />
  );

  // Screen readers support one modal sheet at a time.
  if (selectedComment) {
    return (
      <ContentMenuSheet
        targetType="comment"
        targetId={selectedComment.id}
        author={selectedComment.author}
        deletion={
          [selectedComment.author.id, target.authorId].includes(accountId) && {
            title: t('comments.deleteTitle'),
            onConfirm: () => removeComment(selectedComment),
          }
        }
        onClose={() => setSelectedId(null)}
      />
    );
  }
  return (
    <Sheet isTall title={t('comments.title')} onClose={onClose}>
      <View style={styles.list}>
        <PagedList
          ref={listRef}
          ListComponent={BottomSheetFlatList}
          query={{ ...query, data: comments }}
          renderItem={renderComment}
          ItemSeparatorComponent={null}
          // Pulling down closes the sheet.
          refreshControl={undefined}
          contentContainerStyle={styles.listContent}
          skeleton={<ListSkeleton thumbnailSize={38} thumbnailRadius="pill" />}
          errorTitle={t('comments.errorTitle')}
          emptyState={{
            illustration: 'speech-balloon',
            title: t('comments.emptyTitle'),
            message: t('comments.emptyMessage'),
          }}
        />
      </View>
      <View style={styles.composer}>
        <CommentComposer targetId={target.id} onSend={handleSend} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  listContent: { paddingBottom: spacing.sm },
  composer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
});
