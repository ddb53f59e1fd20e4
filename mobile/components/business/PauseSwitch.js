import { getOpeningStatus } from '@majung/common/rules/stores/openingHours.js';
import { useIsOnline } from '../../hooks/useConnection.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useNow } from '../../hooks/useNow.js';
import { useBusinessUpdate } from '../../services/businessService.js';
import RowGroup from '../ui/RowGroup.js';
import SwitchRow from '../ui/SwitchRow.js';

export default function PauseSwitch({ business, subtitle }) {
  const { t } = useLocale();
  const { id, isPaused } = business;
  const update = useBusinessUpdate(id, { isErrorHandled: false });
  const isOnline = useIsOnline();
  const { isOpen } = getOpeningStatus(business, useNow());
  const activeTitle = t(isOpen ? 'queue.takingOrders' : 'queue.takingOrdersWhenOpen');
  return (
    <RowGroup>
      <SwitchRow
        title={isPaused ? t('stores.paused') : activeTitle}
        subtitle={subtitle}
        value={!isPaused}
        disabled={!isOnline || update.isPending}
        onChange={(isTakingOrders) => update.mutate({ isPaused: !isTakingOrders })}
      />
    </RowGroup>
  );
}
