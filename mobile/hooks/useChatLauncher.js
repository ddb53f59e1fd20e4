import { useNavigation } from '@react-navigation/native';
import { useThreadCreation } from '../services/threadService.js';
import { useLocale } from './useLocale.js';
import { useSignedInAction } from './useSignedInAction.js';

/**
 * Returns `{ openChat, isOpening }`. `openChat` takes `{ listingId }`, `{ businessId }` or
 * `{ userId }`, and has a guest sign in first.
 */
export function useChatLauncher() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const creation = useThreadCreation();
  const openChat = useSignedInAction(t('chat.signInReason'), (subject) =>
    creation.mutate(subject, {
      onSuccess: ({ id }) => navigation.navigate('Conversation', { id }),
    }),
  );
  return { openChat, isOpening: creation.isPending };
}
