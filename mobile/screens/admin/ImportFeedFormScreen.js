import {
  createImportFeedSchema,
  FEED_FORMATS_BY_KIND,
} from '@majung/common/schemas/importFeedSchemas.js';
import { useWatch } from 'react-hook-form';
import ChipField from '../../components/form/ChipField.js';
import DiscardGuard from '../../components/form/DiscardGuard.js';
import FormField from '../../components/form/FormField.js';
import FormTextField from '../../components/form/FormTextField.js';
import SubmitButton from '../../components/form/SubmitButton.js';
import Card from '../../components/ui/Card.js';
import Notice from '../../components/ui/Notice.js';
import Screen from '../../components/ui/Screen.js';
import ScreenScrollView from '../../components/ui/ScreenScrollView.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useImportFeedUpdate } from '../../services/importFeedService.js';
import { showToast } from '../../utils/toasts.js';

/** Opens only from AdminFeeds, which passes the current settings as `route.params.feed`. */
export default function ImportFeedFormScreen({ navigation, route }) {
  const { t } = useLocale();
  const { kind, url, feedFormat } = route.params.feed;
  const feedFormats = FEED_FORMATS_BY_KIND[kind];
  const feedUpdate = useImportFeedUpdate(kind);
  const form = useSchemaForm({
    schema: createImportFeedSchema(kind),
    defaultValues: { url: url ?? '', feedFormat: feedFormat ?? feedFormats[0] },
    async onSubmit(values) {
      await feedUpdate.mutateAsync(values);
      showToast(t('common.saved'));
      navigation.goBack();
    },
  });
  const { control } = form;
  const selectedFormat = useWatch({ control, name: 'feedFormat' });

  return (
    <Screen
      title={t(`importFeeds.kinds.${kind}.formTitle`)}
      footer={<SubmitButton form={form} label={t('importFeeds.saveAndImport')} />}
    >
      <ScreenScrollView>
        <Card gap="lg">
          <FormField
            component={ChipField}
            control={control}
            name="feedFormat"
            label={t('importFeeds.format')}
            options={feedFormats.map((value) => ({
              value,
              label: t(`importFeeds.formats.${value}.name`),
            }))}
          />
          <FormTextField
            control={control}
            name="url"
            label={t('importFeeds.url')}
            placeholder="https://"
            inputMode="url"
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
          />
        </Card>
        <Notice tone="primary" message={t(`importFeeds.formats.${selectedFormat}.hint`)} />
      </ScreenScrollView>
      <DiscardGuard form={form} />
    </Screen>
  );
}
