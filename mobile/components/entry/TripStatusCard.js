import { getCountryName } from '@majung/common/rules/countryNames.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useSettingsUpdate } from '../../services/accountService.js';
import { useActiveTripStatus } from '../../services/tripService.js';
import { useSettings } from '../../state/settingsStore.js';
import { spacing } from '../../theme/index.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import Column from '../ui/Column.js';
import Row from '../ui/Row.js';
import Tag from '../ui/Tag.js';
import Touchable from '../ui/Touchable.js';
import { getFilingTag, LOCKED_TAG, VALIDITY_TAGS } from './statusTags.js';
import StayProgress from './StayProgress.js';
import TripHeading from './TripHeading.js';

function getPassportTag(t, { summary, minimumMonthCount }) {
  if (!summary) return { ...LOCKED_TAG, label: t('trip.passportStatus.unchecked') };
  const validity = summary.passportValidity;
  if (!validity) return { tone: 'neutral', icon: 'add', label: t('trip.passportStatus.missing') };
  const label = t(`trip.passportStatus.${validity}`, { count: minimumMonthCount });
  return { ...VALIDITY_TAGS[validity], label };
}

/** Makes `destination` the current country. It is absent when that is already so. */
function CountrySwitchButton({ destination }) {
  const { t, language } = useLocale();
  const { currentCountry } = useSettings();
  const updateSettings = useSettingsUpdate();
  if (destination === currentCountry) return null;
  return (
    <Button
      isSmall
      variant="secondary"
      icon="swap-horizontal"
      label={t('trip.switchCountry', { country: getCountryName(destination, language) })}
      onPress={() => updateSettings({ currentCountry: destination })}
    />
  );
}

/** Home's card for the current trip. It shows no passport value, and nothing without a trip. */
export default function TripStatusCard() {
  const locale = useLocale();
  const navigation = useNavigation();
  const status = useActiveTripStatus();
  if (!status) return null;

  const { trip, phase, summary, stayProgress, daysUntilArrival } = status;
  const isEntryAhead = daysUntilArrival >= 0;
  return (
    <Card gap="md">
      <Touchable style={styles.summary} onPress={() => navigation.navigate('EntryPrep')}>
        <TripHeading status={status} icon="chevron-forward" />
        {phase === 'staying' && stayProgress && (
          <Column gap="none">
            <AppText variant="caption" color="textSecondary">
              {locale.t('stay.title')}
            </AppText>
            <StayProgress progress={stayProgress} />
          </Column>
        )}
        {isEntryAhead && (
          <Row wraps>
            <Tag {...getPassportTag(locale.t, status)} />
            <Tag {...getFilingTag(locale, status)} />
          </Row>
        )}
      </Touchable>
      {isEntryAhead && summary?.hasFiledForm && (
        <Button
          isSmall
          variant="secondary"
          icon="qr-code-outline"
          label={locale.t('filing.show')}
          onPress={() => navigation.navigate('FilingConfirmation')}
        />
      )}
      {phase === 'staying' && <CountrySwitchButton destination={trip.destination} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
});
