import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { NavigationContext, useIsFocused, useNavigation } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../components/ui/AppText.js';
import { SheetContext, SheetRegistrationContext } from '../contexts/SheetContext.js';
import { useLocale } from '../hooks/useLocale.js';
import { colors, radii, spacing } from '../theme/index.js';

const TALL_SNAP_POINTS = ['82%'];
const EXIT_ANIMATION = FadeOut.duration(150);

function Backdrop(backdropProps) {
  const { t } = useLocale();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.4}
      accessibilityLabel={t('common.close')}
      accessibilityHint=""
    />
  );
}

function Background({ style }) {
  return <View style={[style, styles.background]} />;
}

function Handle() {
  return <View style={styles.handle} />;
}

function useAndroidBackButton(onPress) {
  const handleBackPress = useEffectEvent(onPress);
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

function SheetFrame({ title, isTall, onClose, children }) {
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height - insets.top - spacing.xl;
  const registerSheet = useContext(SheetRegistrationContext);
  useEffect(() => registerSheet(), [registerSheet]);
  useEffect(() => {
    if (title) AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  useAndroidBackButton(onClose);

  const heading = Boolean(title) && (
    <AppText variant="heading" role="heading" style={isTall && styles.tallTitle}>
      {title}
    </AppText>
  );
  return (
    <Animated.View
      exiting={EXIT_ANIMATION}
      role="dialog"
      aria-modal
      // View does not pass `aria-modal` on to VoiceOver.
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={title}
        snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
        enableDynamicSizing={!isTall}
        maxDynamicContentSize={maxHeight}
        topInset={insets.top}
        enablePanDownToClose
        keyboardBlurBehavior="restore"
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
        onClose={onClose}
      >
        {isTall ? (
          <View style={[styles.tallContent, { paddingBottom: insets.bottom }]}>
            {heading}
            {children}
          </View>
        ) : (
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            {heading}
            {children}
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </Animated.View>
  );
}

/**
 * A bottom sheet that is open while mounted, and hidden while another screen covers its own. It
 * fits and scrolls its content. With `isTall` it has a fixed height, and `children` bring their own
 * margins and list, such as BottomSheetFlatList.
 */
export default function Sheet(frameProps) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useEffect(() => Keyboard.dismiss(), []);

  if (!isFocused) return null;
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <SheetContext value>
          <SheetFrame {...frameProps} />
        </SheetContext>
      </NavigationContext>
    </Portal>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 38,
    height: 4,
    alignSelf: 'center',
    margin: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.md, paddingTop: spacing.sm, paddingHorizontal: spacing.sheet },
  tallContent: { flex: 1, gap: spacing.md, paddingTop: spacing.sm },
  tallTitle: { paddingHorizontal: spacing.sheet },
});
