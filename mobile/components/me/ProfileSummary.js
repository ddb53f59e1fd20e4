import { getCountryName } from '@majung/common/rules/countryNames.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useSettings } from '../../state/settingsStore.js';
import AppText from '../ui/AppText.js';
import Avatar from '../ui/Avatar.js';
import Button from '../ui/Button.js';
import Column from '../ui/Column.js';
import Flag from '../ui/Flag.js';
import Icon from '../ui/Icon.js';
import Row from '../ui/Row.js';

function CountryLabel({ countryCode }) {
  const { language } = useLocale();
  return (
    <Row gap="xs" style={styles.country}>
      <Flag countryCode={countryCode} size={16} />
      <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.countryName}>
        {getCountryName(countryCode, language)}
      </AppText>
    </Row>
  );
}

export default function ProfileSummary({ account }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { homeCountry, currentCountry } = useSettings();
  return (
    <Row gap="md">
      <Avatar user={account} size={64} />
      <Column gap="xxs" flex={1}>
        <AppText variant="heading" numberOfLines={2}>
          {account.displayName}
        </AppText>
        <Row gap="xs" wraps>
          <CountryLabel countryCode={homeCountry} />
          <Icon name="arrow-forward" size={13} color="textSecondary" />
          <CountryLabel countryCode={currentCountry} />
        </Row>
      </Column>
      <Button
        variant="secondary"
        isSmall
        label={t('common.edit')}
        onPress={() => navigation.navigate('ProfileForm')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  country: { maxWidth: '100%' },
  countryName: { flexShrink: 1 },
});
