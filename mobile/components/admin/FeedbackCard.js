import { useIsOnline } from '../../hooks/useConnection.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useFeedbackStatusUpdate } from '../../services/adminService.js';
import { joinLabels } from '../../utils/joinLabels.js';
import AppText from '../ui/AppText.js';
import Avatar from '../ui/Avatar.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import Column from '../ui/Column.js';
import Row from '../ui/Row.js';
import Tag from '../ui/Tag.js';

const TONE_BY_CATEGORY = { idea: 'info', problem: 'warning', crash: 'danger', other: 'neutral' };
const NEXT_STATUSES = { new: ['read', 'done'], read: ['new', 'done'], done: ['new'] };

export default function FeedbackCard({ feedback, now }) {
  const { t, formatAge } = useLocale();
  const isOnline = useIsOnline();
  const { id, sender, category, text, appVersion, platform, status, createdAt } = feedback;
  const statusUpdate = useFeedbackStatusUpdate(id);
  const versionText = joinLabels([appVersion && `v${appVersion}`, platform]);

  return (
    <Card gap="md">
      <Row gap="md">
        <Avatar user={sender} size={38} />
        <Column gap="none" flex={1}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {sender?.displayName ?? t('admin.feedback.guest')}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatAge(createdAt, now)}
          </AppText>
        </Column>
        <Tag tone={TONE_BY_CATEGORY[category]} label={t(`feedback.categories.${category}`)} />
      </Row>
      <Column gap="xs">
        <AppText selectable>{text}</AppText>
        {Boolean(versionText) && (
          <AppText variant="caption" color="textSecondary">
            {versionText}
          </AppText>
        )}
      </Column>
      <Row wraps justify="flex-end">
        {NEXT_STATUSES[status].map((nextStatus) => (
          <Button
            key={nextStatus}
            isSmall
            variant={nextStatus === 'done' ? 'secondary' : 'text'}
            icon={nextStatus === 'done' ? 'checkmark' : undefined}
            label={t(`admin.feedback.markAs.${nextStatus}`)}
            disabled={!isOnline || statusUpdate.isPending}
            onPress={() => statusUpdate.mutate(nextStatus)}
          />
        ))}
      </Row>
    </Card>
  );
}
