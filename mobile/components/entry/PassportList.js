import { MAX_PASSPORT_COUNT } from '@majung/common/schemas/passportSchemas.js';
import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale.js';
import { useVault } from '../../state/vaultStore.js';
import Button from '../ui/Button.js';
import Icon from '../ui/Icon.js';
import Notice from '../ui/Notice.js';
import SectionHeader from '../ui/SectionHeader.js';
import Touchable from '../ui/Touchable.js';
import PassportCard from './PassportCard.js';
import VaultAccessCard from './VaultAccessCard.js';

export default function PassportList() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { passports, lockVault } = useVault();
  const hasPassports = passports.length > 0;
  return (
    <>
      <SectionHeader
        title={t('vault.title')}
        action={hasPassports && { label: t('vault.lock'), onPress: lockVault }}
      />
      {!hasPassports && <VaultAccessCard offersPassportForm />}
      {passports.map((passport) => (
        <Touchable
          key={passport.id}
          onPress={() => navigation.navigate('PassportForm', { id: passport.id })}
        >
          <PassportCard
            passport={passport}
            trailing={<Icon name="chevron-forward" size={18} color="onDark" />}
          />
        </Touchable>
      ))}
      {hasPassports && passports.length < MAX_PASSPORT_COUNT && (
        <Button
          isSmall
          variant="secondary"
          icon="add"
          label={t('vault.addPassport')}
          onPress={() => navigation.navigate('PassportForm')}
        />
      )}
      {passports.length === MAX_PASSPORT_COUNT && (
        <Notice tone="neutral" message={t('vault.full', { maximum: MAX_PASSPORT_COUNT })} />
      )}
    </>
  );
}
