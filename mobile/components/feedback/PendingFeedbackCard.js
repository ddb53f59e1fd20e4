import { useLocale } from '../../hooks/useLocale.js';
import { useStoreState } from '../../state/storeHooks.js';
import { writeQueueStore } from '../../state/writeQueueStore.js';
import { describeError } from '../../utils/errorMessages.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import Notice from '../ui/Notice.js';
import Row from '../ui/Row.js';
import Tag from '../ui/Tag.js';

/** Feedback in the write queue: waiting for a connection, or refused by the server. */
export default function PendingFeedbackCard({ write: { id, body, error } }) {
  const { t } = useLocale();
  const { removeWrite, setWriteError } = useStoreState(writeQueueStore);
  return (
    <Card>
      {error ? (
        <Notice tone="danger" icon="alert-circle-outline" message={describeError(error)} />
      ) : (
        <Row>
          <Tag tone="warning" icon="time-outline" label={t('feedback.waiting')} />
        </Row>
      )}
      <AppText selectable>{body.text}</AppText>
      {error && (
        <Row>
          <Button
            isSmall
            flex={1}
            variant="dangerTint"
            label={t('discard.confirm')}
            onPress={() => removeWrite(id)}
          />
          <Button
            isSmall
            flex={1}
            variant="secondary"
            label={t('common.retry')}
            onPress={() => setWriteError(id, null)}
          />
        </Row>
      )}
    </Card>
  );
}
