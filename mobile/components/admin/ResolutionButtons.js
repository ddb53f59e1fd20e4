import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../contexts/AppContext.js';
import { useIsOnline } from '../../hooks/useConnection.js';
import { useLocale } from '../../hooks/useLocale.js';
import ConfirmationSheet from '../../modals/ConfirmationSheet.js';
import { useCaseResolution, useResolutionUndo } from '../../services/adminService.js';
import { spacing } from '../../theme/index.js';
import { showToast } from '../../utils/toasts.js';
import Button from '../ui/Button.js';
import OfflineNotice from '../ui/OfflineNotice.js';
import Row from '../ui/Row.js';

const BUTTON_VARIANT_BY_DECISION = {
  dismissed: 'secondary',
  removed: 'dangerTint',
  suspended: 'danger',
  undo: 'secondary',
};

/** A button for each of `decisions`: a case's available resolutions, or `undo`. */
export default function ResolutionButtons({ caseId, decisions, onResolved }) {
  const { t } = useLocale();
  const { haptics } = useDevice();
  const isOnline = useIsOnline();
  const caseResolution = useCaseResolution(caseId);
  const resolutionUndo = useResolutionUndo(caseId);
  const [pendingDecision, setPendingDecision] = useState(null);

  async function handleConfirm() {
    const isUndo = pendingDecision === 'undo';
    await (isUndo ? resolutionUndo.mutateAsync() : caseResolution.mutateAsync(pendingDecision));
    haptics.playSuccess();
    showToast(t(`admin.reports.${pendingDecision}.outcome`));
    if (!isUndo) onResolved();
  }

  return (
    <>
      <OfflineNotice />
      <Row wraps>
        {decisions.map((decision) => (
          <Button
            key={decision}
            isSmall
            variant={BUTTON_VARIANT_BY_DECISION[decision]}
            label={t(`admin.reports.${decision}.action`)}
            disabled={!isOnline}
            onPress={() => setPendingDecision(decision)}
            style={styles.button}
          />
        ))}
      </Row>
      {pendingDecision && (
        <ConfirmationSheet
          title={t(`admin.reports.${pendingDecision}.title`)}
          message={t(`admin.reports.${pendingDecision}.message`)}
          confirmLabel={t(`admin.reports.${pendingDecision}.action`)}
          isDestructive={['removed', 'suspended'].includes(pendingDecision)}
          onConfirm={handleConfirm}
          onClose={() => setPendingDecision(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});
