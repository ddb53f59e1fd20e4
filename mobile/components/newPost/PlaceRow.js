import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useLocale } from '../../hooks/useLocale.js';
import ListRow from '../ui/ListRow.js';

const PLACE_FIELDS = ['lat', 'lng', 'placeName'];

/** Edits a form's place on the PostPlace screen, which returns it as the route's `place` param. */
export default function PlaceRow({ form: { control, setValue } }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const route = useRoute();
  const [lat, lng, placeName] = useWatch({ control, name: PLACE_FIELDS });
  const { error } = useController({ control, name: 'placeName' }).fieldState;
  const chosenPlace = route.params?.place;

  useEffect(() => {
    if (!chosenPlace) return;
    for (const name of PLACE_FIELDS) {
      setValue(name, chosenPlace[name], { shouldDirty: true, shouldValidate: true });
    }
  }, [chosenPlace, setValue]);

  function getSubtitle() {
    if (error) return t('postPlace.required');
    return t(placeName ? 'postPlace.fromMap' : 'postPlace.addHint');
  }

  return (
    <ListRow
      icon="location-outline"
      title={placeName || t('postPlace.add')}
      subtitle={getSubtitle()}
      isDestructive={Boolean(error)}
      onPress={() =>
        navigation.navigate('PostPlace', {
          place: { lat, lng, placeName },
          returnRouteName: route.name,
        })
      }
    />
  );
}
