import { DESTINATION_COUNTRY_CODES } from '@majung/common/rules/countryNames.js';
import {
  AD_BACKGROUNDS,
  AD_ILLUSTRATIONS,
  AD_PLACEMENTS,
} from '@majung/common/schemas/adSchemas.js';
import { useWatch } from 'react-hook-form';
import { useCountryOptions } from '../../hooks/useCountryOptions.js';
import { useLocale } from '../../hooks/useLocale.js';
import ChipField from '../form/ChipField.js';
import FormField from '../form/FormField.js';
import FormTextField from '../form/FormTextField.js';
import OptionField from '../form/OptionField.js';
import PhotoField from '../media/PhotoField.js';
import RowGroup from '../ui/RowGroup.js';
import SectionHeader from '../ui/SectionHeader.js';
import SwitchRow from '../ui/SwitchRow.js';
import AdCard from './AdCard.js';

const TEXT_FIELD_NAMES = ['title.ko', 'subtitle.ko', 'title.en', 'subtitle.en'];

function AdPreview({ control }) {
  const { t, language } = useLocale();
  const {
    title,
    mediaIds: [mediaId],
    ...fields
  } = useWatch({ control });
  const ad = {
    ...fields,
    title: { [language]: title[language] || t('admin.ads.previewTitle') },
    image: mediaId && { id: mediaId },
  };
  return <AdCard ad={ad} />;
}

/** The fields of `adSchema`, under a live preview of the banner. */
export default function AdFields({ control, onUploadingChange }) {
  const { t } = useLocale();
  const countryOptions = useCountryOptions(DESTINATION_COUNTRY_CODES);
  const hasPhoto = useWatch({ control, name: 'mediaIds' }).length > 0;
  const buildOptions = (section, values) =>
    values.map((value) => ({ value, label: t(`admin.ads.${section}.${value}`) }));
  const illustrationOptions = buildOptions('illustrations', AD_ILLUSTRATIONS).map((option) => ({
    ...option,
    illustration: option.value,
  }));
  const getFieldProps = (name) => ({ control, name, label: t(`admin.ads.fields.${name}`) });

  return (
    <>
      <AdPreview control={control} />
      <RowGroup>
        <FormField
          component={SwitchRow}
          control={control}
          name="active"
          icon="play-circle-outline"
          title={t('admin.ads.fields.active')}
        />
      </RowGroup>
      <FormField
        component={ChipField}
        {...getFieldProps('background')}
        isScrollable
        options={buildOptions('backgrounds', AD_BACKGROUNDS)}
      />
      {!hasPhoto && (
        <FormField
          component={ChipField}
          {...getFieldProps('illustration')}
          isScrollable
          options={illustrationOptions}
        />
      )}
      <FormField
        component={PhotoField}
        {...getFieldProps('mediaIds')}
        maxCount={1}
        onBusyChange={onUploadingChange}
      />
      <SectionHeader title={t('admin.ads.textSection')} />
      {TEXT_FIELD_NAMES.map((name) => (
        <FormTextField key={name} {...getFieldProps(name)} />
      ))}
      <SectionHeader title={t('admin.ads.deliverySection')} />
      <FormTextField
        {...getFieldProps('targetUrl')}
        hint={t('admin.ads.targetHint')}
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField
        component={ChipField}
        {...getFieldProps('placement')}
        options={buildOptions('placements', AD_PLACEMENTS)}
      />
      <FormField
        component={OptionField}
        {...getFieldProps('countryCode')}
        options={[{ value: null, label: t('admin.ads.allCountries') }, ...countryOptions]}
      />
    </>
  );
}
