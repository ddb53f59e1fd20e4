import { useNavigation } from '@react-navigation/native';
import { useIsOnline } from '../../hooks/useConnection.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useBusinessResubmission } from '../../services/businessService.js';
import Button from '../ui/Button.js';
import Column from '../ui/Column.js';
import Notice from '../ui/Notice.js';
import Row from '../ui/Row.js';

/** Tells an owner why customers cannot see `business`, with the way to resubmit or appeal. */
export default function ReviewStatusNotice({ business, onEditPress }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { id, status, statusNote } = business;
  const resubmission = useBusinessResubmission(id);
  const isOnline = useIsOnline();
  if (status === 'approved') return null;

  const lines = [
    t(`business.statusMessages.${status}`),
    statusNote && t('business.reason', { reason: statusNote }),
  ];
  return (
    <Column gap="md">
      <Notice
        tone={status === 'pending' ? 'warning' : 'danger'}
        icon={status === 'pending' ? 'hourglass-outline' : 'alert-circle-outline'}
        message={lines.filter(Boolean).join('\n')}
      />
      {status === 'rejected' && (
        <Row>
          {onEditPress && (
            <Button
              isSmall
              flex={1}
              variant="secondary"
              label={t('common.edit')}
              onPress={onEditPress}
            />
          )}
          <Button
            isSmall
            flex={2}
            label={t('business.resubmit')}
            disabled={!isOnline}
            isLoading={resubmission.isPending}
            onPress={resubmission.mutate}
          />
        </Row>
      )}
      {status === 'suspended' && (
        <Button
          isSmall
          variant="secondary"
          label={t('business.contact')}
          onPress={() => navigation.navigate('Feedback')}
        />
      )}
    </Column>
  );
}
