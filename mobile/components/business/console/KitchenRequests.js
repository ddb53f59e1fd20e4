import { StyleSheet, View } from 'react-native';
import { useCountryPhrases } from '../../../hooks/useCountryPhrases.js';
import { colors, radii, spacing } from '../../../theme/index.js';
import AppText from '../../ui/AppText.js';
import Column from '../../ui/Column.js';
import Icon from '../../ui/Icon.js';
import Row from '../../ui/Row.js';

/** The customer's note, and each quick request in the store's language and the app's. */
export default function KitchenRequests({ order: { note, requestPhraseIds }, countryCode }) {
  const phrases = useCountryPhrases(requestPhraseIds, countryCode);
  if (!note && phrases.length === 0) return null;

  return (
    <Row align="flex-start" style={styles.container}>
      <Icon name="chatbox-ellipses-outline" size={18} color="warning" style={styles.icon} />
      <Column flex={1}>
        {phrases.map(({ id, translatedText, sourceText }) => (
          <View key={id}>
            <AppText variant="subheading" color="warning">
              {translatedText}
            </AppText>
            <AppText variant="caption" color="warning">
              {sourceText}
            </AppText>
          </View>
        ))}
        {Boolean(note) && <AppText color="warning">{note}</AppText>}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: {
    padding: spacing.md,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.warningTint,
  },
  icon: { marginTop: spacing.xxs },
});
