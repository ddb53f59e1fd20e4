import { LISTING_TYPES } from '@majung/common/content/listingSections.js';
import NewListingForm from '../../components/community/form/NewListingForm.js';
import AppText from '../../components/ui/AppText.js';
import GridCard from '../../components/ui/GridCard.js';
import Row from '../../components/ui/Row.js';
import Screen from '../../components/ui/Screen.js';
import ScreenScrollView from '../../components/ui/ScreenScrollView.js';
import SignInGate from '../../components/ui/SignInGate.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useIsSignedIn } from '../../state/storeHooks.js';
import { ARTWORK_BY_LISTING_TYPE } from '../../utils/listingArtwork.js';
import { getSectionText } from '../../utils/listingLabels.js';

/** Without the route parameter `type`, it first asks for the section. */
export default function ListingFormScreen({ navigation, route }) {
  const { t } = useLocale();
  const isSignedIn = useIsSignedIn();
  const selectedType = route.params?.type;
  if (isSignedIn && LISTING_TYPES.includes(selectedType))
    return <NewListingForm key={selectedType} type={selectedType} />;

  return (
    <Screen title={t('listingForm.newTitle')}>
      <SignInGate reason={t('listings.guestReasons.compose')} illustration="memo">
        <ScreenScrollView gap="lg">
          <AppText variant="title" role="heading">
            {t('listingForm.sectionQuestion')}
          </AppText>
          <Row wraps gap="md" align="stretch">
            {LISTING_TYPES.map((type) => (
              <GridCard
                key={type}
                {...ARTWORK_BY_LISTING_TYPE[type]}
                title={getSectionText(t, type, 'name')}
                subtitle={getSectionText(t, type, 'description')}
                onPress={() => navigation.setParams({ type })}
              />
            ))}
          </Row>
        </ScreenScrollView>
      </SignInGate>
    </Screen>
  );
}
