import { getHomeCountry } from '@majung/common/content/countries/homeCountries.js';
import AttractionRow from '../../components/country/AttractionRow.js';
import ClockCard from '../../components/country/ClockCard.js';
import CountryScreen from '../../components/country/CountryScreen.js';
import EmergencyContactList from '../../components/country/EmergencyContactList.js';
import MissionCard from '../../components/country/MissionCard.js';
import PowerCard from '../../components/country/PowerCard.js';
import VerificationTag from '../../components/country/VerificationTag.js';
import VisaCard from '../../components/country/VisaCard.js';
import IllustrationTile from '../../components/ui/IllustrationTile.js';
import ListRow from '../../components/ui/ListRow.js';
import RowGroup from '../../components/ui/RowGroup.js';
import SectionHeader from '../../components/ui/SectionHeader.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useCountry } from '../../services/countryService.js';
import { useSettings } from '../../state/settingsStore.js';

export default function CountryInfoScreen({ navigation }) {
  const { t } = useLocale();
  const { homeCountry } = useSettings();
  // Where the home country has its own record, that record's power facts include admins' edits.
  const home = { ...getHomeCountry(homeCountry), ...useCountry(homeCountry) };

  return (
    <CountryScreen title={t('countryInfo.title')}>
      {(country) => (
        <>
          <SectionHeader
            title={t('countryInfo.time.title')}
            trailing={<VerificationTag verification={country.timeZoneVerification} />}
          />
          <ClockCard country={country} home={home} />

          <SectionHeader title={t('countryInfo.essentials')} />
          <VisaCard country={country} nationality={homeCountry} />
          <PowerCard country={country} home={home} />
          <RowGroup>
            <ListRow
              leading={<IllustrationTile name="mobile-phone" gradient="lavender" />}
              title={t('appLinks.title')}
              subtitle={t('countryInfo.appsSubtitle')}
              onPress={() => navigation.navigate('AppLinks', { id: country.code })}
            />
          </RowGroup>

          {country.emergency.length > 0 && (
            <>
              <SectionHeader
                title={t('emergency.numbers')}
                action={{
                  label: t('countryInfo.openEmergencyCard'),
                  onPress: () => navigation.navigate('Emergency', { id: country.code }),
                }}
              />
              <EmergencyContactList contacts={country.emergency} buttonVariant="dangerTint" />
            </>
          )}
          {country.missions.map((mission, index) => (
            <MissionCard key={index} mission={mission} />
          ))}

          {country.attractions.length > 0 && (
            <>
              <SectionHeader title={t('countryInfo.attractions')} />
              <RowGroup>
                {country.attractions.map((attraction, index) => (
                  <AttractionRow key={index} attraction={attraction} />
                ))}
              </RowGroup>
            </>
          )}
        </>
      )}
    </CountryScreen>
  );
}
