import { CONSULAR_CALL_CENTER } from '@majung/common/content/countries/consularCallCenter.js';
import { findNearestMission } from '@majung/common/rules/missions.js';
import AccommodationCard from '../../components/country/AccommodationCard.js';
import CountryScreen from '../../components/country/CountryScreen.js';
import EmergencyContactList from '../../components/country/EmergencyContactList.js';
import EmergencyPhrases from '../../components/country/EmergencyPhrases.js';
import MissionCard from '../../components/country/MissionCard.js';
import PositionCard from '../../components/country/PositionCard.js';
import Notice from '../../components/ui/Notice.js';
import SectionHeader from '../../components/ui/SectionHeader.js';
import Tag from '../../components/ui/Tag.js';
import { useLocale } from '../../hooks/useLocale.js';
import { usePosition } from '../../hooks/usePosition.js';

function ConsularSection({ country }) {
  const { t } = useLocale();
  const { position } = usePosition();
  const mission = findNearestMission(country, position);
  const isNearestOfSeveral = Boolean(position) && country.missions.length > 1;
  return (
    <>
      <SectionHeader
        title={t('emergency.consularHelp')}
        trailing={isNearestOfSeveral && <Tag icon="navigate" label={t('emergency.nearest')} />}
      />
      {mission && <MissionCard mission={mission} />}
      <EmergencyContactList contacts={[CONSULAR_CALL_CENTER]} />
    </>
  );
}

export default function EmergencyScreen() {
  const { t } = useLocale();
  return (
    <CountryScreen title={t('emergency.title')}>
      {(country) => (
        <>
          {country.emergency.length > 0 ? (
            <EmergencyContactList contacts={country.emergency} buttonVariant="danger" />
          ) : (
            <Notice message={t('emergency.noNumbers')} />
          )}
          <PositionCard />
          {country.code !== 'KR' && <ConsularSection country={country} />}
          <SectionHeader title={t('emergency.showTitle')} />
          <EmergencyPhrases countryCode={country.code} />
          <AccommodationCard countryCode={country.code} />
        </>
      )}
    </CountryScreen>
  );
}
