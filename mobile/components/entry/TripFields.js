import { DESTINATION_COUNTRY_CODES } from '@majung/common/rules/countryNames.js';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useCountryOptions } from '../../hooks/useCountryOptions.js';
import { useLocale } from '../../hooks/useLocale.js';
import ChipField from '../form/ChipField.js';
import DateTimeField from '../form/DateTimeField.js';
import FormField from '../form/FormField.js';
import FormTextField from '../form/FormTextField.js';
import Card from '../ui/Card.js';
import SectionHeader from '../ui/SectionHeader.js';
import TravelersField from './TravelersField.js';

const FLIGHT_INPUT_PROPS = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  keyboardType: 'ascii-capable',
};

export default function TripFields({ form }) {
  const { t } = useLocale();
  const { control, setValue } = form;
  const [arrivalDate, departureDate] = useWatch({
    control,
    name: ['arrivalDate', 'departureDate'],
  });
  const destinationOptions = useCountryOptions(DESTINATION_COUNTRY_CODES).map(
    ({ searchNames, ...chipOption }) => ({ ...chipOption, style: styles.destinationChip }),
  );
  const getFieldProps = (name) => ({ control, name, label: t(`trip.${name}`) });
  const clearDepartureDate = () => setValue('departureDate', '', { shouldDirty: true });

  return (
    <>
      <Card gap="md">
        <FormField
          component={ChipField}
          {...getFieldProps('destination')}
          options={destinationOptions}
        />
        <FormField
          component={DateTimeField}
          {...getFieldProps('arrivalDate')}
          hint={t('trip.arrivalDateHint')}
        />
        <FormTextField
          {...getFieldProps('arrivalFlight')}
          {...FLIGHT_INPUT_PROPS}
          hint={t('trip.flightHint')}
        />
      </Card>
      <SectionHeader
        title={t('trip.departure')}
        action={
          Boolean(departureDate) && { label: t('trip.clearDate'), onPress: clearDepartureDate }
        }
      />
      <Card gap="md">
        <FormField
          component={DateTimeField}
          {...getFieldProps('departureDate')}
          minimumDate={arrivalDate}
        />
        <FormTextField {...getFieldProps('departureFlight')} {...FLIGHT_INPUT_PROPS} />
      </Card>
      <SectionHeader title={t('trip.accommodation')} />
      <Card gap="md">
        <FormTextField {...getFieldProps('accommodationName')} autoCapitalize="words" />
        <FormTextField
          {...getFieldProps('accommodationAddress')}
          hint={t('trip.addressHint')}
          autoCapitalize="words"
          multiline
        />
      </Card>
      <SectionHeader title={t('trip.travelers')} />
      <FormField component={TravelersField} control={control} name="travelerIds" />
    </>
  );
}

const styles = StyleSheet.create({
  destinationChip: { flexBasis: '40%', flexGrow: 1, justifyContent: 'flex-start' },
});
