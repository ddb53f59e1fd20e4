import { listDefaultPairCodes, parsePairCode } from '@majung/common/rules/currencyPairs.js';
import { useRef, useState } from 'react';
import CurrencyCalculator from '../../components/rates/CurrencyCalculator.js';
import ExchangeSkeleton from '../../components/rates/ExchangeSkeleton.js';
import RateChartCard from '../../components/rates/RateChartCard.js';
import RatesQueryState from '../../components/rates/RatesQueryState.js';
import SavedPairSection from '../../components/rates/SavedPairSection.js';
import AppText from '../../components/ui/AppText.js';
import HeaderButton from '../../components/ui/HeaderButton.js';
import Screen from '../../components/ui/Screen.js';
import ScreenScrollView from '../../components/ui/ScreenScrollView.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import NewPairSheet from '../../modals/NewPairSheet.js';
import { useRates } from '../../services/rateService.js';
import { useSavedPairs } from '../../state/currencyPairStore.js';
import { useSettings } from '../../state/settingsStore.js';

/** `route.params.pair` selects one of the user's pairs by its code, such as `USD-THB`. */
export default function ExchangeScreen({ route }) {
  const { t, formatInstant } = useLocale();
  const settings = useSettings();
  const ratesQuery = useRates();
  const { pairs } = useSavedPairs();
  const newPairSheet = useDisclosure();
  const scrollViewRef = useRef(null);
  const [pair, setPair] = useState(
    () =>
      pairs.find(({ code }) => code === route.params?.pair) ??
      pairs[0] ??
      parsePairCode(listDefaultPairCodes(settings)[0]),
  );

  function handlePairPress(pressedPair) {
    setPair(pressedPair);
    scrollViewRef.current.scrollTo({ y: 0 });
  }

  return (
    <Screen
      title={t('exchange.title')}
      headerActions={
        <HeaderButton icon="add" label={t('exchange.addPair')} onPress={newPairSheet.open} />
      }
    >
      <RatesQueryState query={ratesQuery} skeleton={<ExchangeSkeleton />}>
        {(observationsByCurrency) => (
          <ScreenScrollView
            ref={scrollViewRef}
            keyboardDismissMode="on-drag"
            onRefresh={ratesQuery.refetch}
          >
            <CurrencyCalculator
              observationsByCurrency={observationsByCurrency}
              pair={pair}
              onPairChange={setPair}
            />
            <RateChartCard observationsByCurrency={observationsByCurrency} pair={pair} />
            <SavedPairSection
              observationsByCurrency={observationsByCurrency}
              onPairPress={handlePairPress}
              onAddPress={newPairSheet.open}
            />
            <AppText variant="caption" color="textSecondary" align="center">
              {t('exchange.footnote', { time: formatInstant(ratesQuery.dataUpdatedAt) })}
            </AppText>
          </ScreenScrollView>
        )}
      </RatesQueryState>
      {newPairSheet.isOpen && <NewPairSheet calculatorPair={pair} onClose={newPairSheet.close} />}
    </Screen>
  );
}
