import { useChatLauncher } from '../../hooks/useChatLauncher.js';
import { useExternalActions } from '../../hooks/useExternalActions.js';
import IconButton from '../ui/IconButton.js';

/** A call button if there is a `phone`, and a chat button if there is a `chatTarget` for `openChat`. */
export default function ContactButtons({ phone, callLabel, chatTarget, chatLabel }) {
  const { dialNumber } = useExternalActions();
  const { openChat, isOpening } = useChatLauncher();
  return (
    <>
      {Boolean(phone) && (
        <IconButton
          icon="call-outline"
          background="primaryTint"
          label={callLabel}
          onPress={() => dialNumber(phone)}
        />
      )}
      {chatTarget && (
        <IconButton
          icon="chatbubble-outline"
          background="primaryTint"
          label={chatLabel}
          disabled={isOpening}
          onPress={() => openChat(chatTarget)}
        />
      )}
    </>
  );
}
