import { useNavigation } from '@react-navigation/native';
import { useExternalActions } from '../../hooks/useExternalActions.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useCapabilities } from '../../services/capabilityService.js';
import ListRow from '../ui/ListRow.js';
import RowGroup from '../ui/RowGroup.js';

/** Opens an e-mail to support, or the feedback form when the server names no address. */
export default function SupportCard() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { openUrl } = useExternalActions();
  const { supportEmail } = useCapabilities();

  function handlePress() {
    if (supportEmail) openUrl(`mailto:${supportEmail}`);
    else navigation.navigate('Feedback');
  }

  return (
    <RowGroup>
      <ListRow
        icon="mail-outline"
        title={t('legal.support')}
        subtitle={supportEmail ?? t('legal.supportByFeedback')}
        onPress={handlePress}
      />
    </RowGroup>
  );
}
