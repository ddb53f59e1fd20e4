import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useSettings } from '../../state/settingsStore.js';
import { colors, radii, spacing, textVariants } from '../../theme/index.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import Illustration from '../ui/Illustration.js';
import Touchable from '../ui/Touchable.js';

const WRAPPED_LABEL_HEIGHT = 2 * textVariants.captionStrong.lineHeight;

function RowShortcut({ label, illustration, onPress, onLabelWrap }) {
  function handleLabelLayout(event) {
    if (Math.round(event.nativeEvent.layout.height) >= WRAPPED_LABEL_HEIGHT) onLabelWrap();
  }

  return (
    <Touchable onPress={onPress} style={styles.rowShortcut}>
      <View style={styles.tile}>
        <Illustration name={illustration} size={36} />
      </View>
      <AppText variant="captionStrong" align="center" onLayout={handleLabelLayout}>
        {label}
      </AppText>
    </Touchable>
  );
}

function GridShortcut({ label, illustration, onPress }) {
  return (
    <Touchable onPress={onPress} style={styles.gridShortcut}>
      <Illustration name={illustration} size={32} />
      <AppText variant="captionStrong" style={styles.gridLabel}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Four shortcuts in a row, or two by two where a narrow screen or large text wraps a label. */
export default function ShortcutCard() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { currentCountry } = useSettings();
  const [isGrid, setIsGrid] = useState(false);
  const Shortcut = isGrid ? GridShortcut : RowShortcut;
  const shortcuts = [
    { routeName: 'EntryPrep', illustration: 'identification-card' },
    { routeName: 'CountryInfo', illustration: 'world-map', params: { id: currentCountry } },
    { routeName: 'Stores', illustration: 'steaming-bowl' },
    { routeName: 'Emergency', illustration: 'police-car-light' },
  ];

  return (
    <Card style={isGrid ? styles.grid : styles.row}>
      {shortcuts.map(({ routeName, illustration, params }) => (
        <Shortcut
          key={routeName}
          label={t(`home.shortcuts.${routeName}`)}
          illustration={illustration}
          onPress={() => navigation.navigate(routeName, params)}
          onLabelWrap={() => setIsGrid(true)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xxs, paddingHorizontal: spacing.xs },
  rowShortcut: { flex: 1, alignItems: 'center', gap: 6 },
  tile: { padding: 9, borderRadius: radii.bubble, backgroundColor: colors.background },
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm },
  gridShortcut: {
    flexBasis: '40%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: spacing.sm,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.background,
  },
  gridLabel: { flexShrink: 1 },
});
