import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { ScreenContext } from '../../contexts/ScreenContext.js';
import { useRefreshControl } from '../../hooks/useRefreshControl.js';
import { spacing } from '../../theme/index.js';

/** A screen's scrolling content, with its margins. It keeps the focused field above the keyboard. */
export default function ScreenScrollView({
  onRefresh,
  gap = 'md',
  contentContainerStyle,
  ...scrollViewProps
}) {
  const { bottomInset, footerHeight } = useContext(ScreenContext);
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + spacing.xxl}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[
        styles.content,
        { gap: spacing[gap], paddingBottom: spacing.lg + bottomInset },
        contentContainerStyle,
      ]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: spacing.lg, paddingHorizontal: spacing.lg },
});
