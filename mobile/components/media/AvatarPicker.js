import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useConnection.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useMediaPicker } from '../../hooks/useMediaPicker.js';
import ActionSheet from '../../modals/ActionSheet.js';
import { useAvatarUpdate } from '../../services/mediaService.js';
import { colors, radii, shadows } from '../../theme/index.js';
import { showToast } from '../../utils/toasts.js';
import Avatar from '../ui/Avatar.js';
import Icon from '../ui/Icon.js';
import PermissionNotice from '../ui/PermissionNotice.js';
import Touchable from '../ui/Touchable.js';

/** Shows the account's avatar. A change is saved at once. */
export default function AvatarPicker({ account }) {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const { pickMedia, isPermissionDenied } = useMediaPicker();
  const avatarUpdate = useAvatarUpdate();
  const menuSheet = useDisclosure();

  const saveAvatar = (asset) =>
    avatarUpdate.mutate(asset, { onSuccess: () => showToast(t('avatar.saved')) });

  async function handleChoosePress() {
    const [asset] = await pickMedia();
    if (asset) saveAvatar(asset);
  }

  return (
    <>
      <Touchable
        aria-label={t('avatar.change')}
        aria-busy={avatarUpdate.isPending}
        disabled={!isOnline || avatarUpdate.isPending}
        style={styles.button}
        onPress={account.avatarMediaId ? menuSheet.open : handleChoosePress}
      >
        <Avatar user={account} size={104} />
        <View style={styles.badge}>
          {avatarUpdate.isPending ? (
            <ActivityIndicator color={colors.primaryText} />
          ) : (
            <Icon name="camera" size={18} />
          )}
        </View>
      </Touchable>
      {isPermissionDenied && <PermissionNotice message={t('media.permissionDenied')} />}
      {menuSheet.isOpen && (
        <ActionSheet
          title={t('avatar.change')}
          actions={[
            { icon: 'images-outline', title: t('avatar.choose'), onPress: handleChoosePress },
            {
              icon: 'trash-outline',
              title: t('avatar.remove'),
              isDestructive: true,
              onPress: () => saveAvatar(null),
            },
          ]}
          onClose={menuSheet.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center' },
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
});
