import { useLocale } from '../../hooks/useLocale.js';
import EmptyState from '../ui/EmptyState.js';
import QueryState from '../ui/QueryState.js';

/** QueryState for the result of `useRates`, which also says so when the server has no rates. */
export default function RatesQueryState({ query, skeleton, isCompact, children }) {
  const { t } = useLocale();
  return (
    <QueryState
      query={query}
      skeleton={skeleton}
      isCompact={isCompact}
      errorTitle={t('exchange.errorTitle')}
    >
      {(observationsByCurrency) =>
        Object.keys(observationsByCurrency).length > 0 ? (
          children(observationsByCurrency)
        ) : (
          <EmptyState
            isCompact={isCompact}
            illustration="currency-exchange"
            title={t('exchange.emptyTitle')}
            message={t('exchange.emptyMessage')}
            action={{ label: t('common.tryAgain'), icon: 'refresh', onPress: query.refetch }}
          />
        )
      }
    </QueryState>
  );
}
