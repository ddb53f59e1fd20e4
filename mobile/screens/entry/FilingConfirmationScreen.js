import { useState } from 'react';
import FilingConfirmation from '../../components/entry/FilingConfirmation.js';
import TravelerChips from '../../components/entry/TravelerChips.js';
import VaultAccessCard from '../../components/entry/VaultAccessCard.js';
import VaultScreen from '../../components/entry/VaultScreen.js';
import ScreenScrollView from '../../components/ui/ScreenScrollView.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useTripStatus } from '../../services/tripService.js';
import { useVault } from '../../state/vaultStore.js';

/** The confirmations of the trip's filed forms, starting at that of `route.params.passportId`. */
export default function FilingConfirmationScreen({ route }) {
  const { t } = useLocale();
  const { isUnlocked } = useVault();
  const { trip, travelers = [] } = useTripStatus() ?? {};
  const [selectedId, setSelectedId] = useState(route.params?.passportId);
  const filedTravelers = travelers.filter(({ filedArrivalDate }) => filedArrivalDate);
  const traveler =
    filedTravelers.find(({ passport }) => passport.id === selectedId) ?? filedTravelers[0];
  return (
    <VaultScreen unlocksOnOpen title={t('filing.title')}>
      <ScreenScrollView>
        {!isUnlocked && <VaultAccessCard />}
        <TravelerChips
          passports={filedTravelers.map(({ passport }) => passport)}
          value={traveler?.passport.id}
          onChange={setSelectedId}
        />
        {traveler && (
          <FilingConfirmation key={traveler.passport.id} traveler={traveler} trip={trip} />
        )}
      </ScreenScrollView>
    </VaultScreen>
  );
}
