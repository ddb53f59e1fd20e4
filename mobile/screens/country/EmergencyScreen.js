import { CONSULAR_CALL_CENTER } from '@majung/common/content/countries/consularCallCenter.js';
import { findNearestMission } from '@majung/common/rules/missions.js';
import AccommodationCard from '../../components/country/AccommodationCard.js';
import CountryScreen from '../../components/country/CountryScreen.js';
import EmergencyContactList from '../../components/country/EmergencyContactList.js';
import EmergencyPhrases from '../../components/country/EmergencyPhrases.js';
import MissionCard from '../../components/country/MissionCard.js';
import PositionCard from '../../components/country/PositionCard.js';
import SectionScrollView from '../../components/country/SectionScrollView.js';
import SectionHeader from '../../components/ui/SectionHeader.js';
import Tag from '../../components/ui/Tag.js';
import { useLocale } from '../../hooks/useLocale.js';
import { usePosition } from '../../hooks/usePosition.js';
import { useTripStatus } from '../../services/tripService.js';

function CallSection({ country }) {
  return (
    <>
      <EmergencyContactList contacts={country.emergency} buttonVariant="danger" />
      <PositionCard />
    </>
  );
}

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

function PhraseSection({ country }) {
  const { t } = useLocale();
  return (
    <>
      <SectionHeader title={t('emergency.showTitle')} />
      <EmergencyPhrases countryCode={country.code} />
      <AccommodationCard countryCode={country.code} />
    </>
  );
}

/** During a trip it opens on the destination, whichever country Home shows. */
export default function EmergencyScreen() {
  const { t } = useLocale();
  const { phase, trip } = useTripStatus() ?? {};
  const tripCountryCode = phase === 'staying' ? trip.destination : null;
  const createSection = (value, content) => ({
    value,
    label: t(`emergency.tabs.${value}`),
    content,
  });

  return (
    <CountryScreen title={t('emergency.title')} defaultCode={tripCountryCode}>
      {(country) => (
        <SectionScrollView
          sections={[
            createSection('call', <CallSection country={country} />),
            country.code !== 'KR' &&
              createSection('consular', <ConsularSection country={country} />),
            createSection('phrases', <PhraseSection country={country} />),
          ]}
        />
      )}
    </CountryScreen>
  );
}
