import {
  groupMenuBySection,
  listMenuItemIds,
  sortMenuItemsByIds,
} from '@majung/common/rules/stores/menu.js';
import { menuSortSchema } from '@majung/common/schemas/businessSchemas.js';
import { useState } from 'react';
import SortableRows from '../../components/business/form/SortableRows.js';
import ManagedBusinessGate from '../../components/business/ManagedBusinessGate.js';
import EditorScreen from '../../components/form/EditorScreen.js';
import FormField from '../../components/form/FormField.js';
import StorePhoto from '../../components/stores/StorePhoto.js';
import CardListSkeleton from '../../components/ui/CardListSkeleton.js';
import ChipGroup from '../../components/ui/ChipGroup.js';
import Column from '../../components/ui/Column.js';
import QueryState from '../../components/ui/QueryState.js';
import Screen from '../../components/ui/Screen.js';
import SectionHeader from '../../components/ui/SectionHeader.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useMenuSort } from '../../services/businessService.js';
import { useMenuItems } from '../../services/storeService.js';

/** Sorts the sections, and the dishes of one section at a time. `value` is the list of dish ids. */
function MenuSortField({ menuItems, category, value, onChange }) {
  const { t } = useLocale();
  const groups = groupMenuBySection(sortMenuItemsByIds(menuItems, value));
  const [selectedSection, setSelectedSection] = useState(groups[0]?.section);
  const selectedGroup = groups.find(({ section }) => section === selectedSection);
  // Dishes without a section always come last, so their group cannot move.
  const namedGroups = groups.filter(({ section }) => section);
  const unnamedGroups = groups.filter(({ section }) => !section);

  function handleSectionsChange(sortedGroups) {
    onChange(listMenuItemIds([...sortedGroups, ...unnamedGroups]));
  }

  function handleDishesChange(sortedItems) {
    const sortedGroup = { ...selectedGroup, menuItems: sortedItems };
    onChange(
      listMenuItemIds(groups.map((group) => (group === selectedGroup ? sortedGroup : group))),
    );
  }

  return (
    <Column gap="md">
      {namedGroups.length > 1 && (
        <>
          <SectionHeader title={t('menuEditor.sectionOrder')} />
          <SortableRows
            items={namedGroups}
            getRowProps={(group) => ({
              key: group.section,
              title: group.section,
              subtitle: t('menuEditor.itemCount', { count: group.menuItems.length }),
            })}
            onChange={handleSectionsChange}
          />
        </>
      )}
      <SectionHeader title={t('menuEditor.itemOrder')} />
      {groups.length > 1 && (
        <ChipGroup
          isScrollable
          options={groups.map(({ section }) => ({
            value: section,
            label: section ?? t('menuEditor.noSection'),
          }))}
          value={selectedSection}
          onChange={setSelectedSection}
        />
      )}
      {selectedGroup && (
        <SortableRows
          items={selectedGroup.menuItems}
          getRowProps={({ id, name, photo }) => ({
            key: id,
            title: name,
            leading: <StorePhoto business={{ photo, category }} size={40} />,
          })}
          onChange={handleDishesChange}
        />
      )}
    </Column>
  );
}

function MenuSortForm({ business: { id, category }, title }) {
  const { t } = useLocale();
  const query = useMenuItems(id);
  const sort = useMenuSort(id);

  if (!query.data) {
    return (
      <Screen title={title}>
        <QueryState
          query={query}
          skeleton={<CardListSkeleton />}
          errorTitle={t('stores.menuErrorTitle')}
        />
      </Screen>
    );
  }
  return (
    <EditorScreen
      title={title}
      schema={menuSortSchema}
      defaultValues={{ menuItemIds: listMenuItemIds(groupMenuBySection(query.data)) }}
      onSave={sort.mutateAsync}
    >
      {(control) => (
        <FormField
          component={MenuSortField}
          control={control}
          name="menuItemIds"
          menuItems={query.data}
          category={category}
        />
      )}
    </EditorScreen>
  );
}

export default function MenuSortScreen({ route }) {
  const { t } = useLocale();
  const title = t('menuEditor.sortTitle');
  return (
    <ManagedBusinessGate id={route.params.id} title={title} skeleton={<CardListSkeleton />}>
      {(business) => <MenuSortForm business={business} title={title} />}
    </ManagedBusinessGate>
  );
}
