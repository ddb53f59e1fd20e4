import { listApplicableFields } from '@majung/common/rules/listings.js';
import {
  MAX_LISTING_BODY_LENGTH,
  MAX_LISTING_PHOTO_COUNT,
} from '@majung/common/schemas/listingSchemas.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useLocale } from '../../../hooks/useLocale.js';
import { useNow } from '../../../hooks/useNow.js';
import { getSectionText } from '../../../utils/listingLabels.js';
import FormField from '../../form/FormField.js';
import FormTextField from '../../form/FormTextField.js';
import SubmitButton from '../../form/SubmitButton.js';
import PhotoField from '../../media/PhotoField.js';
import Column from '../../ui/Column.js';
import Row from '../../ui/Row.js';
import Screen from '../../ui/Screen.js';
import ScreenScrollView from '../../ui/ScreenScrollView.js';
import ListingField from './ListingField.js';
import ListingLocationFields from './ListingLocationFields.js';

/** Returns the values that decide the fields and their labels. Other changes do not re-render. */
function selectLayoutValues(values) {
  const { type, countryCode, dealType, photos } = values;
  const fields = listApplicableFields(values);
  return { type, countryCode, dealType, fields, photoCount: photos.length };
}

function listFormRows(fields) {
  const getRowName = (field) => field.formRow ?? field.name;
  return [...new Set(fields.map(getRowName))].map((rowName) =>
    fields.filter((field) => getRowName(field) === rowName),
  );
}

/** The screen for a `form` from `useListingForm`. `children` go above the fields. */
export default function ListingForm({ form, title, submitLabel, children }) {
  const { t } = useLocale();
  const now = useNow();
  const { control } = form;
  const values = useWatch({ control, compute: selectLayoutValues });
  const [isUploading, setIsUploading] = useState(false);

  const renderField = (field) => (
    <Column key={field.name} flex={1}>
      <ListingField form={form} field={field} values={values} now={now} />
    </Column>
  );

  return (
    <Screen
      title={title}
      background="surface"
      footer={<SubmitButton form={form} label={submitLabel} disabled={isUploading} />}
    >
      <ScreenScrollView gap="lg">
        {children}
        <FormField
          component={PhotoField}
          control={control}
          name="photos"
          label={t('listingForm.photos')}
          hint={values.photoCount > 1 && t('listingForm.photosHint')}
          maxCount={MAX_LISTING_PHOTO_COUNT}
          onBusyChange={setIsUploading}
        />
        <FormTextField
          control={control}
          name="title"
          label={t('listingForm.title')}
          placeholder={getSectionText(t, values.type, 'titlePlaceholder')}
        />
        {listFormRows(values.fields).map((fields) => (
          <Row key={fields[0].name} align="flex-start">
            {fields.map(renderField)}
          </Row>
        ))}
        <FormTextField
          control={control}
          name="body"
          label={t('listingForm.body')}
          placeholder={getSectionText(t, values.type, 'bodyPlaceholder')}
          characterLimit={MAX_LISTING_BODY_LENGTH}
          multiline
        />
        <ListingLocationFields form={form} countryCode={values.countryCode} />
      </ScreenScrollView>
    </Screen>
  );
}
