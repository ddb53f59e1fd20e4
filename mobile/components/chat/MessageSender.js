import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { sizes, spacing } from '../../theme/index.js';
import { getUserName } from '../../utils/chatLabels.js';
import AppText from '../ui/AppText.js';
import Avatar from '../ui/Avatar.js';
import Touchable from '../ui/Touchable.js';

const AVATAR_SIZE = 24;

/** Names the sender of a group's message, and opens their profile. A deleted `sender` is null. */
export default function MessageSender({ sender }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <Touchable
      disabled={!sender}
      hitSlop={(sizes.touchTarget - AVATAR_SIZE) / 2}
      onPress={() => navigation.navigate('PublicProfile', { id: sender.id })}
      style={styles.sender}
    >
      <Avatar user={sender} size={AVATAR_SIZE} />
      <AppText variant="captionStrong" numberOfLines={1} style={styles.name}>
        {getUserName(t, sender)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  sender: {
    maxWidth: '75%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
  name: { flexShrink: 1 },
});
