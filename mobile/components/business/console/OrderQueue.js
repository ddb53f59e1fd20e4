import { formatPrice } from '@majung/common/rules/money.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../../hooks/useLocale.js';
import { useOrderQueue } from '../../../services/businessConsoleService.js';
import { useMenuItems } from '../../../services/storeService.js';
import { spacing } from '../../../theme/index.js';
import ChipGroup from '../../ui/ChipGroup.js';
import Column from '../../ui/Column.js';
import Notice from '../../ui/Notice.js';
import PagedList from '../../ui/PagedList.js';
import PauseSwitch from '../PauseSwitch.js';
import QueueOrderCard from './QueueOrderCard.js';
import QueueSkeleton from './QueueSkeleton.js';

const EMPTY_ILLUSTRATION_BY_GROUP = {
  active: 'bellhop-bell',
  completed: 'receipt',
  rejected: 'clipboard',
  refundDue: 'check-mark-button',
};

function EmptyMenuNotice({ business: { id } }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { data: menuItems } = useMenuItems(id);
  if (!menuItems || menuItems.length > 0) return null;
  return (
    <Notice
      icon="restaurant-outline"
      message={t('queue.emptyMenu')}
      action={{
        label: t('menuEditor.add'),
        onPress: () => navigation.navigate('MenuItemForm', { id }),
      }}
    />
  );
}

function QueueHeader({ business, summary, group, onGroupChange }) {
  const { t } = useLocale();
  const countByGroup = { active: summary?.activeOrderCount, refundDue: summary?.refundDueCount };
  const showsRefunds = countByGroup.refundDue > 0 || group === 'refundDue';
  const options = ['active', showsRefunds && 'refundDue', 'completed', 'rejected']
    .filter(Boolean)
    .map((value) => ({
      value,
      label: [t(`queue.groups.${value}`), countByGroup[value]].filter(Boolean).join(' '),
    }));
  const todayText =
    summary &&
    t('queue.today', {
      count: summary.todayOrderCount,
      total: formatPrice(summary.todayTotal, summary.currency),
    });

  return (
    <Column gap="md" style={styles.header}>
      {business.status === 'approved' && <PauseSwitch business={business} subtitle={todayText} />}
      <EmptyMenuNotice business={business} />
      <ChipGroup isScrollable options={options} value={group} onChange={onGroupChange} />
    </Column>
  );
}

export default function OrderQueue({
  business,
  summary,
  group,
  listRef,
  onGroupChange,
  onOrderSeen,
}) {
  const { t } = useLocale();
  const header = (
    <QueueHeader
      business={business}
      summary={summary}
      group={group}
      onGroupChange={onGroupChange}
    />
  );

  return (
    <PagedList
      ref={listRef}
      query={useOrderQueue(business.id, group)}
      header={header}
      skeleton={<QueueSkeleton header={header} />}
      errorTitle={t('orders.errorTitle')}
      emptyState={{
        illustration: EMPTY_ILLUSTRATION_BY_GROUP[group],
        title: t(`queue.empty.${group}.title`),
        message: t(`queue.empty.${group}.message`),
      }}
      renderItem={({ item }) => (
        <QueueOrderCard
          key={item.id}
          order={item}
          countryCode={business.countryCode}
          onSeen={() => onOrderSeen(item)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.md },
});
