import { BANK_QR_SCHEME_BY_CURRENCY } from '@majung/common/rules/stores/payments.js';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useMenuItems } from '../../services/storeService.js';
import ListRow from '../ui/ListRow.js';

function SetupStep({ name, isDone, onPress }) {
  const { t } = useLocale();
  return (
    <ListRow
      icon={isDone ? 'checkmark-circle' : 'ellipse-outline'}
      title={t(`business.setup.${name}.title`)}
      subtitle={t(isDone ? 'business.setup.done' : `business.setup.${name}.hint`)}
      onPress={onPress}
    />
  );
}

/** What an owner can prepare while `business` is under review. */
export default function SetupChecklist({ business: { id, photo, currency, bankQr } }) {
  const navigation = useNavigation();
  const { data: menuItems = [] } = useMenuItems(id);
  return (
    <View>
      <SetupStep
        name="menu"
        isDone={menuItems.length > 0}
        onPress={() => navigation.navigate('BusinessConsole', { id, tab: 'menu' })}
      />
      <SetupStep
        name="photo"
        isDone={Boolean(photo)}
        onPress={() => navigation.navigate('BusinessForm', { id, part: 'details' })}
      />
      {currency in BANK_QR_SCHEME_BY_CURRENCY && (
        <SetupStep
          name="bankQr"
          isDone={Boolean(bankQr)}
          onPress={() => navigation.navigate('PaymentDetails', { id })}
        />
      )}
    </View>
  );
}
