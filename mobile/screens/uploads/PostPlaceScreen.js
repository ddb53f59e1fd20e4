import { placeNameFormSchema } from '@majung/common/schemas/postDraftSchemas.js';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import FormField from '../../components/form/FormField.js';
import FormTextField from '../../components/form/FormTextField.js';
import PinPicker from '../../components/map/PinPicker.js';
import Button from '../../components/ui/Button.js';
import ChipGroup from '../../components/ui/ChipGroup.js';
import Screen from '../../components/ui/Screen.js';
import { useLocale } from '../../hooks/useLocale.js';
import { usePlaceSuggestions } from '../../hooks/usePlaceSuggestions.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';

const ICON_BY_KIND = {
  store: 'storefront-outline',
  attraction: 'camera-outline',
  city: 'business-outline',
};

/** Chooses a post's position and its name, and hands them to the screen `returnRouteName`. */
export default function PostPlaceScreen({ navigation, route }) {
  const { t } = useLocale();
  const { place, returnRouteName } = route.params;
  const [position, setPosition] = useState(
    place.placeName ? { lat: place.lat, lng: place.lng } : null,
  );
  const suggestions = usePlaceSuggestions(position);

  const { control, getValues, setValue, submitForm } = useSchemaForm({
    schema: placeNameFormSchema,
    defaultValues: { placeName: place.placeName },
    onSubmit: ({ placeName }) =>
      navigation.popTo(returnRouteName, { place: { ...position, placeName } }, { merge: true }),
  });

  // The name follows the pin until the user chooses or types another.
  const suggestedName = suggestions[0]?.name ?? '';
  const previousSuggestedNameRef = useRef(suggestedName);
  useEffect(() => {
    if (getValues('placeName') === previousSuggestedNameRef.current)
      setValue('placeName', suggestedName);
    previousSuggestedNameRef.current = suggestedName;
  }, [suggestedName, getValues, setValue]);

  const nameForm = (
    <>
      <FormTextField
        control={control}
        name="placeName"
        label={t('postPlace.name')}
        placeholder={t('postPlace.namePlaceholder')}
        returnKeyType="done"
      />
      {suggestions.length > 1 && (
        <FormField
          component={ChipGroup}
          control={control}
          name="placeName"
          isScrollable
          options={suggestions.map(({ kind, name }) => ({
            value: name,
            label: name,
            icon: ICON_BY_KIND[kind],
          }))}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('postPlace.title')}
      footer={
        <>
          {position && nameForm}
          <Button label={t('postPlace.confirm')} disabled={!position} onPress={submitForm} />
        </>
      }
    >
      <PinPicker value={position} style={styles.picker} onChange={setPosition} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1 },
});
