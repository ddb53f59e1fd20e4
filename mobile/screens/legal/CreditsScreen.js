import { CREDIT_GROUPS } from '@majung/common/content/legal/credits.js';
import { useState } from 'react';
import CreditGroupCard from '../../components/legal/CreditGroupCard.js';
import AppText from '../../components/ui/AppText.js';
import Screen from '../../components/ui/Screen.js';
import ScreenIntroduction from '../../components/ui/ScreenIntroduction.js';
import ScreenScrollView from '../../components/ui/ScreenScrollView.js';
import { useExternalActions } from '../../hooks/useExternalActions.js';
import { useLocale } from '../../hooks/useLocale.js';
import Sheet from '../../modals/Sheet.js';

export default function CreditsScreen() {
  const { t } = useLocale();
  const { openUrl } = useExternalActions();
  const [selectedCredit, setSelectedCredit] = useState(null);

  function handleSelect(credit) {
    if (credit.license.url) openUrl(credit.license.url);
    else setSelectedCredit(credit);
  }

  return (
    <Screen title={t('credits.title')}>
      <ScreenScrollView>
        <ScreenIntroduction
          illustration="red-heart"
          headline={t('credits.headline')}
          description={t('credits.description')}
        />
        {CREDIT_GROUPS.map((group) => (
          <CreditGroupCard key={group.heading.en} group={group} onSelect={handleSelect} />
        ))}
      </ScreenScrollView>
      {selectedCredit && (
        <Sheet title={selectedCredit.name} onClose={() => setSelectedCredit(null)}>
          <AppText variant="bodyStrong">{selectedCredit.notice}</AppText>
          <AppText variant="caption" color="textSecondary">
            {selectedCredit.license.text}
          </AppText>
        </Sheet>
      )}
    </Screen>
  );
}
