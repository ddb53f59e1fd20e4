import { offersOrders } from '@majung/common/rules/stores/orders.js';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import ConsoleSkeleton from '../../components/business/console/ConsoleSkeleton.js';
import MenuEditor from '../../components/business/console/MenuEditor.js';
import OrderQueue from '../../components/business/console/OrderQueue.js';
import PromotionList from '../../components/business/console/PromotionList.js';
import ReservationQueue from '../../components/business/console/ReservationQueue.js';
import ManagedBusinessGate from '../../components/business/ManagedBusinessGate.js';
import Button from '../../components/ui/Button.js';
import HeaderButton from '../../components/ui/HeaderButton.js';
import Notice from '../../components/ui/Notice.js';
import Screen from '../../components/ui/Screen.js';
import UnderlineTabs from '../../components/ui/UnderlineTabs.js';
import { useKeepAwake } from '../../hooks/useKeepAwake.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useNewOrderAlarm } from '../../hooks/useNewOrderAlarm.js';
import { useQueueSummary } from '../../services/businessConsoleService.js';

const TABS = ['orders', 'reservations', 'menu', 'promotions'];
const CREATION_BY_TAB = {
  menu: { route: 'MenuItemForm', labelKey: 'menuEditor.add' },
  promotions: { route: 'PromotionForm', labelKey: 'promotions.add' },
};

function getDefaultTab(business) {
  if (['pending', 'rejected'].includes(business.status)) return 'menu';
  return business.offers.reservation && !offersOrders(business) ? 'reservations' : 'orders';
}

function BusinessConsole({ business, requestedTab }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { id, status } = business;
  const orderListRef = useRef(null);
  const [orderGroup, setOrderGroup] = useState('active');
  const { data: summary } = useQueueSummary(id);
  const { unseenOrders, markOrdersSeen } = useNewOrderAlarm(id);
  useKeepAwake();

  const tab = TABS.includes(requestedTab) ? requestedTab : getDefaultTab(business);
  const badgeCountByTab = {
    orders: summary?.placedOrderCount,
    reservations: summary?.requestedReservationCount,
  };
  const selectTab = (nextTab) => navigation.setParams({ tab: nextTab });
  const openSettings = () => navigation.navigate('BusinessSettings', { id });

  function handleAlarmPress() {
    markOrdersSeen(unseenOrders);
    setOrderGroup('active');
    selectTab('orders');
    orderListRef.current?.scrollToOffset({ offset: 0 });
  }

  const isAlarmActive = unseenOrders.length > 0;
  const showsActiveOrders = tab === 'orders' && orderGroup === 'active';
  const alarmProps = {
    label: t('queue.alarm', { count: unseenOrders.length }),
    onPress: handleAlarmPress,
  };
  const alarmButton = isAlarmActive && !showsActiveOrders && (
    <Button variant="dark" icon="notifications" {...alarmProps} />
  );
  const creation = CREATION_BY_TAB[tab];
  const creationButton = creation && (
    <Button
      icon="add"
      label={t(creation.labelKey)}
      onPress={() => navigation.navigate(creation.route, { id })}
    />
  );

  return (
    <Screen
      title={business.name}
      headerActions={
        <>
          {isAlarmActive && showsActiveOrders && (
            <HeaderButton icon="volume-high" badgeCount={unseenOrders.length} {...alarmProps} />
          )}
          <HeaderButton
            icon="settings-outline"
            label={t('business.settings')}
            onPress={openSettings}
          />
        </>
      }
      footer={alarmButton || creationButton}
    >
      <UnderlineTabs
        tabs={TABS.map((value) => ({
          value,
          label: t(`business.tabs.${value}`),
          badgeCount: value === tab ? 0 : badgeCountByTab[value],
        }))}
        value={tab}
        onChange={selectTab}
      />
      {status !== 'approved' && (
        <Notice
          isBanner
          icon="eye-off-outline"
          message={`${t(`business.statuses.${status}`)} · ${t('stores.notListed')}`}
          action={{ label: t('business.statusDetails'), onPress: openSettings }}
        />
      )}
      {tab === 'orders' && (
        <OrderQueue
          listRef={orderListRef}
          business={business}
          summary={summary}
          group={orderGroup}
          onGroupChange={setOrderGroup}
          onOrderSeen={(order) => markOrdersSeen([order])}
        />
      )}
      {tab === 'reservations' && <ReservationQueue business={business} />}
      {tab === 'menu' && <MenuEditor business={business} />}
      {tab === 'promotions' && <PromotionList business={business} />}
    </Screen>
  );
}

export default function BusinessConsoleScreen({ route: { params } }) {
  const { t } = useLocale();
  return (
    <ManagedBusinessGate id={params.id} title={t('stores.manage')} skeleton={<ConsoleSkeleton />}>
      {(business) => <BusinessConsole business={business} requestedTab={params.tab} />}
    </ManagedBusinessGate>
  );
}
