import { getCountryName } from '@majung/common/rules/countryNames.js';
import { compareVoltage, getPlugFit } from '@majung/common/rules/power.js';
import { useLocale } from '../../hooks/useLocale.js';
import AppText from '../ui/AppText.js';
import Column from '../ui/Column.js';
import Notice from '../ui/Notice.js';
import Row from '../ui/Row.js';
import FactCard from './FactCard.js';
import FactNote from './FactNote.js';
import PlugShape from './PlugShape.js';

const APPEARANCE_BY_FIT = {
  all: { tone: 'primary', icon: 'checkmark-circle' },
  some: { tone: 'warning', icon: 'alert-circle-outline' },
  none: { tone: 'warning', icon: 'close-circle-outline' },
  unknown: { tone: 'neutral', icon: 'help-circle-outline' },
};

export default function PowerCard({ country, home }) {
  const { t, language } = useLocale();
  const { voltage, frequencyHz, plugTypes } = country;
  if (!voltage && plugTypes.length === 0) return null;

  const plugFit = getPlugFit(home, country);
  const homeName = getCountryName(home.code, language);
  const isAbroad = home.code !== country.code;
  return (
    <FactCard
      illustration="electric-plug"
      title={t('countryInfo.power.title')}
      verification={country.powerVerification}
    >
      <Row align="baseline">
        <AppText variant="title">{voltage}</AppText>
        {Boolean(frequencyHz) && <AppText color="textSecondary">{`${frequencyHz} Hz`}</AppText>}
      </Row>
      <Row wraps>
        {plugTypes.map((type) => (
          <Column key={type} gap="xs" align="center">
            <PlugShape type={type} />
            <AppText variant="captionStrong" color="textSecondary">
              {t('countryInfo.power.plugType', { type })}
            </AppText>
          </Column>
        ))}
      </Row>
      {isAbroad && (
        <Notice
          message={t(`countryInfo.power.fit.${plugFit}`, { country: homeName })}
          {...APPEARANCE_BY_FIT[plugFit]}
        />
      )}
      {isAbroad && compareVoltage(home, country) === 'different' && (
        <Notice
          icon="flash-outline"
          message={t('countryInfo.power.voltageDiffers', { voltage: home.voltage })}
        />
      )}
      <FactNote note={country.powerNote} />
    </FactCard>
  );
}
