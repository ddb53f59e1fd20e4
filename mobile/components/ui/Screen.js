import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenContext } from '../../contexts/ScreenContext.js';
import { colors, spacing } from '../../theme/index.js';
import ScreenHeader from './ScreenHeader.js';

/**
 * A stack screen: the teal header with a back button, the content, and a `footer` that stays above
 * the keyboard. `headerActions` are HeaderButtons, and `headerContent` sits under the title.
 */
export default function Screen({
  title,
  headerActions,
  headerContent,
  footer,
  background = 'background',
  children,
}) {
  const { bottom } = useSafeAreaInsets();
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const hasFooter = Boolean(footer);
  const screenLayout = useMemo(
    () =>
      hasFooter
        ? { bottomInset: 0, footerHeight: measuredFooterHeight }
        : { bottomInset: bottom, footerHeight: 0 },
    [hasFooter, measuredFooterHeight, bottom],
  );

  return (
    <View style={[styles.screen, { backgroundColor: colors[background] }]}>
      <ScreenHeader title={title} actions={headerActions}>
        {headerContent}
      </ScreenHeader>
      <ScreenContext value={screenLayout}>
        <View style={styles.screen}>{children}</View>
      </ScreenContext>
      {hasFooter && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View
            style={[styles.footer, { paddingBottom: bottom + spacing.md }]}
            onLayout={(event) => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
});
