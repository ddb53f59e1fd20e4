import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import CrashFeedbackForm from '../../components/feedback/CrashFeedbackForm.js';
import Button from '../../components/ui/Button.js';
import EmptyState from '../../components/ui/EmptyState.js';
import ScreenScrollView from '../../components/ui/ScreenScrollView.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import { colors } from '../../theme/index.js';

// Keeps the field's hint and the Send button above the keyboard.
const KEYBOARD_OFFSET = 200;

export default function CrashScreen({ onReset }) {
  const { t } = useLocale();
  const { top, bottom } = useSafeAreaInsets();
  const feedbackForm = useDisclosure();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
      <ScreenScrollView bottomOffset={KEYBOARD_OFFSET} contentContainerStyle={styles.content}>
        <EmptyState
          illustration="wrench"
          title={t('crash.title')}
          message={t('crash.message')}
          action={{ label: t('crash.restart'), icon: 'refresh', onPress: onReset }}
        >
          {!feedbackForm.isOpen && (
            <Button variant="text" label={t('feedback.crashAction')} onPress={feedbackForm.open} />
          )}
        </EmptyState>
        {feedbackForm.isOpen && <CrashFeedbackForm />}
      </ScreenScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1 },
});
