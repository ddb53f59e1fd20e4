import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useSettings } from '../../state/settingsStore.js';
import { colors, radii, spacing } from '../../theme/index.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import Illustration from '../ui/Illustration.js';
import Touchable from '../ui/Touchable.js';

/** A label wraps only between words. A single word that is too wide shrinks instead. */
function Shortcut({ label, illustration, onPress }) {
  const wordCount = label.split(' ').length;
  return (
    <Touchable onPress={onPress} style={styles.shortcut}>
      <View style={styles.tile}>
        <Illustration name={illustration} size={36} />
      </View>
      <AppText
        variant="captionStrong"
        align="center"
        numberOfLines={wordCount}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export default function ShortcutCard() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { currentCountry } = useSettings();
  const shortcuts = [
    { routeName: 'EntryPrep', illustration: 'identification-card' },
    { routeName: 'CountryInfo', illustration: 'world-map', params: { id: currentCountry } },
    { routeName: 'Stores', illustration: 'steaming-bowl' },
    { routeName: 'Emergency', illustration: 'police-car-light' },
  ];
  return (
    <Card gap="none" style={styles.card}>
      {shortcuts.map(({ routeName, illustration, params }) => (
        <Shortcut
          key={routeName}
          label={t(`home.shortcuts.${routeName}`)}
          illustration={illustration}
          onPress={() => navigation.navigate(routeName, params)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  shortcut: { flex: 1, alignItems: 'center', gap: 6 },
  tile: { padding: 9, borderRadius: radii.bubble, backgroundColor: colors.background },
  label: { letterSpacing: -0.2 },
});
