import { formatPhoneNumber } from '@majung/common/rules/phoneNumbers.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { useAccountId } from '../../../state/storeHooks.js';
import { getUserName } from '../../../utils/chatLabels.js';
import ContactButtons from '../../stores/ContactButtons.js';
import AppText from '../../ui/AppText.js';
import Avatar from '../../ui/Avatar.js';
import Column from '../../ui/Column.js';
import Row from '../../ui/Row.js';

/** Who made `request`, an order or a reservation, with the ways to reach them. */
export default function CustomerRow({ request: { customer, phone } }) {
  const { t } = useLocale();
  const accountId = useAccountId();
  const name = getUserName(t, customer);
  const canChat = customer !== null && customer.id !== accountId;

  return (
    <Row>
      <Avatar user={customer} size={38} />
      <Column gap="none" flex={1}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {name}
        </AppText>
        {Boolean(phone) && (
          <AppText variant="caption" color="textSecondary">
            {formatPhoneNumber(phone)}
          </AppText>
        )}
      </Column>
      <ContactButtons
        phone={phone}
        callLabel={t('queue.call', { name })}
        chatTarget={canChat && { userId: customer.id }}
        chatLabel={t('queue.chat', { name })}
      />
    </Row>
  );
}
