import { useMemo, useState } from 'react';
import { ActivityIndicator, FlatList, Platform, ScrollView, StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useReadMarker } from '../../hooks/useReadMarker.js';
import MessageMenuSheet from '../../modals/MessageMenuSheet.js';
import { useOutboxEntries } from '../../services/chatOutboxService.js';
import { useMessageHistory, useOlderMessagesRequest } from '../../services/messageService.js';
import { useAccountId } from '../../state/storeHooks.js';
import { colors, spacing } from '../../theme/index.js';
import { buildConversationRows } from '../../utils/conversationRows.js';
import PhotoViewer from '../media/PhotoViewer.js';
import Button from '../ui/Button.js';
import QueryState from '../ui/QueryState.js';
import ConversationRow from './ConversationRow.js';
import ConversationSkeleton from './ConversationSkeleton.js';
import EmptyConversation from './EmptyConversation.js';

// A new message scrolls into view only for a user who is not reading older ones.
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

function OlderMessagesStatus({ request, onRetry }) {
  const { t } = useLocale();
  if (!request.isError)
    return <ActivityIndicator color={colors.primaryText} style={styles.spinner} />;
  return (
    <Button
      isSmall
      variant="text"
      icon="refresh"
      label={t('states.loadMoreFailed')}
      onPress={onRetry}
    />
  );
}

function EmptyHistory({ thread, query }) {
  const { t } = useLocale();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.emptyContent}>
      <QueryState
        query={query}
        showsCacheAge={false}
        skeleton={<ConversationSkeleton />}
        errorTitle={t('chat.conversationErrorTitle')}
      >
        {() => <EmptyConversation thread={thread} />}
      </QueryState>
    </ScrollView>
  );
}

export default function ConversationHistory({ thread, listRef }) {
  const { id: threadId, isGroup, clearedSequenceNumber, counterpartReadSequenceNumber } = thread;
  const accountId = useAccountId();
  const historyQuery = useMessageHistory(threadId);
  const olderMessagesRequest = useOlderMessagesRequest(threadId);
  const outboxEntries = useOutboxEntries(threadId);
  const [menuRow, setMenuRow] = useState(null);
  const [viewedPhoto, setViewedPhoto] = useState(null);

  const messages = useMemo(
    () =>
      historyQuery.data?.filter(({ sequenceNumber }) => sequenceNumber > clearedSequenceNumber) ??
      [],
    [historyQuery.data, clearedSequenceNumber],
  );
  const rows = useMemo(
    () =>
      buildConversationRows({ messages, outboxEntries, accountId, counterpartReadSequenceNumber }),
    [messages, outboxEntries, accountId, counterpartReadSequenceNumber],
  );
  useReadMarker(thread, messages);

  const hasOlderMessages = messages[0]?.sequenceNumber > clearedSequenceNumber + 1;
  const loadOlderMessages = () => olderMessagesRequest.mutate(messages[0].sequenceNumber);

  function handleEndReached() {
    const { isPending, isError } = olderMessagesRequest;
    if (hasOlderMessages && !isPending && !isError) loadOlderMessages();
  }

  if (rows.length === 0) return <EmptyHistory thread={thread} query={historyQuery} />;
  return (
    <>
      {/* FlashList cannot be inverted, which keeps the newest message above the keyboard. */}
      <FlatList
        ref={listRef}
        testID="conversationHistory"
        inverted
        data={rows}
        renderItem={({ item }) => (
          <ConversationRow
            row={item}
            isGroup={isGroup}
            onOpenMenu={setMenuRow}
            onOpenPhoto={setViewedPhoto}
          />
        )}
        ListFooterComponent={
          hasOlderMessages && (
            <OlderMessagesStatus request={olderMessagesRequest} onRetry={loadOlderMessages} />
          )
        }
        onEndReached={handleEndReached}
        initialNumToRender={16}
        windowSize={5}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'on-drag'}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {menuRow && <MessageMenuSheet row={menuRow} onClose={() => setMenuRow(null)} />}
      {viewedPhoto && <PhotoViewer photos={[viewedPhoto]} onClose={() => setViewedPhoto(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  emptyContent: { flexGrow: 1 },
  spinner: { margin: spacing.lg },
});
