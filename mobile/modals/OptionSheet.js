import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { matchesSearchQuery } from '@majung/common/rules/searchText.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import EmptyState from '../components/ui/EmptyState.js';
import Flag from '../components/ui/Flag.js';
import { buildNoResultsState } from '../components/ui/noResultsState.js';
import OptionRow from '../components/ui/OptionRow.js';
import SearchField from '../components/ui/SearchField.js';
import { useLocale } from '../hooks/useLocale.js';
import { spacing } from '../theme/index.js';
import Sheet from './Sheet.js';

const MAX_OPTIONS_WITHOUT_SEARCH = 12;

function filterOptions(options, searchText) {
  return options.filter(({ label, description = '', searchNames = [] }) =>
    [label, description, ...searchNames].some((name) => matchesSearchQuery(name, searchText)),
  );
}

/**
 * One choice among `options`, each `{ value, label, description?, icon?, countryCode?,
 * searchNames? }`. A long list gets a search field.
 */
export default function OptionSheet({ title, options, value, onSelect, onClose }) {
  const { t } = useLocale();
  const [searchText, setSearchText] = useState('');

  function handleOptionPress(option) {
    onClose();
    onSelect(option.value);
  }

  const renderOption = (option) => (
    <OptionRow
      key={String(option.value)}
      title={option.label}
      subtitle={option.description}
      icon={option.icon}
      leading={option.countryCode && <Flag countryCode={option.countryCode} size={28} />}
      isSelected={option.value === value}
      onPress={() => handleOptionPress(option)}
    />
  );

  if (options.length <= MAX_OPTIONS_WITHOUT_SEARCH) {
    return (
      <Sheet title={title} onClose={onClose}>
        <View>{options.map(renderOption)}</View>
      </Sheet>
    );
  }
  return (
    <Sheet title={title} isTall onClose={onClose}>
      <View style={styles.inset}>
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('common.search')}
        />
      </View>
      <BottomSheetFlatList
        data={filterOptions(options, searchText)}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        initialNumToRender={MAX_OPTIONS_WITHOUT_SEARCH}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.inset}
        ListEmptyComponent={<EmptyState isCompact {...buildNoResultsState(t)} />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.sheet },
});
