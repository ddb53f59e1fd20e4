import { listReportReasons } from '@majung/common/rules/reportReasons.js';
import { MAX_REPORT_NOTE_LENGTH, reportSchema } from '@majung/common/schemas/moderationSchemas.js';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import FormTextField from '../components/form/FormTextField.js';
import SubmitButton from '../components/form/SubmitButton.js';
import AppText from '../components/ui/AppText.js';
import ListRow from '../components/ui/ListRow.js';
import SignInGate from '../components/ui/SignInGate.js';
import { useDevice } from '../contexts/AppContext.js';
import { useLocale } from '../hooks/useLocale.js';
import { useSchemaForm } from '../hooks/useSchemaForm.js';
import { useReportSubmission } from '../services/reportService.js';
import { showToast } from '../utils/toasts.js';
import Sheet from './Sheet.js';

const ICON_BY_REASON = {
  spam: 'megaphone-outline',
  scam: 'cash-outline',
  jobScam: 'briefcase-outline',
  harassment: 'sad-outline',
  inappropriate: 'eye-off-outline',
  privacy: 'lock-closed-outline',
  misleading: 'alert-circle-outline',
  wrongTranslation: 'language-outline',
  other: 'chatbox-ellipses-outline',
};

/** Asks for a reason and then an optional note. `isJob` marks a job listing. A guest signs in first. */
export default function ReportSheet({ targetType, targetId, isJob, onClose }) {
  const { t } = useLocale();
  const { haptics } = useDevice();
  const reportSubmission = useReportSubmission();
  const form = useSchemaForm({
    schema: reportSchema,
    defaultValues: { targetType, targetId, reason: null, note: '' },
    async onSubmit(report) {
      await reportSubmission.mutateAsync(report);
      haptics.playSuccess();
      showToast(t('reports.sent'));
      onClose();
    },
  });
  const selectedReason = useWatch({ control: form.control, name: 'reason' });

  return (
    <Sheet title={t('reports.sheetTitle')} onClose={onClose}>
      <SignInGate reason={t('reports.guestReason')} illustration="shield">
        <AppText color="textSecondary">{t('reports.privacyNote')}</AppText>
        {selectedReason ? (
          <>
            <ListRow
              icon={ICON_BY_REASON[selectedReason]}
              title={t(`reports.reasons.${selectedReason}`)}
              trailing={
                <AppText variant="bodyStrong" color="primaryText">
                  {t('reports.changeReason')}
                </AppText>
              }
              onPress={() => form.setValue('reason', null)}
            />
            <FormTextField
              control={form.control}
              name="note"
              label={t(
                selectedReason === 'wrongTranslation' ? 'reports.correction' : 'reports.note',
              )}
              multiline
              characterLimit={MAX_REPORT_NOTE_LENGTH}
            />
            <SubmitButton form={form} label={t('reports.send')} />
          </>
        ) : (
          <View>
            {listReportReasons({ targetType, isJob }).map((reason) => (
              <ListRow
                key={reason}
                icon={ICON_BY_REASON[reason]}
                title={t(`reports.reasons.${reason}`)}
                onPress={() => form.setValue('reason', reason)}
              />
            ))}
          </View>
        )}
      </SignInGate>
    </Sheet>
  );
}
