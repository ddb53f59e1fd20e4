import { StyleSheet, View } from 'react-native';
import AdBanner from '../../components/ads/AdBanner.js';
import TabScreen from '../../components/app/TabScreen.js';
import TripStatusCard from '../../components/entry/TripStatusCard.js';
import BetaBadge from '../../components/home/BetaBadge.js';
import Greeting from '../../components/home/Greeting.js';
import RateSection from '../../components/home/RateSection.js';
import ShortcutCard from '../../components/home/ShortcutCard.js';
import WeatherSection from '../../components/home/WeatherSection.js';
import CacheAgeBanner from '../../components/ui/CacheAgeBanner.js';
import Column from '../../components/ui/Column.js';
import Logo from '../../components/ui/Logo.js';
import ScreenScrollView from '../../components/ui/ScreenScrollView.js';
import { useRates } from '../../services/rateService.js';
import { useForecastRefresh } from '../../services/weatherService.js';
import { colors, spacing } from '../../theme/index.js';

const SHORTCUT_OVERHANG = 60;

export default function DashboardScreen() {
  const ratesQuery = useRates();
  const refreshForecasts = useForecastRefresh();
  const handleRefresh = () => Promise.all([ratesQuery.refetch(), refreshForecasts()]);

  return (
    <TabScreen
      headerContent={
        <>
          <Logo />
          <BetaBadge />
        </>
      }
    >
      <View style={styles.body}>
        <View style={styles.overscrollBackdrop} />
        <ScreenScrollView onRefresh={handleRefresh} contentContainerStyle={styles.content}>
          <Column gap="md" style={styles.header}>
            <View style={styles.headerBackdrop} />
            <Greeting />
            <ShortcutCard />
          </Column>
          <TripStatusCard />
          <CacheAgeBanner query={ratesQuery} isBanner={false} />
          <RateSection query={ratesQuery} />
          <WeatherSection />
          <AdBanner placement="home" />
        </ScreenScrollView>
      </View>
    </TabScreen>
  );
}

const backdropStyle = {
  position: 'absolute',
  top: 0,
  right: 0,
  left: 0,
  backgroundColor: colors.primary,
};

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { paddingTop: 0, backgroundColor: colors.background },
  header: { marginHorizontal: -spacing.lg, paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
  headerBackdrop: { ...backdropStyle, bottom: SHORTCUT_OVERHANG },
  // Keeps the header teal while the content is pulled down.
  overscrollBackdrop: { ...backdropStyle, height: '50%' },
});
