import { useNavigation } from '@react-navigation/native';
import { useDevice } from '../../contexts/AppContext.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useVault } from '../../state/vaultStore.js';
import { showErrorToast } from '../../utils/toasts.js';
import Button from '../ui/Button.js';

/** Marks the form of `traveler` as filed, if it is not yet, and opens its confirmation. */
export default function FilingButton({ traveler, trip, ...buttonProps }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const { updateDeclaration } = useVault();
  const isPending = traveler.filingState === 'pending';

  function handlePress() {
    if (isPending) {
      const changes = { filedArrivalDate: trip.arrivalDate };
      updateDeclaration(traveler.declarationKey, changes).then(haptics.playSuccess, showErrorToast);
    }
    navigation.navigate('FilingConfirmation', { passportId: traveler.passport.id });
  }

  if (traveler.filingState === 'exempt') return null;
  return (
    <Button
      variant="secondary"
      icon={isPending ? undefined : 'qr-code-outline'}
      label={t(isPending ? 'filing.markFiled' : 'filing.show')}
      onPress={handlePress}
      {...buttonProps}
    />
  );
}
