import AppText from '@majung/mobile/components/ui/AppText.js';
import Icon from '@majung/mobile/components/ui/Icon.js';
import Row from '@majung/mobile/components/ui/Row.js';
import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';
import { create } from 'zustand';

const NOTCHED_PHONE_MIN_HEIGHT = 700;
const NOTCHED_INSETS = { top: 47, bottom: 30, left: 0, right: 0 };
const SMALL_PHONE_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };

// As on a phone, the status bar takes its style from the StatusBar that mounted last.
const useStatusBarEntries = create(() => ({ entries: [] }));

export function PreviewStatusBar({ style }) {
  useEffect(() => {
    const entry = { style };
    useStatusBarEntries.setState(({ entries }) => ({ entries: [...entries, entry] }));
    return () =>
      useStatusBarEntries.setState(({ entries }) => ({
        entries: entries.filter((other) => other !== entry),
      }));
  }, [style]);
  return null;
}

/** Gives the app a phone's insets, and draws the status bar over it. */
export function PreviewSafeAreaProvider({ children }) {
  const insets =
    useWindowDimensions().height >= NOTCHED_PHONE_MIN_HEIGHT ? NOTCHED_INSETS : SMALL_PHONE_INSETS;
  const isLight = useStatusBarEntries(({ entries }) => entries.at(-1)?.style === 'light');
  const color = isLight ? 'onDark' : 'onPrimary';
  return (
    <SafeAreaProvider>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      <Row gap="xs" aria-hidden style={[styles.statusBar, { height: insets.top }]}>
        <AppText weight="bold" color={color} style={styles.time}>
          9:41
        </AppText>
        <Icon name="cellular" size={16} color={color} />
        <Icon name="wifi" size={17} color={color} />
        <Icon name="battery-full" size={20} color={color} />
      </Row>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  statusBar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: 28,
    pointerEvents: 'none',
  },
  time: { flex: 1 },
});
