import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ConversationHistory from '../../components/chat/ConversationHistory.js';
import ConversationSkeleton from '../../components/chat/ConversationSkeleton.js';
import MessageComposer from '../../components/chat/MessageComposer.js';
import ThreadSubjectCard from '../../components/chat/ThreadSubjectCard.js';
import HeaderMenuButton from '../../components/ui/HeaderMenuButton.js';
import Notice from '../../components/ui/Notice.js';
import QueryState from '../../components/ui/QueryState.js';
import Screen from '../../components/ui/Screen.js';
import SignInGate from '../../components/ui/SignInGate.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import ThreadMenuSheet from '../../modals/ThreadMenuSheet.js';
import { useThread } from '../../services/threadService.js';
import { colors, spacing } from '../../theme/index.js';
import { getThreadName } from '../../utils/chatLabels.js';

function Conversation({ thread }) {
  const { t } = useLocale();
  const { bottom } = useSafeAreaInsets();
  const listRef = useRef(null);
  const scrollToNewest = () => listRef.current?.scrollToOffset({ offset: 0, animated: false });

  return (
    <>
      <ThreadSubjectCard thread={thread} />
      <ConversationHistory thread={thread} listRef={listRef} />
      <View style={[styles.footer, { paddingBottom: bottom + spacing.md }]}>
        {thread.canSend ? (
          <MessageComposer threadId={thread.id} onQueued={scrollToNewest} />
        ) : (
          <Notice tone="neutral" message={t('errors.RECIPIENT_UNAVAILABLE')} />
        )}
      </View>
    </>
  );
}

export default function ConversationScreen({ route }) {
  const { t } = useLocale();
  const { bottom } = useSafeAreaInsets();
  const menuSheet = useDisclosure();
  const threadQuery = useThread(route.params.id);
  const thread = threadQuery.data;

  // The whole screen shrinks, because a footer that only moved would cover the newest messages.
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.screen}>
      <Screen
        title={thread ? getThreadName(t, thread) : t('chat.conversationTitle')}
        headerActions={thread && <HeaderMenuButton onPress={menuSheet.open} />}
      >
        <SignInGate reason={t('chat.signInReason')} illustration="speech-balloon">
          <QueryState
            query={threadQuery}
            skeleton={<ConversationSkeleton />}
            errorTitle={t('chat.conversationErrorTitle')}
          >
            {() => <Conversation thread={thread} />}
          </QueryState>
          {menuSheet.isOpen && <ThreadMenuSheet thread={thread} onClose={menuSheet.close} />}
        </SignInGate>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  footer: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
});
