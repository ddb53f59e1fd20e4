import { useState } from 'react';
import DeclarationForm from '../../components/entry/DeclarationForm.js';
import TravelerChips from '../../components/entry/TravelerChips.js';
import VaultScreen from '../../components/entry/VaultScreen.js';
import ErrorState from '../../components/ui/ErrorState.js';
import HeaderButton from '../../components/ui/HeaderButton.js';
import Screen from '../../components/ui/Screen.js';
import ScreenScrollView from '../../components/ui/ScreenScrollView.js';
import { useExternalActions } from '../../hooks/useExternalActions.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useDeclarationTemplate } from '../../services/countryService.js';
import { usePassportIds, useTrip } from '../../state/tripStore.js';
import { useVault } from '../../state/vaultStore.js';

/** The arrival form of the country whose code is `route.params.id`. */
export default function DeclarationScreen({ route }) {
  const { t, language } = useLocale();
  const { openUrl } = useExternalActions();
  const template = useDeclarationTemplate(route.params.id);
  const hasPassports = usePassportIds().length > 0;
  const { passports } = useVault();
  const [selectedId, setSelectedId] = useState(useTrip()?.travelerIds[0]);
  const passport = passports.find(({ id }) => id === selectedId) ?? passports[0];

  if (!template) {
    return (
      <Screen title={t('entry.forms')}>
        <ErrorState error={{ code: 'NOT_FOUND' }} />
      </Screen>
    );
  }
  return (
    <VaultScreen
      unlocksOnOpen={hasPassports}
      title={template.title[language]}
      headerActions={
        <HeaderButton
          icon="open-outline"
          label={t('declaration.openSite')}
          onPress={() => openUrl(template.officialUrl)}
        />
      }
    >
      <ScreenScrollView>
        <TravelerChips passports={passports} value={passport?.id} onChange={setSelectedId} />
        <DeclarationForm key={passport?.id} template={template} passport={passport} />
      </ScreenScrollView>
    </VaultScreen>
  );
}
