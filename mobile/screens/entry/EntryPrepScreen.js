import AppsStep from '../../components/entry/AppsStep.js';
import DeclarationList from '../../components/entry/DeclarationList.js';
import PassportList from '../../components/entry/PassportList.js';
import StayCard from '../../components/entry/StayCard.js';
import TripBanner from '../../components/entry/TripBanner.js';
import TripChecklist from '../../components/entry/TripChecklist.js';
import VaultScreen from '../../components/entry/VaultScreen.js';
import AppText from '../../components/ui/AppText.js';
import Button from '../../components/ui/Button.js';
import ScreenScrollView from '../../components/ui/ScreenScrollView.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import ConfirmationSheet from '../../modals/ConfirmationSheet.js';
import { useTripStatus } from '../../services/tripService.js';
import { useVaultErasure } from '../../services/vaultService.js';
import { useSettings } from '../../state/settingsStore.js';
import { usePassportIds } from '../../state/tripStore.js';
import { useVault } from '../../state/vaultStore.js';

export default function EntryPrepScreen({ navigation }) {
  const { t } = useLocale();
  const { currentCountry } = useSettings();
  const status = useTripStatus();
  const vault = useVault();
  const hasPassports = usePassportIds().length > 0;
  const eraseVault = useVaultErasure();
  const erasureSheet = useDisclosure();
  const isTripActive = Boolean(status) && status.phase !== 'finished';
  const countryCode = isTripActive ? status.trip.destination : currentCountry;
  const hasStoredData = Boolean(status) || hasPassports || vault.status === 'unreadable';
  const isFilingDue =
    status?.daysUntilArrival >= 0 &&
    status.travelers.length > 0 &&
    !status.summary.isFilingComplete;

  return (
    <VaultScreen
      unlocksOnOpen={hasPassports}
      title={t('entry.title')}
      footer={
        isFilingDue && (
          <Button
            label={t('entry.fillForm')}
            onPress={() => navigation.navigate('Declaration', { id: countryCode })}
          />
        )
      }
    >
      <ScreenScrollView>
        <TripBanner status={status} />
        {status?.phase === 'finished' && (
          <Button
            variant="secondary"
            label={t('trip.planNext')}
            onPress={() => navigation.navigate('TripForm', { destination: currentCountry })}
          />
        )}
        {status?.phase === 'staying' && <StayCard status={status} />}
        {isTripActive && <TripChecklist status={status} />}
        <PassportList />
        <DeclarationList leadingCountryCode={countryCode} />
        {!isTripActive && <AppsStep countryCode={countryCode} />}
        <AppText variant="caption" color="textSecondary" align="center">
          {t('entry.privacy')}
        </AppText>
        {hasStoredData && (
          <Button isSmall variant="text" label={t('vault.erase')} onPress={erasureSheet.open} />
        )}
      </ScreenScrollView>
      {erasureSheet.isOpen && (
        <ConfirmationSheet
          isDestructive
          title={t('vault.eraseTitle')}
          message={t('vault.eraseMessage')}
          confirmLabel={t('vault.eraseConfirm')}
          onConfirm={eraseVault}
          onClose={erasureSheet.close}
        />
      )}
    </VaultScreen>
  );
}
