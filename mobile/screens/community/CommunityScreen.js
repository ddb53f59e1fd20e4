import { LISTING_TYPES } from '@majung/common/content/listingSections.js';
import { useWindowDimensions } from 'react-native';
import CurrentCountryChip from '../../components/app/CurrentCountryChip.js';
import TabScreen from '../../components/app/TabScreen.js';
import ListingBoard from '../../components/community/ListingBoard.js';
import UnderlineTabs from '../../components/ui/UnderlineTabs.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useSettings } from '../../state/settingsStore.js';
import { getSectionText } from '../../utils/listingLabels.js';

const MIN_WIDTH_FOR_TITLE = 360;

export default function CommunityScreen({ navigation, route }) {
  const { t, language } = useLocale();
  const hasTitle = useWindowDimensions().width >= MIN_WIDTH_FOR_TITLE;
  const { currentCountry } = useSettings();
  const type = LISTING_TYPES.find((value) => value === route.params?.type) ?? LISTING_TYPES[0];
  const tabs = LISTING_TYPES.map((value) => ({ value, label: getSectionText(t, value, 'name') }));

  return (
    <TabScreen
      title={hasTitle && t('tabs.Community')}
      // The English title leaves room only for the flag.
      headerContent={<CurrentCountryChip hidesName={hasTitle && language === 'en'} />}
      background="surface"
    >
      <UnderlineTabs
        tabs={tabs}
        value={type}
        onChange={(value) => navigation.setParams({ type: value })}
      />
      {/* Filters belong to one section, and a price range to one country's currency. */}
      <ListingBoard key={`${type}/${currentCountry}`} type={type} />
    </TabScreen>
  );
}
