import { MAX_CAPTION_LENGTH } from '@majung/common/schemas/postSchemas.js';
import { useLocale } from '../../hooks/useLocale.js';
import { listPostCategoryOptions } from '../../utils/postCategoryOptions.js';
import ChipField from '../form/ChipField.js';
import FormField from '../form/FormField.js';
import FormTextField from '../form/FormTextField.js';
import AppText from '../ui/AppText.js';

/** The caption and the category of a post's form. */
export default function PostTextFields({ control }) {
  const { t } = useLocale();
  return (
    <>
      <FormTextField
        control={control}
        name="caption"
        aria-label={t('newPost.caption')}
        placeholder={t('newPost.captionPlaceholder')}
        characterLimit={MAX_CAPTION_LENGTH}
        multiline
      />
      <AppText variant="subheading" role="heading">
        {t('newPost.category')}
      </AppText>
      <FormField
        component={ChipField}
        control={control}
        name="category"
        options={listPostCategoryOptions(t)}
      />
    </>
  );
}
