import { useContext, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { ScrollToViewContext } from '../../contexts/FieldFocusContext.js';
import { ScreenContext } from '../../contexts/ScreenContext.js';
import { useRefreshControl } from '../../hooks/useRefreshControl.js';
import { spacing } from '../../theme/index.js';

/** A screen's scrolling content, with its margins. It keeps the focused field above the keyboard. */
export default function ScreenScrollView({
  ref,
  onRefresh,
  gap = 'md',
  contentContainerStyle,
  children,
  ...scrollViewProps
}) {
  const { bottomInset, footerHeight } = useContext(ScreenContext);
  const scrollViewRef = useRef(null);
  useImperativeHandle(ref, () => scrollViewRef.current);

  function scrollToView(view) {
    const scrollView = scrollViewRef.current;
    view.measureLayout(scrollView.getInnerViewRef(), (_left, top) =>
      scrollView.scrollTo({ y: Math.max(top - spacing.lg, 0) }),
    );
  }

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={footerHeight + spacing.xxl}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[
        styles.content,
        { gap: spacing[gap], paddingBottom: spacing.lg + bottomInset },
        contentContainerStyle,
      ]}
      {...scrollViewProps}
    >
      <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: spacing.lg, paddingHorizontal: spacing.lg },
});
