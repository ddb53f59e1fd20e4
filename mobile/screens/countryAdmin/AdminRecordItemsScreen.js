import { Fragment } from 'react';
import PartItemRow from '../../components/countryAdmin/PartItemRow.js';
import { PARTS_BY_COLLECTION } from '../../components/countryAdmin/parts/index.js';
import Button from '../../components/ui/Button.js';
import EmptyState from '../../components/ui/EmptyState.js';
import ErrorState from '../../components/ui/ErrorState.js';
import QueryState from '../../components/ui/QueryState.js';
import RowGroup from '../../components/ui/RowGroup.js';
import Screen from '../../components/ui/Screen.js';
import ScreenScrollView from '../../components/ui/ScreenScrollView.js';
import SectionHeader from '../../components/ui/SectionHeader.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useCountryRecords, useRecordSave } from '../../services/countryAdminService.js';

/** Returns `{ label, indexes }` for each group that has items. A part without groups has one. */
function groupItemIndexes(data, { listKey, groupKey, listGroups }, language) {
  const items = data[listKey];
  const indexes = [...items.keys()];
  if (!groupKey) return [{ indexes }];
  return listGroups(data, language)
    .map(({ value, label }) => ({
      label,
      indexes: indexes.filter((index) => items[index][groupKey] === value),
    }))
    .filter((group) => group.indexes.length > 0);
}

function ItemGroups({ collection, record, part, onItemPress }) {
  const locale = useLocale();
  const { t, language } = locale;
  const recordSave = useRecordSave(collection);
  const { data, version } = record;
  const items = data[part.listKey];
  const saveItems = (newItems) =>
    recordSave.mutateAsync({ ...record, data: { ...data, [part.listKey]: newItems } });

  if (items.length === 0) {
    return (
      <EmptyState
        illustration={part.illustration}
        title={t('countryAdmin.emptyTitle')}
        message={t('countryAdmin.emptyMessage')}
      />
    );
  }
  // In another version an index can mean another item, so the key closes a row's open sheets.
  return groupItemIndexes(data, part, language).map(({ label, indexes }) => (
    <Fragment key={`${version}:${indexes[0]}`}>
      {Boolean(label) && <SectionHeader title={label} />}
      <RowGroup>
        {indexes.map((index, indexInGroup) => (
          <PartItemRow
            key={index}
            items={items}
            index={index}
            previousIndex={indexes[indexInGroup - 1]}
            nextIndex={indexes[indexInGroup + 1]}
            isBusy={recordSave.isPending}
            onSaveItems={saveItems}
            onPress={() => onItemPress(index)}
            {...part.describeItem(items[index], locale, data)}
          />
        ))}
      </RowGroup>
    </Fragment>
  ));
}

export default function AdminRecordItemsScreen({ navigation, route: { params } }) {
  const { collection, countryCode, partName } = params;
  const { t } = useLocale();
  const query = useCountryRecords(collection, countryCode);
  const record = query.data?.[0];
  const openForm = (itemIndex) => navigation.navigate('AdminRecordForm', { ...params, itemIndex });

  return (
    <Screen
      title={t(`countryAdmin.parts.${partName}`)}
      footer={record && <Button icon="add" label={t('common.add')} onPress={openForm} />}
    >
      <QueryState query={query}>
        {() => (
          <ScreenScrollView onRefresh={query.refetch}>
            {record ? (
              <ItemGroups
                collection={collection}
                record={record}
                part={PARTS_BY_COLLECTION[collection][partName]}
                onItemPress={openForm}
              />
            ) : (
              <ErrorState error={{ code: 'NOT_FOUND' }} />
            )}
          </ScreenScrollView>
        )}
      </QueryState>
    </Screen>
  );
}
