import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { colors, radii, spacing } from '../../theme/index.js';
import AppText from '../ui/AppText.js';
import Touchable from '../ui/Touchable.js';
import MessagePhoto from './MessagePhoto.js';
import MessageTranslation from './MessageTranslation.js';

export default function ConversationBubble({ message, isOwn, onOpenMenu, onOpenPhoto }) {
  const { t } = useLocale();
  const { text, photo, localPhoto } = message;
  const hasPhoto = Boolean(photo ?? localPhoto);
  // An own photo has nothing to copy or report.
  const hasMenu = Boolean(text) || !isOwn;
  const menuProps = hasMenu && {
    onLongPress: onOpenMenu,
    accessibilityActions: [{ name: 'openMenu', label: t('common.more') }],
    onAccessibilityAction: onOpenMenu,
  };

  if (!text && !hasPhoto) {
    return (
      <Touchable
        role="none"
        style={[styles.bubble, styles.unavailableBubble, styles.text]}
        {...menuProps}
      >
        <AppText color="textSecondary">{t('chat.messageUnavailable')}</AppText>
      </Touchable>
    );
  }
  return (
    <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.receivedBubble]}>
      {hasPhoto && (
        <Touchable
          aria-label={t('chat.photo')}
          onPress={() => photo && onOpenPhoto(photo)}
          {...menuProps}
        >
          <MessagePhoto message={message} />
        </Touchable>
      )}
      {Boolean(text) && (
        <Touchable role="none" style={styles.text} {...menuProps}>
          <AppText variant="bodyLarge" color={isOwn ? 'onPrimary' : 'text'}>
            {text}
          </AppText>
        </Touchable>
      )}
      {!isOwn && <MessageTranslation text={text} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '75%', flexShrink: 1, overflow: 'hidden', borderRadius: radii.bubble },
  ownBubble: { borderTopRightRadius: radii.tag, backgroundColor: colors.primary },
  receivedBubble: { borderTopLeftRadius: radii.tag, backgroundColor: colors.surface },
  unavailableBubble: { borderWidth: 1, borderColor: colors.border },
  text: { paddingHorizontal: spacing.card, paddingVertical: 10 },
});
