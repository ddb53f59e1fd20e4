import { useNavigation } from '@react-navigation/native';
import { useExternalActions } from '../../hooks/useExternalActions.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useActiveTripStatus } from '../../services/tripService.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import Divider from '../ui/Divider.js';
import Flag from '../ui/Flag.js';
import ListRow from '../ui/ListRow.js';
import SectionHeader from '../ui/SectionHeader.js';
import Tag from '../ui/Tag.js';
import FilingButton from './FilingButton.js';
import FilingFacts from './FilingFacts.js';

/** The end of a form: where and when to file it, and the button that marks it as filed. */
export default function FilingCard({ template, passport }) {
  const { t, language } = useLocale();
  const navigation = useNavigation();
  const { openUrl } = useExternalActions();
  const { trip, travelers } = useActiveTripStatus() ?? {};
  const traveler =
    trip?.destination === template.countryCode &&
    travelers.find((candidate) => candidate.passport.id === passport?.id);

  return (
    <>
      <SectionHeader
        title={t('declaration.filingTitle')}
        trailing={<Tag label={t('declaration.free')} />}
      />
      <Card gap="md">
        <ListRow
          leading={<Flag countryCode={template.countryCode} size={38} />}
          title={template.portalName ?? template.title[language]}
          subtitle={new URL(template.officialUrl).hostname}
        />
        <Divider />
        <FilingFacts template={template} />
        <Button
          icon="open-outline"
          label={t('declaration.openSite')}
          onPress={() => openUrl(template.officialUrl)}
        />
        {traveler && <FilingButton traveler={traveler} trip={trip} />}
        {!trip && (
          <Button
            variant="secondary"
            label={t('declaration.addTrip')}
            onPress={() => navigation.navigate('TripForm', { destination: template.countryCode })}
          />
        )}
      </Card>
    </>
  );
}
