import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../components/ui/AppText.js';
import Icon from '../components/ui/Icon.js';
import Row from '../components/ui/Row.js';
import Touchable from '../components/ui/Touchable.js';
import { useLocale } from '../hooks/useLocale.js';
import { colors, sizes, spacing } from '../theme/index.js';

const LIGHT_PALETTE = { selected: 'primaryText', unselected: 'textSecondary' };
const DARK_PALETTE = { selected: 'primary', unselected: 'onDarkSecondary' };

export default function TabBar({ tabs, state, navigation }) {
  const { t } = useLocale();
  const { isDark } = tabs[state.index];
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;

  function handleTabPress({ key, name }) {
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <Row
      gap="none"
      role="tablist"
      style={[styles.bar, isDark && styles.darkBar, { paddingBottom: useSafeAreaInsets().bottom }]}
    >
      {tabs.map(({ name, icon }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? palette.selected : palette.unselected;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => handleTabPress(state.routes[index])}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={25} color={color} />
            <AppText
              variant="label"
              weight={isSelected ? 'bold' : 'regular'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
            >
              {t(`tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
  darkBar: { borderColor: colors.darkSurface, backgroundColor: colors.darkSurface },
  tab: {
    flex: 1,
    height: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
});
