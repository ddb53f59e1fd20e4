import { APP_LANGUAGES } from '@majung/common/schemas/primitives.js';
import { StyleSheet } from 'react-native';
import { COUNTRY_BY_LANGUAGE } from '../../../hooks/useLanguageOptions.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { spacing } from '../../../theme/index.js';
import Flag from '../../ui/Flag.js';
import LabeledField from '../../ui/LabeledField.js';
import TextField from '../../ui/TextField.js';

/** Edits a `{ ko, en }` text. `errors` has a `message` for both languages, or an entry for each. */
export default function LocalizedTextField({ label, hint, value, errors, onChange, multiline }) {
  const { t } = useLocale();
  return (
    <LabeledField label={label} hint={hint}>
      {APP_LANGUAGES.map((language) => (
        <TextField
          key={language}
          aria-label={`${label}, ${t(`countryAdmin.languages.${language}`)}`}
          placeholder={t(`countryAdmin.languages.${language}`)}
          leading={
            <Flag
              countryCode={COUNTRY_BY_LANGUAGE[language]}
              size={18}
              style={multiline && styles.topFlag}
            />
          }
          multiline={multiline}
          value={value?.[language] ?? ''}
          error={errors?.[language]?.message ?? errors?.message}
          onChangeText={(text) => onChange({ ...value, [language]: text })}
        />
      ))}
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  topFlag: { alignSelf: 'flex-start', marginTop: spacing.md },
});
