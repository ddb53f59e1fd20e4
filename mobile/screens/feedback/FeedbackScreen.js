import { feedbackSchema } from '@majung/common/schemas/feedbackSchemas.js';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import FeedbackTextField from '../../components/feedback/FeedbackTextField.js';
import PendingFeedbackCard from '../../components/feedback/PendingFeedbackCard.js';
import ChipField from '../../components/form/ChipField.js';
import DiscardGuard from '../../components/form/DiscardGuard.js';
import FormField from '../../components/form/FormField.js';
import AppText from '../../components/ui/AppText.js';
import Button from '../../components/ui/Button.js';
import Column from '../../components/ui/Column.js';
import Illustration from '../../components/ui/Illustration.js';
import OfflineNotice from '../../components/ui/OfflineNotice.js';
import Screen from '../../components/ui/Screen.js';
import ScreenScrollView from '../../components/ui/ScreenScrollView.js';
import { useDevice } from '../../contexts/AppContext.js';
import { useIsOnline } from '../../hooks/useConnection.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useFeedbackSubmission, usePendingFeedback } from '../../services/feedbackService.js';
import { gradients, radii, spacing } from '../../theme/index.js';
import { showToast } from '../../utils/toasts.js';

const CATEGORY_OPTIONS = [
  { value: 'idea', illustration: 'light-bulb' },
  { value: 'problem', illustration: 'wrench' },
  { value: 'other', illustration: 'speech-balloon' },
];

export default function FeedbackScreen({ navigation }) {
  const { t } = useLocale();
  const { haptics } = useDevice();
  const isOnline = useIsOnline();
  const submitFeedback = useFeedbackSubmission();
  const pendingWrites = usePendingFeedback();
  const form = useSchemaForm({
    schema: feedbackSchema,
    defaultValues: { category: 'idea', text: '' },
    onSubmit(feedback, { reset }) {
      submitFeedback(feedback);
      haptics.playSuccess();
      showToast(t(isOnline ? 'feedback.thanks' : 'feedback.queued'));
      if (isOnline) navigation.goBack();
      else reset();
    },
  });
  const categoryOptions = CATEGORY_OPTIONS.map((option) => ({
    ...option,
    label: t(`feedback.categories.${option.value}`),
  }));

  return (
    <Screen
      title={t('feedback.title')}
      footer={<Button label={t('feedback.send')} onPress={form.submitForm} />}
    >
      <OfflineNotice isBanner message={t('feedback.offline')} />
      <ScreenScrollView gap="lg">
        <LinearGradient colors={gradients.sky} style={styles.introduction}>
          <Column gap="xs" flex={1}>
            <AppText variant="heading">{t('feedback.headline')}</AppText>
            <AppText variant="caption">{t('feedback.introduction')}</AppText>
          </Column>
          <Illustration name="closed-mailbox-with-raised-flag" size={64} />
        </LinearGradient>
        <FormField
          component={ChipField}
          control={form.control}
          name="category"
          label={t('feedback.category')}
          options={categoryOptions}
        />
        <FeedbackTextField
          control={form.control}
          label={t('feedback.text')}
          placeholder={t('feedback.placeholder')}
        />
        {pendingWrites.map((write) => (
          <PendingFeedbackCard key={write.id} write={write} />
        ))}
      </ScreenScrollView>
      <DiscardGuard form={form} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
});
