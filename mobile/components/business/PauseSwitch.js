import { useIsOnline } from '../../hooks/useConnection.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useBusinessUpdate } from '../../services/businessService.js';
import RowGroup from '../ui/RowGroup.js';
import SwitchRow from '../ui/SwitchRow.js';

export default function PauseSwitch({ business: { id, isPaused }, subtitle }) {
  const { t } = useLocale();
  const update = useBusinessUpdate(id, { isErrorHandled: false });
  const isOnline = useIsOnline();
  return (
    <RowGroup>
      <SwitchRow
        title={t(isPaused ? 'stores.paused' : 'queue.takingOrders')}
        subtitle={subtitle}
        value={!isPaused}
        disabled={!isOnline || update.isPending}
        onChange={(isTakingOrders) => update.mutate({ isPaused: !isTakingOrders })}
      />
    </RowGroup>
  );
}
