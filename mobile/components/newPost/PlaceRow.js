import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useController } from 'react-hook-form';
import { useLocale } from '../../hooks/useLocale.js';
import ListRow from '../ui/ListRow.js';

/** Edits a form's place on the PostPlace screen, which returns it as the route's `place` param. */
export default function PlaceRow({ control }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const route = useRoute();
  const latField = useController({ control, name: 'lat' }).field;
  const lngField = useController({ control, name: 'lng' }).field;
  const { field: nameField, fieldState } = useController({ control, name: 'placeName' });
  const placeName = nameField.value;
  const chosenPlace = route.params?.place;

  const applyPlace = useEffectEvent((place) => {
    latField.onChange(place.lat);
    lngField.onChange(place.lng);
    nameField.onChange(place.placeName);
  });
  useEffect(() => {
    if (chosenPlace) applyPlace(chosenPlace);
  }, [chosenPlace]);

  function getSubtitle() {
    if (fieldState.invalid) return t('postPlace.required');
    return t(placeName ? 'postPlace.fromMap' : 'postPlace.addHint');
  }

  return (
    <ListRow
      icon="location-outline"
      title={placeName || t('postPlace.add')}
      subtitle={getSubtitle()}
      isDestructive={fieldState.invalid}
      onPress={() =>
        navigation.navigate('PostPlace', {
          place: { lat: latField.value, lng: lngField.value, placeName },
          returnRouteName: route.name,
        })
      }
    />
  );
}
