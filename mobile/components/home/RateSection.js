import { useNavigation } from '@react-navigation/native';
import { useIsOnline } from '../../hooks/useConnection.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useSavedPairs } from '../../state/currencyPairStore.js';
import RatesQueryState from '../rates/RatesQueryState.js';
import HorizontalScroller from '../ui/HorizontalScroller.js';
import SectionHeader from '../ui/SectionHeader.js';
import Skeleton from '../ui/Skeleton.js';
import RateCard from './RateCard.js';
import StripCard from './StripCard.js';
import StripPlaceholder from './StripPlaceholder.js';

const SKELETON_CARD_COUNT = 3;

function RateStripSkeleton() {
  return (
    <HorizontalScroller gap="md" scrollEnabled={false}>
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <StripCard key={index} gap="md">
          <Skeleton width={84} height={20} />
          <Skeleton width={104} height={22} />
          <Skeleton width={56} height={20} />
        </StripCard>
      ))}
    </HorizontalScroller>
  );
}

export default function RateSection({ query }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const pinnedPairs = useSavedPairs().pairs.filter(({ isPinned }) => isPinned);
  const openExchange = (params) => navigation.navigate('Exchange', params);

  const renderCards = (observationsByCurrency) => (
    <HorizontalScroller gap="md">
      {pinnedPairs.map((pair) => (
        <RateCard
          key={pair.code}
          observationsByCurrency={observationsByCurrency}
          pair={pair}
          onPress={() => openExchange({ pair: pair.code })}
        />
      ))}
    </HorizontalScroller>
  );

  function renderContent() {
    if (pinnedPairs.length === 0) {
      return (
        <StripPlaceholder
          illustration="currency-exchange"
          title={t('home.noPinnedPairsTitle')}
          subtitle={t('home.noPinnedPairsMessage')}
          onPress={openExchange}
        />
      );
    }
    if (!isOnline && !query.data) {
      return (
        <StripPlaceholder
          illustration="airplane"
          title={t('home.offlineTitle')}
          subtitle={t('home.offlineMessage')}
        />
      );
    }
    return (
      <RatesQueryState isCompact query={query} skeleton={<RateStripSkeleton />}>
        {renderCards}
      </RatesQueryState>
    );
  }

  return (
    <>
      <SectionHeader
        title={t('home.rates')}
        action={{ label: t('home.calculator'), onPress: openExchange }}
      />
      {renderContent()}
    </>
  );
}
