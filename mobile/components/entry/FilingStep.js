import { formatPassportName } from '@majung/common/rules/passport.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useNotificationPermission } from '../../hooks/useNotificationPermission.js';
import { useTripActions } from '../../services/tripService.js';
import { useStoreState } from '../../state/storeHooks.js';
import { tripStore } from '../../state/tripStore.js';
import { spacing } from '../../theme/index.js';
import ListRow from '../ui/ListRow.js';
import PermissionNotice from '../ui/PermissionNotice.js';
import SwitchRow from '../ui/SwitchRow.js';
import ChecklistStep from './ChecklistStep.js';
import FilingButton from './FilingButton.js';
import { getFilingTag } from './statusTags.js';

function ReminderRow({ reminderAt }) {
  const { t, formatInstant } = useLocale();
  const { isReminderEnabled } = useStoreState(tripStore);
  const { setReminderEnabled } = useTripActions();
  const { permission, requestPermission } = useNotificationPermission();

  function handleChange(isEnabled) {
    setReminderEnabled(isEnabled);
    if (isEnabled) requestPermission();
  }

  return (
    <>
      <SwitchRow
        title={t('checklist.remindMe')}
        subtitle={formatInstant(reminderAt, 'weekdayDateTime')}
        value={isReminderEnabled && permission === 'granted'}
        onChange={handleChange}
      />
      {isReminderEnabled && permission === 'denied' && (
        <PermissionNotice
          icon="notifications-off-outline"
          message={t('checklist.notificationsDenied')}
          style={styles.notice}
        />
      )}
    </>
  );
}

export default function FilingStep({ status }) {
  const locale = useLocale();
  const { t, language } = locale;
  const navigation = useNavigation();
  const { trip, template, travelers, summary, filingWindow } = status;
  return (
    <ChecklistStep
      illustration="memo"
      title={t('checklist.form')}
      tag={getFilingTag(locale, status)}
    >
      <ListRow
        title={t('checklist.prepareForm')}
        subtitle={filingWindow && template.filingWindow.note?.[language]}
        onPress={() => navigation.navigate('Declaration', { id: trip.destination })}
      />
      {filingWindow?.reminderAt && !summary?.isFilingComplete && (
        <ReminderRow reminderAt={filingWindow.reminderAt} />
      )}
      {travelers.map((traveler) => (
        <ListRow
          key={traveler.passport.id}
          title={formatPassportName(traveler.passport)}
          subtitle={t(`filing.states.${traveler.filingState}`)}
          trailing={<FilingButton isSmall traveler={traveler} trip={trip} />}
        />
      ))}
    </ChecklistStep>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.md },
});
