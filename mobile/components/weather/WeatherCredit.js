import { StyleSheet } from 'react-native';
import { useExternalActions } from '../../hooks/useExternalActions.js';
import { useLocale } from '../../hooks/useLocale.js';
import { spacing } from '../../theme/index.js';
import AppText from '../ui/AppText.js';
import Touchable from '../ui/Touchable.js';

const PROVIDER_URL = 'https://open-meteo.com/';

/** The data's licence, CC BY 4.0, requires this link beside every forecast. */
export default function WeatherCredit({ style }) {
  const { t } = useLocale();
  const { openUrl } = useExternalActions();
  return (
    <Touchable role="link" hitSlop={spacing.lg} onPress={() => openUrl(PROVIDER_URL)} style={style}>
      <AppText variant="label" weight="regular" color="textSecondary" style={styles.label}>
        {t('weather.credit')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  label: { textDecorationLine: 'underline' },
});
