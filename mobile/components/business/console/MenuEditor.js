import { formatPrice } from '@majung/common/rules/money.js';
import { groupMenuBySection } from '@majung/common/rules/stores/menu.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../../hooks/useConnection.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { useMenuItemSave } from '../../../services/businessService.js';
import { useMenuItems } from '../../../services/storeService.js';
import { sizes, spacing } from '../../../theme/index.js';
import { joinLabels } from '../../../utils/joinLabels.js';
import StorePhoto from '../../stores/StorePhoto.js';
import AppText from '../../ui/AppText.js';
import Card from '../../ui/Card.js';
import CardListSkeleton from '../../ui/CardListSkeleton.js';
import Chip from '../../ui/Chip.js';
import Column from '../../ui/Column.js';
import PagedList from '../../ui/PagedList.js';
import Row from '../../ui/Row.js';
import SectionHeader from '../../ui/SectionHeader.js';
import SwitchRow from '../../ui/SwitchRow.js';
import Touchable from '../../ui/Touchable.js';

function MenuItemCard({ menuItem, category, onPress }) {
  const { t } = useLocale();
  const { name, localName, price, currency, photo, available } = menuItem;
  const update = useMenuItemSave(menuItem, { isErrorHandled: false });
  const isOnline = useIsOnline();

  return (
    <Card style={styles.card}>
      <Touchable style={styles.details} onPress={onPress}>
        <StorePhoto business={{ photo, category }} size={56} />
        <Column gap="none" flex={1}>
          <AppText variant="bodyStrong" color={available ? 'text' : 'textSecondary'}>
            {name}
          </AppText>
          {Boolean(localName) && (
            <AppText variant="caption" color="textSecondary">
              {localName}
            </AppText>
          )}
          <AppText variant="captionStrong" color="primaryText" isNumeric>
            {formatPrice(price, currency)}
          </AppText>
        </Column>
      </Touchable>
      <Column gap="none" align="center">
        <SwitchRow
          aria-label={t('menuEditor.soldOutLabel', { name })}
          value={!available}
          disabled={!isOnline || update.isPending}
          style={styles.switch}
          onChange={(isSoldOut) => update.mutate({ available: !isSoldOut })}
        />
        <AppText variant="label" color={available ? 'textSecondary' : 'danger'} aria-hidden>
          {t('stores.soldOut')}
        </AppText>
      </Column>
    </Card>
  );
}

function MenuSummary({ menuItems, onSortPress }) {
  const { t } = useLocale();
  const soldOutCount = menuItems.filter(({ available }) => !available).length;
  return (
    <Row wraps justify="space-between" style={styles.summary}>
      <AppText variant="captionStrong" color="textSecondary">
        {joinLabels([
          t('menuEditor.itemCount', { count: menuItems.length }),
          soldOutCount > 0 && t('menuEditor.soldOutCount', { soldOutCount }),
        ])}
      </AppText>
      <Chip icon="swap-vertical" label={t('menuEditor.sort')} onPress={onSortPress} />
    </Row>
  );
}

export default function MenuEditor({ business: { id, category } }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const query = useMenuItems(id);
  const groups = groupMenuBySection(query.data ?? []);
  const hasSections = groups.some(({ section }) => section);
  const rows = groups.flatMap(({ section, menuItems }) =>
    menuItems.map((menuItem, index) => ({
      ...menuItem,
      heading: hasSections && index === 0 ? (section ?? t('menuEditor.noSection')) : null,
    })),
  );

  return (
    <PagedList
      query={query}
      data={rows}
      header={
        rows.length > 1 ? (
          <MenuSummary
            menuItems={rows}
            onSortPress={() => navigation.navigate('MenuSort', { id })}
          />
        ) : null
      }
      skeleton={<CardListSkeleton />}
      errorTitle={t('stores.menuErrorTitle')}
      emptyState={{
        illustration: 'fork-and-knife-with-plate',
        title: t('stores.emptyMenuTitle'),
        message: t('menuEditor.emptyMessage'),
      }}
      renderItem={({ item }) => (
        <Column>
          {item.heading && <SectionHeader title={item.heading} />}
          <MenuItemCard
            key={item.id}
            menuItem={item}
            category={category}
            onPress={() => navigation.navigate('MenuItemForm', { id, menuItemId: item.id })}
          />
        </Column>
      )}
    />
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: spacing.sm },
  card: { flexDirection: 'row', alignItems: 'center' },
  details: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  switch: { width: 50, minHeight: sizes.touchTarget, gap: 0, paddingVertical: 0 },
});
