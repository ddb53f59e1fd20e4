import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../contexts/ScreenContext.js';
import { useLocale } from '../../hooks/useLocale.js';
import { spacing } from '../../theme/index.js';
import PlaceMap from '../map/PlaceMap.js';
import Chip from '../ui/Chip.js';
import StoreCard from './StoreCard.js';

/** The loaded stores of `query` as pins. The selected one's card is below the map, clear of its attribution. */
export default function StoreMap({ query, bottomOffset }) {
  const { t } = useLocale();
  const [selectedId, setSelectedId] = useState(null);
  const businesses = query.data;
  const selectedBusiness = businesses.find(({ id }) => id === selectedId) ?? businesses[0];
  const paddingBottom = spacing.lg + useBottomInset() + bottomOffset;

  return (
    <View style={styles.container}>
      <PlaceMap
        center={selectedBusiness}
        zoom={14}
        markers={businesses.map(({ id, lat, lng, name }) => ({ id, lat, lng, title: name }))}
        selectedId={selectedBusiness.id}
        onSelect={setSelectedId}
      />
      {query.hasNextPage && (
        <Chip
          icon="add"
          label={t('stores.showMore')}
          disabled={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
          style={styles.moreChip}
        />
      )}
      <View style={[styles.selection, { paddingBottom }]}>
        <StoreCard business={selectedBusiness} isCompact />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, marginTop: spacing.xs },
  moreChip: { position: 'absolute', top: spacing.md, alignSelf: 'center' },
  selection: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
