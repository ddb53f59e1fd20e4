import { getHomeCountry } from '@majung/common/content/countries/homeCountries.js';
import { getZonedDateTime } from '@majung/common/rules/timeZones.js';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useNow } from '../../hooks/useNow.js';
import { useSettings } from '../../state/settingsStore.js';
import { useAccount } from '../../state/storeHooks.js';
import { colors } from '../../theme/index.js';
import { joinLabels } from '../../utils/joinLabels.js';
import CurrentCountryChip from '../app/CurrentCountryChip.js';
import AppText from '../ui/AppText.js';
import Column from '../ui/Column.js';
import Row from '../ui/Row.js';

function getDayPeriod(time) {
  if (time < '05:00' || time >= '18:00') return 'evening';
  return time < '12:00' ? 'morning' : 'afternoon';
}

/** Greets by the phone's own time of day, above the local times of the user's two countries. */
export default function Greeting() {
  const { t, language, formatInstant } = useLocale();
  const { homeCountry, currentCountry } = useSettings();
  const name = useAccount()?.displayName;
  const now = useNow();
  const dayPeriod = getDayPeriod(getZonedDateTime(now).time);
  const localTimes = [...new Set([currentCountry, homeCountry])]
    .map(getHomeCountry)
    .map(
      ({ cityName, timeZone }) =>
        `${cityName[language]}\u00A0${formatInstant(now, 'clock', timeZone)}`,
    );

  return (
    <Column gap="none">
      <Row>
        <AppText
          variant="heading"
          color="onPrimary"
          role="heading"
          numberOfLines={2}
          style={styles.title}
        >
          {t(`home.${name ? 'namedGreetings' : 'greetings'}.${dayPeriod}`, { name })}
        </AppText>
        <CurrentCountryChip style={styles.countryChip} />
      </Row>
      <AppText variant="caption" color="onPrimary">
        {joinLabels(localTimes)}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, fontSize: 20, lineHeight: 28, letterSpacing: -0.2 },
  countryChip: { borderColor: colors.surface },
});
