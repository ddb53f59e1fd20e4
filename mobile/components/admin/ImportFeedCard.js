import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/useConnection.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useImportRequest } from '../../services/importFeedService.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import Column from '../ui/Column.js';
import Divider from '../ui/Divider.js';
import Illustration from '../ui/Illustration.js';
import Notice from '../ui/Notice.js';
import Row from '../ui/Row.js';
import ImportFeedStatusTag from './ImportFeedStatusTag.js';

const ILLUSTRATION_BY_KIND = { rates: 'currency-exchange', weather: 'sun-behind-cloud' };

function FeedDetails({ feed: { url, feedFormat, status, lastSuccessAt, lastErrorAt, lastError } }) {
  const { t, formatInstant } = useLocale();
  const formatResultTime = (instant) => (instant ? formatInstant(instant) : t('importFeeds.none'));
  const valueByLabelKey = {
    // The path and the query can hold an API key.
    url: url.split(/[/?#]/)[2],
    format: t(`importFeeds.formats.${feedFormat}.name`),
    lastSuccess: formatResultTime(lastSuccessAt),
    lastError: formatResultTime(lastErrorAt),
  };
  return (
    <Column>
      {Object.entries(valueByLabelKey).map(([labelKey, value]) => (
        <Row key={labelKey} gap="lg">
          <AppText color="textSecondary">{t(`importFeeds.${labelKey}`)}</AppText>
          <AppText variant="bodyStrong" align="right" numberOfLines={1} style={styles.value}>
            {value}
          </AppText>
        </Row>
      ))}
      {lastError && (
        <Notice
          tone={status === 'failing' ? 'danger' : 'neutral'}
          icon="alert-circle-outline"
          message={t(`importFeeds.failureReasons.${lastError.reason}`, {
            httpStatus: lastError.httpStatus,
          })}
        />
      )}
    </Column>
  );
}

export default function ImportFeedCard({ feed }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { kind, status } = feed;
  const importRequest = useImportRequest(kind);
  const openForm = () => navigation.navigate('AdminFeedForm', { feed });

  return (
    <Card gap="md">
      <Row gap="md">
        <Illustration name={ILLUSTRATION_BY_KIND[kind]} />
        <Column gap="xxs" flex={1}>
          <Row justify="space-between" gap="xs" wraps>
            <AppText variant="subheading" role="heading">
              {t(`importFeeds.kinds.${kind}.title`)}
            </AppText>
            <ImportFeedStatusTag status={status} />
          </Row>
          <AppText variant="caption" color="textSecondary">
            {t(`importFeeds.kinds.${kind}.schedule`)}
          </AppText>
        </Column>
      </Row>
      <Divider />
      {status === 'unconfigured' ? (
        <>
          <AppText color="textSecondary">{t('importFeeds.unconfiguredMessage')}</AppText>
          <Button isSmall label={t('importFeeds.setUp')} onPress={openForm} />
        </>
      ) : (
        <>
          <FeedDetails feed={feed} />
          <Row>
            <Button
              isSmall
              flex={1}
              variant="secondary"
              label={t('common.edit')}
              onPress={openForm}
            />
            <Button
              isSmall
              flex={2}
              icon="cloud-download-outline"
              label={t('importFeeds.importNow')}
              disabled={!isOnline}
              isLoading={importRequest.isPending || status === 'importing'}
              onPress={importRequest.mutate}
            />
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
});
