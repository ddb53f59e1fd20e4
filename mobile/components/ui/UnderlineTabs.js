import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { colors, spacing } from '../../theme/index.js';
import AppText from './AppText.js';
import CountBadge from './CountBadge.js';
import Touchable from './Touchable.js';

/** `tabs` are `{ value, label, badgeCount? }`. They fill the width, and scroll when they exceed it. */
export default function UnderlineTabs({ tabs, value, onChange }) {
  const scrollViewRef = useRef(null);
  const [centerByValue, setCenterByValue] = useState({});
  const scrollOffset = Math.max((centerByValue[value] ?? 0) - useWindowDimensions().width / 2, 0);

  useEffect(() => {
    scrollViewRef.current.scrollTo({ x: scrollOffset });
  }, [scrollOffset]);

  function handleTabLayout(tabValue, { x, width }) {
    setCenterByValue((centers) => ({ ...centers, [tabValue]: x + width / 2 }));
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            onLayout={(event) => handleTabLayout(tab.value, event.nativeEvent.layout)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <AppText
              weight={isSelected ? 'bold' : 'regular'}
              color={isSelected ? 'primaryText' : 'textSecondary'}
            >
              {tab.label}
            </AppText>
            <CountBadge count={tab.badgeCount} />
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  content: { flexGrow: 1 },
  tab: {
    minHeight: 46,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderBottomWidth: 2,
    borderColor: colors.transparent,
  },
  selectedTab: { borderColor: colors.primary },
});
