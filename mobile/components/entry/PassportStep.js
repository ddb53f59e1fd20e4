import { formatPassportName } from '@majung/common/rules/passport.js';
import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale.js';
import { usePassportIds } from '../../state/tripStore.js';
import { tones } from '../../theme/index.js';
import Icon from '../ui/Icon.js';
import ListRow from '../ui/ListRow.js';
import ChecklistStep from './ChecklistStep.js';
import { VALIDITY_TAGS } from './statusTags.js';

export default function PassportStep({ status }) {
  const { t, formatDate } = useLocale();
  const navigation = useNavigation();
  const hasPassports = usePassportIds().length > 0;
  const { travelers, summary, minimumMonthCount } = status;
  const validity = summary.passportValidity;
  const tag = validity && {
    ...VALIDITY_TAGS[validity],
    label: t(`passport.validity.${validity}`, { count: minimumMonthCount }),
  };
  return (
    <ChecklistStep illustration="identification-card" title={t('checklist.passport')} tag={tag}>
      {travelers.map(({ passport, passportValidity }) => (
        <ListRow
          key={passport.id}
          title={formatPassportName(passport)}
          subtitle={t(`checklist.validity.${passportValidity}`, {
            date: formatDate(passport.expiryDate),
            count: minimumMonthCount,
          })}
          trailing={
            <Icon
              name={VALIDITY_TAGS[passportValidity].icon}
              color={tones[VALIDITY_TAGS[passportValidity].tone].foreground}
            />
          }
        />
      ))}
      {travelers.length === 0 && (
        <ListRow
          title={t('checklist.noTravelers')}
          subtitle={t('checklist.noTravelersMessage')}
          onPress={() => navigation.navigate(hasPassports ? 'TripForm' : 'PassportForm')}
        />
      )}
    </ChecklistStep>
  );
}
