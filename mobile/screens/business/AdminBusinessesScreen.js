import { BUSINESS_STATUSES } from '@majung/common/schemas/businessSchemas.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import AdminScreen from '../../components/admin/AdminScreen.js';
import BusinessSummary from '../../components/business/BusinessSummary.js';
import AppText from '../../components/ui/AppText.js';
import Avatar from '../../components/ui/Avatar.js';
import Card from '../../components/ui/Card.js';
import CardListSkeleton from '../../components/ui/CardListSkeleton.js';
import Column from '../../components/ui/Column.js';
import Divider from '../../components/ui/Divider.js';
import { buildNoResultsState } from '../../components/ui/noResultsState.js';
import PagedList from '../../components/ui/PagedList.js';
import Row from '../../components/ui/Row.js';
import SearchField from '../../components/ui/SearchField.js';
import UnderlineTabs from '../../components/ui/UnderlineTabs.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useNow } from '../../hooks/useNow.js';
import { useSearchText } from '../../hooks/useSearchText.js';
import { useAdminBusinesses } from '../../services/businessService.js';
import { getUserName } from '../../utils/chatLabels.js';

function BusinessList({ searchQuery }) {
  const { t, formatAge } = useLocale();
  const navigation = useNavigation();
  const now = useNow();
  const [status, setStatus] = useState('pending');
  const query = useAdminBusinesses({ status, query: searchQuery });
  const emptyState = searchQuery
    ? buildNoResultsState(t)
    : {
        illustration: 'convenience-store',
        title: t('adminBusinesses.emptyTitle'),
        message: t(`adminBusinesses.emptyMessages.${status}`),
      };

  return (
    <>
      <UnderlineTabs
        tabs={BUSINESS_STATUSES.map((value) => ({
          value,
          label: t(`adminBusinesses.tabs.${value}`),
        }))}
        value={status}
        onChange={setStatus}
      />
      <PagedList
        query={query}
        skeleton={<CardListSkeleton />}
        errorTitle={t('stores.errorTitle')}
        emptyState={emptyState}
        renderItem={({ item }) => (
          <Card gap="md">
            <BusinessSummary
              business={item}
              onPress={() => navigation.navigate('AdminBusiness', { id: item.id })}
            />
            <Divider />
            <Row>
              <Avatar user={item.owner} size={24} />
              <Column flex={1}>
                <AppText variant="captionStrong" numberOfLines={1}>
                  {getUserName(t, item.owner)}
                </AppText>
              </Column>
              <AppText variant="caption" color="textSecondary">
                {formatAge(item.createdAt, now)}
              </AppText>
            </Row>
          </Card>
        )}
      />
    </>
  );
}

export default function AdminBusinessesScreen() {
  const { t } = useLocale();
  const { searchText, setSearchText, searchQuery } = useSearchText();
  return (
    <AdminScreen
      title={t('adminBusinesses.title')}
      headerContent={
        <SearchField
          background="surface"
          value={searchText}
          placeholder={t('stores.searchPlaceholder')}
          onChangeText={setSearchText}
        />
      }
    >
      <BusinessList searchQuery={searchQuery} />
    </AdminScreen>
  );
}
