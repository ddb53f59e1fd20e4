import { getHomeCountry } from '@majung/common/content/countries/homeCountries.js';
import { useNavigation } from '@react-navigation/native';
import AttractionRow from '../../components/country/AttractionRow.js';
import ClockCard from '../../components/country/ClockCard.js';
import CountryScreen from '../../components/country/CountryScreen.js';
import EmergencyContactList from '../../components/country/EmergencyContactList.js';
import MissionCard from '../../components/country/MissionCard.js';
import PowerCard from '../../components/country/PowerCard.js';
import SectionScrollView from '../../components/country/SectionScrollView.js';
import VerificationTag from '../../components/country/VerificationTag.js';
import VisaCard from '../../components/country/VisaCard.js';
import IllustrationTile from '../../components/ui/IllustrationTile.js';
import ListRow from '../../components/ui/ListRow.js';
import RowGroup from '../../components/ui/RowGroup.js';
import SectionHeader from '../../components/ui/SectionHeader.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useCountry } from '../../services/countryService.js';
import { useSettings } from '../../state/settingsStore.js';

function TimeSection({ country, home }) {
  const { t } = useLocale();
  return (
    <>
      <SectionHeader
        title={t('countryInfo.time.title')}
        trailing={<VerificationTag verification={country.timeZoneVerification} />}
      />
      <ClockCard country={country} home={home} />
    </>
  );
}

function PowerSection({ country, home }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <>
      <PowerCard country={country} home={home} />
      <RowGroup>
        <ListRow
          leading={<IllustrationTile name="mobile-phone" gradient="lavender" />}
          title={t('appLinks.title')}
          subtitle={t('countryInfo.appsSubtitle')}
          onPress={() => navigation.navigate('AppLinks', { id: country.code })}
        />
      </RowGroup>
    </>
  );
}

function EmergencySection({ country }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader
        title={t('emergency.numbers')}
        action={{
          label: t('countryInfo.openEmergencyCard'),
          onPress: () => navigation.navigate('Emergency', { id: country.code }),
        }}
      />
      <EmergencyContactList contacts={country.emergency} buttonVariant="dangerTint" />
      {country.missions.map((mission, index) => (
        <MissionCard key={index} mission={mission} />
      ))}
    </>
  );
}

function AttractionSection({ country }) {
  const { t } = useLocale();
  return (
    <>
      <SectionHeader title={t('countryInfo.attractions')} />
      <RowGroup>
        {country.attractions.map((attraction, index) => (
          <AttractionRow key={index} attraction={attraction} />
        ))}
      </RowGroup>
    </>
  );
}

export default function CountryInfoScreen() {
  const { t } = useLocale();
  const { homeCountry } = useSettings();
  // Where the home country has its own record, that record's power facts include admins' edits.
  const home = { ...getHomeCountry(homeCountry), ...useCountry(homeCountry) };
  const createSection = (value, content) => ({
    value,
    label: t(`countryInfo.tabs.${value}`),
    content,
  });

  return (
    <CountryScreen title={t('countryInfo.title')}>
      {(country) => (
        <SectionScrollView
          sections={[
            createSection('time', <TimeSection country={country} home={home} />),
            createSection('visa', <VisaCard country={country} nationality={homeCountry} />),
            createSection('power', <PowerSection country={country} home={home} />),
            createSection('emergency', <EmergencySection country={country} />),
            country.attractions.length > 0 &&
              createSection('attractions', <AttractionSection country={country} />),
          ]}
        />
      )}
    </CountryScreen>
  );
}
