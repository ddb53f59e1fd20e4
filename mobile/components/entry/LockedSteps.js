import { useLocale } from '../../hooks/useLocale.js';
import { useVaultUnlock } from '../../services/vaultService.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import Column from '../ui/Column.js';
import IllustrationTile from '../ui/IllustrationTile.js';
import Row from '../ui/Row.js';

/** Replaces the checklist's passport and visa steps while the vault is locked. */
export default function LockedSteps() {
  const { t } = useLocale();
  const unlockVault = useVaultUnlock();
  return (
    <Card gap="md">
      <Row gap="md">
        <IllustrationTile name="locked-with-key" gradient="mint" size={56} />
        <Column gap="xxs" flex={1}>
          <AppText variant="subheading" role="heading">
            {t('checklist.lockedTitle')}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('checklist.lockedMessage')}
          </AppText>
        </Column>
      </Row>
      <Button isSmall icon="finger-print" label={t('checklist.unlock')} onPress={unlockVault} />
    </Card>
  );
}
