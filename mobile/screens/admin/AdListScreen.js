import { getCountryName } from '@majung/common/rules/countryNames.js';
import AdminScreen from '../../components/admin/AdminScreen.js';
import AdCard from '../../components/ads/AdCard.js';
import Card from '../../components/ui/Card.js';
import CardListSkeleton from '../../components/ui/CardListSkeleton.js';
import Chevron from '../../components/ui/Chevron.js';
import HeaderButton from '../../components/ui/HeaderButton.js';
import PagedList from '../../components/ui/PagedList.js';
import Row from '../../components/ui/Row.js';
import Tag from '../../components/ui/Tag.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useAllAds } from '../../services/adminService.js';

function AdList({ onAdPress, onCreatePress }) {
  const { t, language } = useLocale();

  const renderAd = ({ item: ad }) => (
    <Card gap="md" onPress={() => onAdPress(ad.id)}>
      <Row>
        <Row gap="xs" wraps flex={1}>
          <Tag
            tone={ad.active ? 'strong' : 'neutral'}
            label={t(ad.active ? 'admin.ads.running' : 'admin.ads.paused')}
          />
          <Tag label={t(`admin.ads.placements.${ad.placement}`)} />
          <Tag
            label={
              ad.countryCode
                ? getCountryName(ad.countryCode, language)
                : t('admin.ads.allCountries')
            }
          />
        </Row>
        <Chevron />
      </Row>
      <AdCard ad={ad} />
    </Card>
  );

  return (
    <PagedList
      query={useAllAds()}
      skeleton={<CardListSkeleton thumbnailSize={56} />}
      emptyState={{
        illustration: 'megaphone',
        title: t('admin.ads.emptyTitle'),
        message: t('admin.ads.emptyMessage'),
        action: { label: t('admin.ads.create'), onPress: onCreatePress },
      }}
      renderItem={renderAd}
    />
  );
}

export default function AdListScreen({ navigation }) {
  const { t } = useLocale();
  const handleCreatePress = () => navigation.navigate('AdminNewAd');
  return (
    <AdminScreen
      title={t('admin.ads.title')}
      headerActions={
        <HeaderButton icon="add" label={t('admin.ads.create')} onPress={handleCreatePress} />
      }
    >
      <AdList
        onAdPress={(id) => navigation.navigate('AdminAd', { id })}
        onCreatePress={handleCreatePress}
      />
    </AdminScreen>
  );
}
