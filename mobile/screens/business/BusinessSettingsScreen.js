import BusinessSummary from '../../components/business/BusinessSummary.js';
import ManagedBusinessGate from '../../components/business/ManagedBusinessGate.js';
import PauseSwitch from '../../components/business/PauseSwitch.js';
import ReviewStatusNotice from '../../components/business/ReviewStatusNotice.js';
import SettingsRows from '../../components/business/SettingsRows.js';
import HiddenContentNotice from '../../components/moderation/HiddenContentNotice.js';
import Card from '../../components/ui/Card.js';
import CardListSkeleton from '../../components/ui/CardListSkeleton.js';
import IllustrationTile from '../../components/ui/IllustrationTile.js';
import ListRow from '../../components/ui/ListRow.js';
import OfflineNotice from '../../components/ui/OfflineNotice.js';
import RowGroup from '../../components/ui/RowGroup.js';
import Screen from '../../components/ui/Screen.js';
import ScreenScrollView from '../../components/ui/ScreenScrollView.js';
import { useLocale } from '../../hooks/useLocale.js';
import { joinLabels } from '../../utils/joinLabels.js';

export default function BusinessSettingsScreen({ navigation, route }) {
  const { t } = useLocale();
  const { id } = route.params;
  const title = t('business.settings');

  return (
    <ManagedBusinessGate id={id} title={title} skeleton={<CardListSkeleton />}>
      {(business) => (
        <Screen title={title}>
          <OfflineNotice isBanner />
          <ScreenScrollView>
            <Card gap="md">
              <BusinessSummary business={business} />
              <ReviewStatusNotice business={business} />
            </Card>
            {business.moderationState === 'hidden' && (
              <HiddenContentNotice targetType="business" targetId={id} />
            )}
            {business.status === 'approved' && (
              <PauseSwitch business={business} subtitle={t('business.pauseHint')} />
            )}
            <SettingsRows business={business} formRoute="BusinessForm">
              <ListRow
                leading={<IllustrationTile name="money-bag" gradient="sand" size={40} />}
                title={t('paymentDetails.title')}
                subtitle={joinLabels(
                  business.paymentMethods.map((method) => t(`payments.methods.${method}`)),
                )}
                onPress={() => navigation.navigate('PaymentDetails', { id })}
              />
            </SettingsRows>
            <RowGroup>
              <ListRow
                icon="eye-outline"
                title={t('business.preview')}
                onPress={() => navigation.navigate('Store', { id })}
              />
              <ListRow
                icon="add-circle-outline"
                title={t('business.addStore')}
                onPress={() => navigation.navigate('BusinessRegistration')}
              />
              <ListRow
                icon="help-buoy-outline"
                title={t('business.contact')}
                onPress={() => navigation.navigate('Feedback')}
              />
            </RowGroup>
          </ScreenScrollView>
        </Screen>
      )}
    </ManagedBusinessGate>
  );
}
