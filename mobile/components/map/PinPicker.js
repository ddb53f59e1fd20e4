import { DESTINATION_CITIES } from '@majung/common/content/cities.js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../contexts/AppContext.js';
import { useLocale } from '../../hooks/useLocale.js';
import { usePosition } from '../../hooks/usePosition.js';
import { useSettings } from '../../state/settingsStore.js';
import { colors, spacing } from '../../theme/index.js';
import { formatCoordinates } from '../../utils/formatCoordinates.js';
import AppText from '../ui/AppText.js';
import Chip from '../ui/Chip.js';
import Column from '../ui/Column.js';
import HorizontalScroller from '../ui/HorizontalScroller.js';
import Notice from '../ui/Notice.js';
import PermissionNotice from '../ui/PermissionNotice.js';
import PlaceMap from './PlaceMap.js';

const PIN_ID = 'pickedPosition';

/**
 * Picks `value`, a `{ lat, lng }` or null, by a tap or from the phone's position. A city's chip moves
 * the map there or, in a build without a map, picks the city's center.
 */
export default function PinPicker({ value, onChange, countryCode, style }) {
  const { t, language } = useLocale();
  const { map, haptics } = useDevice();
  const { currentCountry } = useSettings();
  const { position, status, requestPosition } = usePosition();
  const cities = DESTINATION_CITIES[countryCode ?? currentCountry] ?? [];
  const [chosenCenter, setChosenCenter] = useState(value);
  const center = chosenCenter ?? position ?? cities[0] ?? DESTINATION_CITIES.TH[0];

  function pickPosition({ lat, lng }, nextCenter) {
    setChosenCenter(nextCenter);
    haptics.playTap();
    onChange({ lat, lng });
  }

  const positionRequest = useMutation({
    mutationFn: requestPosition,
    onSuccess: (result) => result.position && pickPosition(result.position, result.position),
  });
  const requestedStatus = positionRequest.isSuccess ? status : null;
  const hint = t(map.isAvailable ? 'map.pickHint' : 'map.pickWithoutMapHint');

  return (
    <View style={[styles.picker, style]}>
      <PlaceMap
        center={center}
        markers={value ? [{ ...value, id: PIN_ID, title: t('map.pickedPin') }] : []}
        selectedId={PIN_ID}
        onPick={(tappedPosition) => pickPosition(tappedPosition, center)}
      />
      <Column gap="md" style={styles.controls}>
        <AppText variant="captionStrong" color="textSecondary" aria-live="polite">
          {value ? t('map.pickedAt', { coordinates: formatCoordinates(value) }) : hint}
        </AppText>
        <HorizontalScroller>
          <Chip
            icon="locate"
            label={t(positionRequest.isPending ? 'map.locating' : 'map.useMyLocation')}
            disabled={positionRequest.isPending}
            onPress={positionRequest.mutate}
          />
          {cities.map((city) => (
            <Chip
              key={city.id}
              label={city.name[language]}
              onPress={() => (map.isAvailable ? setChosenCenter(city) : pickPosition(city, city))}
            />
          ))}
        </HorizontalScroller>
        {requestedStatus === 'denied' && <PermissionNotice message={t('map.locationDenied')} />}
        {requestedStatus === 'unavailable' && <Notice message={t('map.locationUnavailable')} />}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexGrow: 1, overflow: 'hidden', backgroundColor: colors.surface },
  controls: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
