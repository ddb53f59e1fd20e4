import { addDays } from '@majung/common/rules/dates.js';
import { getZonedDate } from '@majung/common/rules/timeZones.js';
import { useController } from 'react-hook-form';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useNow } from '../../hooks/useNow.js';
import ActionSheet from '../../modals/ActionSheet.js';
import DateTimeSheet from '../../modals/DateTimeSheet.js';
import { useTrip } from '../../state/tripStore.js';
import ListRow from '../ui/ListRow.js';

/** Edits a form's `locationRevealAt`. */
export default function RevealDateRow({ control }) {
  const { t, formatDate } = useLocale();
  const { value, onChange } = useController({ control, name: 'locationRevealAt' }).field;
  const departureDate = useTrip()?.departureDate;
  const today = getZonedDate(useNow());
  const tomorrow = addDays(today, 1);
  const menuSheet = useDisclosure();
  const dateSheet = useDisclosure();
  const isHidden = value > today;

  const createDateAction = (icon, title, date) => ({
    icon,
    title,
    subtitle: formatDate(date, 'weekdayMonthDay'),
    onPress: () => onChange(date),
  });
  const actions = [
    { icon: 'eye-outline', title: t('revealDate.now'), onPress: () => onChange(null) },
    createDateAction('moon-outline', t('revealDate.tomorrow'), tomorrow),
    departureDate >= today &&
      createDateAction('airplane-outline', t('revealDate.afterTrip'), addDays(departureDate, 1)),
    { icon: 'calendar-outline', title: t('revealDate.choose'), onPress: dateSheet.open },
  ];

  return (
    <>
      <ListRow
        icon={isHidden ? 'eye-off-outline' : 'eye-outline'}
        title={
          isHidden
            ? t('revealDate.hiddenTitle', { date: formatDate(value, 'monthDay') })
            : t('revealDate.visibleTitle')
        }
        subtitle={t(isHidden ? 'revealDate.hiddenHint' : 'revealDate.visibleHint')}
        onPress={menuSheet.open}
      />
      {menuSheet.isOpen && (
        <ActionSheet title={t('revealDate.question')} actions={actions} onClose={menuSheet.close} />
      )}
      {dateSheet.isOpen && (
        <DateTimeSheet
          title={t('revealDate.question')}
          value={value}
          minimumDate={tomorrow}
          onSelect={onChange}
          onClose={dateSheet.close}
        />
      )}
    </>
  );
}
