import { useFormState } from 'react-hook-form';
import { useLocale } from '../../hooks/useLocale.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';

/** A long form's Save button, under the labels of its invalid fields, which can be off screen. */
export default function SaveFooter({ form, label, getFieldLabel }) {
  const { t } = useLocale();
  const invalidNames = Object.keys(useFormState({ control: form.control }).errors);
  return (
    <>
      {invalidNames.length > 0 && (
        <AppText variant="caption" color="danger" align="center" numberOfLines={1}>
          {t('entry.checkFields', { labels: invalidNames.map(getFieldLabel).join(', ') })}
        </AppText>
      )}
      <Button label={label} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}
