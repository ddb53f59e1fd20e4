import { findStoreRefusal, offersOrders } from '@majung/common/rules/stores/orders.js';
import CartBar from '../../components/stores/CartBar.js';
import StoreMenu from '../../components/stores/StoreMenu.js';
import StoreOverview from '../../components/stores/StoreOverview.js';
import StoreSkeleton from '../../components/stores/StoreSkeleton.js';
import HeaderButton from '../../components/ui/HeaderButton.js';
import Notice from '../../components/ui/Notice.js';
import QueryState from '../../components/ui/QueryState.js';
import Screen from '../../components/ui/Screen.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useNow } from '../../hooks/useNow.js';
import ReportSheet from '../../modals/ReportSheet.js';
import { useBusiness } from '../../services/storeService.js';
import { useAccountId } from '../../state/storeHooks.js';
import { describeError } from '../../utils/errorMessages.js';

/** Says why `business` takes no order now, before the customer fills a cart. */
function AvailabilityBanner({ business }) {
  const { t } = useLocale();
  const refusal = findStoreRefusal(business, useNow());
  if (business.status !== 'approved')
    return <Notice isBanner icon="eye-off-outline" message={t('stores.notListed')} />;
  if (!refusal || !offersOrders(business)) return null;
  return <Notice isBanner icon="time-outline" message={describeError(refusal)} />;
}

export default function StoreScreen({ navigation, route }) {
  const { t } = useLocale();
  const { id } = route.params;
  const query = useBusiness(id);
  const reportSheet = useDisclosure();
  const isOwner = useAccountId() === query.data?.ownerId;
  const headerAction = isOwner
    ? {
        icon: 'settings-outline',
        label: t('stores.manage'),
        onPress: () => navigation.navigate('BusinessConsole', { id }),
      }
    : { icon: 'flag-outline', label: t('reports.report'), onPress: reportSheet.open };

  return (
    <Screen
      background="surface"
      title={query.data?.name ?? t('stores.store')}
      headerActions={query.data && <HeaderButton {...headerAction} />}
    >
      <QueryState
        query={query}
        skeleton={<StoreSkeleton />}
        errorTitle={t('stores.storeErrorTitle')}
      >
        {(business) => (
          <>
            <AvailabilityBanner business={business} />
            <StoreMenu
              business={business}
              header={<StoreOverview business={business} />}
              onRefresh={query.refetch}
            />
          </>
        )}
      </QueryState>
      <CartBar />
      {reportSheet.isOpen && (
        <ReportSheet targetType="business" targetId={id} onClose={reportSheet.close} />
      )}
    </Screen>
  );
}
