import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/useConnection.js';
import { useLocale } from '../../hooks/useLocale.js';
import { isRefusal } from '../../services/apiClient.js';
import { describeError } from '../../utils/errorMessages.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import Illustration from '../ui/Illustration.js';
import Row from '../ui/Row.js';
import ResultPanel from './ResultPanel.js';

/** Takes the place of a TranslationPanel, and says why there is no translation. */
export default function TranslationFailure({ error, onRetry }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const isOffline = !useIsOnline() && error.code === 'NETWORK_FAILED';

  return (
    <ResultPanel gap="md" background="warningTint">
      <Row gap="md">
        <Illustration name={isRefusal(error) ? 'thinking-face' : 'satellite-antenna'} />
        <AppText role="alert" style={styles.message}>
          {isOffline ? t('translator.offline') : describeError(error)}
        </AppText>
      </Row>
      <Row wraps>
        <Button
          isSmall
          variant="dark"
          icon="refresh"
          label={t('common.retry')}
          onPress={onRetry}
          style={styles.button}
        />
        <Button
          isSmall
          variant="light"
          label={t('phrasebook.browse')}
          onPress={() => navigation.setParams({ section: 'phrases' })}
          style={styles.button}
        />
      </Row>
    </ResultPanel>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1 },
  button: { flexGrow: 1 },
});
