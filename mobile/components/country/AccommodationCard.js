import { DESTINATION_COUNTRY_CODES } from '@majung/common/rules/countryNames.js';
import { useNavigation } from '@react-navigation/native';
import { useExternalActions } from '../../hooks/useExternalActions.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useActiveTripStatus } from '../../services/tripService.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import Column from '../ui/Column.js';
import FactCard from './FactCard.js';

/** The accommodation of the trip to `countryCode`. It is absent while the trip is to elsewhere. */
export default function AccommodationCard({ countryCode }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { copyText } = useExternalActions();
  const trip = useActiveTripStatus()?.trip;
  if (!DESTINATION_COUNTRY_CODES.includes(countryCode)) return null;
  if (trip && trip.destination !== countryCode) return null;
  const lines = [trip?.accommodationName, trip?.accommodationAddress].filter(Boolean);

  return (
    <FactCard illustration="hotel" title={t('emergency.accommodation.title')}>
      {lines.length > 0 ? (
        <>
          <Column gap="xs">
            {lines.map((line, index) => (
              <AppText key={index} variant={index === 0 ? 'title' : 'bodyLarge'} selectable>
                {line}
              </AppText>
            ))}
          </Column>
          <Button
            isSmall
            variant="secondary"
            icon="copy-outline"
            label={t('map.copyAddress')}
            onPress={() => copyText(lines.join(', '))}
          />
        </>
      ) : (
        <>
          <AppText variant="caption" color="textSecondary">
            {t('emergency.accommodation.empty')}
          </AppText>
          <Button
            isSmall
            variant="secondary"
            icon="add"
            label={t('emergency.accommodation.add')}
            onPress={() =>
              navigation.navigate('TripForm', trip ? {} : { destination: countryCode })
            }
          />
        </>
      )}
    </FactCard>
  );
}
