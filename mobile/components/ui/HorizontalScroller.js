import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme/index.js';

/** A row that scrolls to the screen's edges, for use inside a container with the screen margin. */
export default function HorizontalScroller({ gap = 'sm', children, style, ...scrollViewProps }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, style]}
      contentContainerStyle={[styles.content, { gap: spacing[gap] }]}
      {...scrollViewProps}
    >
      {children}
    </ScrollView>
  );
}

// The vertical padding leaves room for shadows and enlarged touch targets.
const styles = StyleSheet.create({
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.sm,
  },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
