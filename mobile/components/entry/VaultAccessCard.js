import { useNavigation } from '@react-navigation/native';
import { useDevice } from '../../contexts/AppContext.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useIsDeviceLockMissing, useVaultUnlock } from '../../services/vaultService.js';
import { usePassportIds } from '../../state/tripStore.js';
import { useVault } from '../../state/vaultStore.js';
import Card from '../ui/Card.js';
import EmptyState from '../ui/EmptyState.js';

/** Stands in for the vault's content while it is locked or empty, and offers the next step. */
export default function VaultAccessCard({ offersPassportForm }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { links } = useDevice();
  const { status } = useVault();
  const unlockVault = useVaultUnlock();
  const isDeviceLockMissing = useIsDeviceLockMissing();
  const isEmpty = usePassportIds().length === 0;

  function getPrompt() {
    if (isDeviceLockMissing) {
      const action = { label: t('common.openSettings'), onPress: links.openSettings };
      return { name: 'noDeviceLock', illustration: 'shield', action };
    }
    if (status === 'unreadable') {
      const action = { label: t('common.tryAgain'), icon: 'refresh', onPress: unlockVault };
      return { name: 'unreadable', illustration: 'warning', action };
    }
    if (isEmpty && offersPassportForm) {
      const onPress = () => navigation.navigate('PassportForm');
      const action = { label: t('vault.addPassport'), icon: 'add', onPress };
      return { name: 'empty', illustration: 'identification-card', action };
    }
    return {
      name: status === 'rejected' ? 'rejected' : 'locked',
      illustration: 'locked-with-key',
      action: {
        label: t('vault.unlock'),
        icon: 'finger-print',
        isLoading: status === 'unlocking',
        onPress: unlockVault,
      },
    };
  }

  const { name, ...promptProps } = getPrompt();
  return (
    <Card>
      <EmptyState
        isCompact
        title={t(`vault.${name}.title`)}
        message={t(`vault.${name}.message`)}
        {...promptProps}
      />
    </Card>
  );
}
