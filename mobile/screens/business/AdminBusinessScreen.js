import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import BusinessSummary from '../../components/business/BusinessSummary.js';
import ManagedBusinessGate from '../../components/business/ManagedBusinessGate.js';
import SettingsRows from '../../components/business/SettingsRows.js';
import AppText from '../../components/ui/AppText.js';
import Avatar from '../../components/ui/Avatar.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import CardListSkeleton from '../../components/ui/CardListSkeleton.js';
import ListRow from '../../components/ui/ListRow.js';
import Notice from '../../components/ui/Notice.js';
import OfflineNotice from '../../components/ui/OfflineNotice.js';
import Row from '../../components/ui/Row.js';
import RowGroup from '../../components/ui/RowGroup.js';
import Screen from '../../components/ui/Screen.js';
import ScreenScrollView from '../../components/ui/ScreenScrollView.js';
import SectionHeader from '../../components/ui/SectionHeader.js';
import { useIsOnline } from '../../hooks/useConnection.js';
import { useLocale } from '../../hooks/useLocale.js';
import BusinessDecisionSheet from '../../modals/BusinessDecisionSheet.js';
import { getUserName } from '../../utils/chatLabels.js';

const DECISIONS_BY_STATUS = {
  pending: ['rejected', 'approved'],
  approved: ['suspended'],
  rejected: ['approved'],
  suspended: ['approved'],
};

function BusinessReview({ business, title }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [decision, setDecision] = useState(null);
  const { id, name, lat, lng, address, status, statusNote, description, owner, ownerId } = business;

  const footer = (
    <Row>
      {DECISIONS_BY_STATUS[status].map((nextStatus) => (
        <Button
          key={nextStatus}
          flex={1}
          variant={nextStatus === 'approved' ? 'primary' : 'dangerTint'}
          label={t(`adminBusinesses.decisions.${nextStatus}.action`)}
          disabled={!isOnline}
          onPress={() => setDecision(nextStatus)}
        />
      ))}
    </Row>
  );

  return (
    <Screen title={title} footer={footer}>
      <OfflineNotice isBanner />
      <ScreenScrollView>
        <Card gap="md">
          <BusinessSummary business={business} />
          {Boolean(description) && <AppText color="textSecondary">{description}</AppText>}
          {Boolean(statusNote) && (
            <Notice tone="danger" message={t('business.reason', { reason: statusNote })} />
          )}
        </Card>
        <RowGroup>
          <ListRow
            leading={<Avatar user={owner} size={38} />}
            title={getUserName(t, owner)}
            subtitle={t('adminBusinesses.owner')}
            onPress={() => navigation.navigate('PublicProfile', { id: ownerId })}
          />
          <ListRow
            icon="restaurant-outline"
            title={t('adminBusinesses.openStore')}
            onPress={() => navigation.navigate('Store', { id })}
          />
          <ListRow
            icon="map-outline"
            title={t('stores.showMap')}
            onPress={() => navigation.navigate('PlaceMap', { title: name, lat, lng, address })}
          />
        </RowGroup>
        <SectionHeader title={t('common.edit')} />
        <SettingsRows business={business} formRoute="AdminBusinessForm" />
      </ScreenScrollView>
      {decision && (
        <BusinessDecisionSheet
          business={business}
          status={decision}
          onDecided={navigation.goBack}
          onClose={() => setDecision(null)}
        />
      )}
    </Screen>
  );
}

export default function AdminBusinessScreen({ route }) {
  const { t } = useLocale();
  const title = t('adminBusinesses.reviewTitle');
  return (
    <ManagedBusinessGate
      id={route.params.id}
      title={title}
      skeleton={<CardListSkeleton />}
      isForAdmin
    >
      {(business) => <BusinessReview business={business} title={title} />}
    </ManagedBusinessGate>
  );
}
