import { DESTINATION_CITIES } from '@majung/common/content/cities.js';
import { latitudeSchema, longitudeSchema } from '@majung/common/schemas/primitives.js';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../../contexts/AppContext.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { radii } from '../../../theme/index.js';
import PlaceMap from '../../map/PlaceMap.js';
import LabeledField from '../../ui/LabeledField.js';

const MARKER_ID = 'position';

/** Shows the form's `lat` and `lng` under `pathPrefix` as a pin, and sets them from a tap. */
export default function PositionMap({ control, pathPrefix, countryCode }) {
  const { t } = useLocale();
  const { map } = useDevice();
  const { field: latitudeField } = useController({ control, name: `${pathPrefix}lat` });
  const { field: longitudeField } = useController({ control, name: `${pathPrefix}lng` });
  const lat = latitudeSchema.safeParse(latitudeField.value).data;
  const lng = longitudeSchema.safeParse(longitudeField.value).data;
  const hasPosition = lat !== undefined && lng !== undefined;
  const markers = hasPosition ? [{ id: MARKER_ID, title: t('map.pickedPin'), lat, lng }] : [];
  const center = markers[0] ?? DESTINATION_CITIES[countryCode]?.[0];
  if (!map.isAvailable || !center) return null;

  function handlePick(position) {
    latitudeField.onChange(position.lat.toFixed(5));
    longitudeField.onChange(position.lng.toFixed(5));
  }

  return (
    <LabeledField hint={t('map.pickHint')}>
      <PlaceMap
        center={center}
        markers={markers}
        selectedId={MARKER_ID}
        onPick={handlePick}
        style={styles.map}
      />
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  map: { height: 220, borderRadius: radii.card },
});
