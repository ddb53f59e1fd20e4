import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../contexts/AppContext.js';
import { useIsOnline } from '../../hooks/useConnection.js';
import { useLocale } from '../../hooks/useLocale.js';
import { colors } from '../../theme/index.js';
import EmptyState from '../ui/EmptyState.js';
import Notice from '../ui/Notice.js';

const APPROXIMATE_RADIUS_METERS = 1000;

/**
 * The app's map, which fills its container. It moves when `center` or `zoom` (Google's levels)
 * changes. A marker is `{ id, lat, lng, title, isApproximate? }`; an approximate one is drawn as an
 * area. `onSelect` receives a tapped marker's id, and `onPick` the `{ lat, lng }` of any other tap.
 */
export default function PlaceMap({
  center,
  zoom = 15,
  markers = [],
  selectedId,
  onSelect,
  onPick,
  style,
}) {
  const { t } = useLocale();
  const { isAvailable, MapView } = useDevice().map;
  const isOnline = useIsOnline();

  if (!isAvailable) {
    return (
      <View style={[styles.frame, style]}>
        <EmptyState
          isCompact
          illustration="world-map"
          title={t('map.unavailableTitle')}
          message={t('map.unavailableMessage')}
        />
      </View>
    );
  }

  const pins = markers
    .filter((marker) => !marker.isApproximate)
    .map((marker) => ({ ...marker, isSelected: marker.id === selectedId }));
  const areas = markers
    .filter((marker) => marker.isApproximate)
    .map((marker) => ({ ...marker, radiusMeters: APPROXIMATE_RADIUS_METERS }));
  return (
    <View style={[styles.frame, style]}>
      <MapView
        center={center}
        zoom={zoom}
        pins={pins}
        areas={areas}
        onPinPress={(id) => onSelect?.(id)}
        onPress={(position) => onPick?.(position)}
      />
      {!isOnline && <Notice isBanner icon="cloud-offline-outline" message={t('map.offline')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, overflow: 'hidden', backgroundColor: colors.background },
});
