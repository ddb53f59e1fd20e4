import { useState } from 'react';
import { View } from 'react-native';
import Button from '../components/ui/Button.js';
import IconButton from '../components/ui/IconButton.js';
import CityRow from '../components/weather/CityRow.js';
import { useLocale } from '../hooks/useLocale.js';
import { useSavedCities } from '../services/weatherService.js';
import ConfirmationSheet from './ConfirmationSheet.js';
import Sheet from './Sheet.js';

export default function SavedCitiesSheet({ onClose }) {
  const { t, language } = useLocale();
  const { cities, removeCity } = useSavedCities();
  const [cityToRemove, setCityToRemove] = useState(null);

  if (cityToRemove) {
    return (
      <ConfirmationSheet
        title={t('weather.removeTitle', { city: cityToRemove.name[language] })}
        message={t('weather.removeMessage')}
        confirmLabel={t('common.remove')}
        isDestructive
        onConfirm={() => removeCity(cityToRemove.id)}
        onClose={() => setCityToRemove(null)}
      />
    );
  }
  return (
    <Sheet title={t('weather.yourCities')} onClose={onClose}>
      <View>
        {cities.map((city) => (
          <CityRow
            key={city.id}
            city={city}
            trailing={
              <IconButton
                icon="trash-outline"
                color="danger"
                label={t('weather.removeCity', { city: city.name[language] })}
                onPress={() => setCityToRemove(city)}
              />
            }
          />
        ))}
      </View>
      <Button variant="secondary" label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
