import { getCountryName } from '@majung/common/rules/countryNames.js';
import {
  getUtcOffsetMinutes,
  getZonedDateTime,
  isTimeZone,
} from '@majung/common/rules/timeZones.js';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useNow } from '../../hooks/useNow.js';
import { colors, gradients, radii, spacing } from '../../theme/index.js';
import AppText from '../ui/AppText.js';
import Column from '../ui/Column.js';
import Flag from '../ui/Flag.js';
import Illustration from '../ui/Illustration.js';
import Row from '../ui/Row.js';

const CLOCK_INTERVAL_MS = 1000;

const getZoneCityName = (timeZone) => timeZone.split('/').at(-1).replaceAll('_', ' ');

function describeTimeDifference(t, differenceMinutes, city) {
  if (differenceMinutes === 0) return t('countryInfo.time.same', { city });
  const hourCount = Math.floor(Math.abs(differenceMinutes) / 60);
  const minuteCount = Math.abs(differenceMinutes) % 60;
  const duration = [
    hourCount > 0 && t('countryInfo.time.hours', { count: hourCount }),
    minuteCount > 0 && t('countryInfo.time.minutes', { count: minuteCount }),
  ]
    .filter(Boolean)
    .join(' ');
  return t(differenceMinutes > 0 ? 'countryInfo.time.ahead' : 'countryInfo.time.behind', {
    duration,
    city,
  });
}

function SecondaryClock({ countryCode, label, timeZone, now }) {
  return (
    <Row style={styles.secondaryClock}>
      <Flag countryCode={countryCode} />
      <AppText color="onDark" style={styles.secondaryLabel}>
        {label}
      </AppText>
      <AppText variant="bodyStrong" color="onDark" isNumeric>
        {getZonedDateTime(now, timeZone).time}
      </AppText>
    </Row>
  );
}

/** A running clock for each zone of `country`, compared with the capital of `home`. */
export default function ClockCard({ country, home }) {
  const { t, language, formatInstant } = useLocale();
  const now = useNow(CLOCK_INTERVAL_MS);
  // An older phone may lack a zone that the server knows.
  const [mainZone, ...otherZones] = country.timeZones.filter(isTimeZone);
  if (!mainZone) return null;

  const { time } = getZonedDateTime(now, mainZone);
  const zoneName =
    otherZones.length > 0 ? getZoneCityName(mainZone) : getCountryName(country.code, language);
  const compareWithHome = (timeZone) =>
    describeTimeDifference(
      t,
      getUtcOffsetMinutes(now, timeZone) - getUtcOffsetMinutes(now, home.timeZone),
      home.cityName[language],
    );

  return (
    <LinearGradient
      colors={gradients.passport}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <Row>
        <Column gap="none" flex={1}>
          <AppText variant="bodyStrong" color="onDark">
            {`${zoneName} · ${formatInstant(now, 'weekdayMonthDay', mainZone)}`}
          </AppText>
          <Row gap="xs" align="baseline">
            <AppText variant="hero" color="onDark" isNumeric maxFontSizeMultiplier={1}>
              {time}
            </AppText>
            <AppText variant="title" color="onDarkSecondary" isNumeric aria-hidden>
              {String(now.getSeconds()).padStart(2, '0')}
            </AppText>
          </Row>
        </Column>
        <Illustration
          name={time >= '06:00' && time < '18:00' ? 'sun' : 'crescent-moon'}
          size={64}
        />
      </Row>
      {isTimeZone(home.timeZone) && home.code !== country.code && (
        <>
          <AppText color="onDark">{compareWithHome(mainZone)}</AppText>
          <SecondaryClock
            countryCode={home.code}
            label={home.cityName[language]}
            timeZone={home.timeZone}
            now={now}
          />
        </>
      )}
      {isTimeZone(home.timeZone) &&
        otherZones.map((timeZone, index) => (
          <SecondaryClock
            key={index}
            countryCode={country.code}
            label={`${getZoneCityName(timeZone)} · ${compareWithHome(timeZone)}`}
            timeZone={timeZone}
            now={now}
          />
        ))}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  secondaryLabel: { flex: 1 },
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radii.card },
  secondaryClock: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.translucentDark,
  },
});
