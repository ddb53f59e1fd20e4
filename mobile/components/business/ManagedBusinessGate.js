import { useLocale } from '../../hooks/useLocale.js';
import { useManagedBusiness } from '../../services/businessService.js';
import { useAccountId, useRole } from '../../state/storeHooks.js';
import AdminGate from '../admin/AdminGate.js';
import FormSkeleton from '../form/FormSkeleton.js';
import EmptyState from '../ui/EmptyState.js';
import QueryState from '../ui/QueryState.js';
import Screen from '../ui/Screen.js';
import SignInGate from '../ui/SignInGate.js';

/**
 * Renders `children(business)`, a whole Screen, for the owner of the store `id`, or with `isForAdmin`
 * for an admin. Until then it shows the guest, loading or error state under `title`.
 */
export default function ManagedBusinessGate({
  id,
  title,
  skeleton = <FormSkeleton />,
  isForAdmin,
  children,
}) {
  const { t } = useLocale();
  const accountId = useAccountId();
  const role = useRole();
  const query = useManagedBusiness(id);
  const business = query.data;
  const Gate = isForAdmin ? AdminGate : SignInGate;

  if (business && (isForAdmin ? role === 'admin' : business.ownerId === accountId))
    return children(business);
  return (
    <Screen title={title}>
      <Gate reason={t('business.guestReason')} illustration="convenience-store">
        <QueryState query={query} skeleton={skeleton} errorTitle={t('stores.storeErrorTitle')}>
          {() => (
            <EmptyState
              illustration="locked"
              title={t('business.notOwnerTitle')}
              message={t('business.notOwnerMessage')}
            />
          )}
        </QueryState>
      </Gate>
    </Screen>
  );
}
