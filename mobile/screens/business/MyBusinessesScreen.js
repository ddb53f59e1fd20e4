import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import BusinessIntroduction from '../../components/business/BusinessIntroduction.js';
import BusinessSummary from '../../components/business/BusinessSummary.js';
import ReviewStatusNotice from '../../components/business/ReviewStatusNotice.js';
import SetupChecklist from '../../components/business/SetupChecklist.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import CardListSkeleton from '../../components/ui/CardListSkeleton.js';
import PagedList from '../../components/ui/PagedList.js';
import Screen from '../../components/ui/Screen.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useSignedInAction } from '../../hooks/useSignedInAction.js';
import { useOwnBusinesses } from '../../services/businessService.js';
import { useIsSignedIn } from '../../state/storeHooks.js';

/** Introduces Majung to a new owner, lists an owner's stores, or opens their only approved one. */
export default function MyBusinessesScreen({ navigation }) {
  const { t } = useLocale();
  const isFocused = useIsFocused();
  const isGuest = !useIsSignedIn();
  const query = useOwnBusinesses();
  const { data: businesses, isFetching } = query;
  const openRegistration = useSignedInAction(t('business.guestReason'), () =>
    navigation.navigate('BusinessRegistration'),
  );

  const soleApprovedId =
    businesses?.length === 1 && businesses[0].status === 'approved' ? businesses[0].id : null;
  useEffect(() => {
    // While it is being refetched, the cached list may lack a store that was just registered.
    if (soleApprovedId && isFocused && !isFetching)
      navigation.replace('BusinessConsole', { id: soleApprovedId });
  }, [navigation, soleApprovedId, isFocused, isFetching]);

  if (isGuest || businesses?.length === 0) {
    return (
      <Screen
        title={t('business.introduction.title')}
        footer={<Button label={t('business.introduction.start')} onPress={openRegistration} />}
      >
        <BusinessIntroduction />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('business.title')}
      footer={
        businesses && (
          <Button
            variant="secondary"
            icon="add"
            label={t('business.addStore')}
            onPress={openRegistration}
          />
        )
      }
    >
      <PagedList
        query={query}
        skeleton={<CardListSkeleton />}
        errorTitle={t('stores.errorTitle')}
        renderItem={({ item }) => (
          <Card gap="md">
            <BusinessSummary
              business={item}
              onPress={() => navigation.navigate('BusinessConsole', { id: item.id })}
            />
            <ReviewStatusNotice
              business={item}
              onEditPress={() => navigation.navigate('BusinessSettings', { id: item.id })}
            />
            {item.status === 'pending' && <SetupChecklist business={item} />}
          </Card>
        )}
      />
    </Screen>
  );
}
