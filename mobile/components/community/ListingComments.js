import { StyleSheet } from 'react-native';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import CommentsSheet from '../../modals/CommentsSheet.js';
import { useComments } from '../../services/commentService.js';
import { LISTINGS_KEY } from '../../services/listingService.js';
import CommentRow from '../comments/CommentRow.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import Column from '../ui/Column.js';
import ListSkeleton from '../ui/ListSkeleton.js';
import QueryState from '../ui/QueryState.js';
import SectionHeader from '../ui/SectionHeader.js';

const MAX_PREVIEW_COUNT = 5;

/** Previews the latest comments, oldest first. CommentsSheet writes and manages them. */
export default function ListingComments({ listing, now }) {
  const { t } = useLocale();
  const sheet = useDisclosure();
  const target = {
    type: 'listing',
    id: listing.id,
    authorId: listing.authorId,
    queryKey: LISTINGS_KEY,
  };
  const { query, queuedComments } = useComments(target);
  const comments = [...queuedComments, ...(query.data ?? [])];

  function renderComments() {
    if (comments.length === 0)
      return <AppText color="textSecondary">{t('comments.emptyTitle')}</AppText>;
    return comments
      .slice(0, MAX_PREVIEW_COUNT)
      .reverse()
      .map((comment) => (
        <CommentRow
          key={comment.id}
          comment={comment}
          isByTargetAuthor={comment.author.id === listing.authorId}
          now={now}
          onRetry={sheet.open}
          style={styles.comment}
        />
      ));
  }

  return (
    <Column>
      <SectionHeader title={t('comments.title')} />
      <QueryState
        isCompact
        query={query}
        skeleton={<ListSkeleton rowCount={2} thumbnailSize={38} thumbnailRadius="pill" />}
        errorTitle={t('comments.errorTitle')}
      >
        {renderComments}
      </QueryState>
      <Button
        isSmall
        variant="secondary"
        icon="chatbox-outline"
        label={t(
          comments.length > MAX_PREVIEW_COUNT ? 'listings.viewComments' : 'listings.writeComment',
        )}
        onPress={sheet.open}
      />
      {sheet.isOpen && <CommentsSheet target={target} onClose={sheet.close} />}
    </Column>
  );
}

const styles = StyleSheet.create({ comment: { paddingLeft: 0, paddingRight: 0 } });
