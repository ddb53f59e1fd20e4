import { KITCHEN_REQUEST_PHRASE_IDS } from '@majung/common/content/phrasebook/phraseIds.js';
import { StyleSheet } from 'react-native';
import { useCountryPhrases } from '../../hooks/useCountryPhrases.js';
import { useLocale } from '../../hooks/useLocale.js';
import { colors, radii, spacing } from '../../theme/index.js';
import { toggleItem } from '../../utils/toggleItem.js';
import AppText from '../ui/AppText.js';
import Chip from '../ui/Chip.js';
import Column from '../ui/Column.js';
import Row from '../ui/Row.js';

/** Chooses phrase ids, and shows how the kitchen of a store in `countryCode` will read them. */
export default function KitchenRequestField({ countryCode, value, onChange }) {
  const { t } = useLocale();
  const phrases = useCountryPhrases(KITCHEN_REQUEST_PHRASE_IDS, countryCode);
  const selectedPhrases = phrases.filter(({ id }) => value.includes(id));
  const toggleRequest = (id) => onChange(toggleItem(value, id));

  return (
    <Column>
      <Row wraps>
        {phrases.map(({ id, sourceText }) => (
          <Chip
            key={id}
            label={sourceText}
            isSelected={value.includes(id)}
            onPress={() => toggleRequest(id)}
          />
        ))}
      </Row>
      <Column gap="xxs" style={styles.preview}>
        <AppText variant="caption" color="primaryText">
          {t('checkout.requestsHint')}
        </AppText>
        {selectedPhrases.map(({ id, translatedText }) => (
          <AppText key={id} variant="bodyStrong">
            {translatedText}
          </AppText>
        ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  preview: {
    padding: spacing.md,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.primaryTint,
  },
});
