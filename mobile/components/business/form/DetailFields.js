import { BUSINESS_CATEGORIES } from '@majung/common/schemas/businessSchemas.js';
import { useLocale } from '../../../hooks/useLocale.js';
import ChipField from '../../form/ChipField.js';
import FormField from '../../form/FormField.js';
import FormTextField from '../../form/FormTextField.js';
import SinglePhotoField from '../../media/SinglePhotoField.js';

export default function DetailFields({ control, onUploadingChange }) {
  const { t } = useLocale();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('businessForm.name')}
        autoCapitalize="words"
      />
      <FormField
        component={ChipField}
        control={control}
        name="category"
        label={t('stores.category')}
        options={BUSINESS_CATEGORIES.map((value) => ({
          value,
          label: t(`storeCategories.${value}`),
        }))}
      />
      <FormField
        component={SinglePhotoField}
        control={control}
        name="photoId"
        label={t('businessForm.photo')}
        hint={t('businessForm.photoHint')}
        onBusyChange={onUploadingChange}
      />
      <FormTextField
        control={control}
        name="specialty"
        label={t('businessForm.specialty')}
        placeholder={t('businessForm.specialtyPlaceholder')}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('businessForm.description')}
        placeholder={t('businessForm.optional')}
        multiline
      />
    </>
  );
}
