import { useLocale } from '../../hooks/useLocale.js';
import { useForecast } from '../../services/weatherService.js';
import AppText from '../ui/AppText.js';
import CacheAgeBanner from '../ui/CacheAgeBanner.js';
import EmptyState from '../ui/EmptyState.js';
import QueryState from '../ui/QueryState.js';
import Row from '../ui/Row.js';
import RowGroup from '../ui/RowGroup.js';
import ScreenScrollView from '../ui/ScreenScrollView.js';
import ForecastRow from './ForecastRow.js';
import ForecastSkeleton from './ForecastSkeleton.js';
import ForecastSummaryCard from './ForecastSummaryCard.js';
import WeatherCredit from './WeatherCredit.js';

function ForecastDays({ city, days, today }) {
  const { t, language, formatDate, formatInstant } = useLocale();
  const [firstDay] = days;
  const dateLabel =
    firstDay.date === today ? t('weather.today') : formatDate(firstDay.date, 'monthDay');
  return (
    <>
      <ForecastSummaryCard title={`${city.name[language]} · ${dateLabel}`} day={firstDay} />
      <RowGroup>
        {days.map((day) => (
          <ForecastRow key={day.date} day={day} days={days} isToday={day.date === today} />
        ))}
      </RowGroup>
      <Row justify="center" wraps>
        <AppText variant="label" weight="regular" color="textSecondary">
          {t('weather.updated', { time: formatInstant(firstDay.fetchedAt) })}
        </AppText>
        <WeatherCredit />
      </Row>
    </>
  );
}

/** A city's week in each of its states, between a `header` and a `footer` that always show. */
export default function CityForecast({ city, header, footer }) {
  const { t } = useLocale();
  const { query, days, today } = useForecast(city);
  return (
    <>
      <CacheAgeBanner query={{ ...query, dataUpdatedAt: days[0]?.fetchedAt }} />
      <ScreenScrollView onRefresh={query.refetch}>
        {header}
        <QueryState
          isCompact
          query={query}
          skeleton={<ForecastSkeleton />}
          errorTitle={t('weather.errorTitle')}
        >
          {() =>
            days.length > 0 ? (
              <ForecastDays city={city} days={days} today={today} />
            ) : (
              <EmptyState
                illustration="umbrella-with-rain-drops"
                title={t('weather.emptyTitle')}
                message={t('weather.emptyMessage')}
                action={{ label: t('common.tryAgain'), icon: 'refresh', onPress: query.refetch }}
              />
            )
          }
        </QueryState>
        {footer}
      </ScreenScrollView>
    </>
  );
}
