import { countDaysBetween } from '@majung/common/rules/dates.js';
import { getZonedDate } from '@majung/common/rules/timeZones.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../../hooks/useLocale.js';
import { useNow } from '../../../hooks/useNow.js';
import { usePromotions } from '../../../services/businessService.js';
import { spacing } from '../../../theme/index.js';
import StorePhoto from '../../stores/StorePhoto.js';
import AppText from '../../ui/AppText.js';
import Card from '../../ui/Card.js';
import CardListSkeleton from '../../ui/CardListSkeleton.js';
import Chevron from '../../ui/Chevron.js';
import Column from '../../ui/Column.js';
import IllustrationTile from '../../ui/IllustrationTile.js';
import Notice from '../../ui/Notice.js';
import PagedList from '../../ui/PagedList.js';
import ProgressBar from '../../ui/ProgressBar.js';
import Row from '../../ui/Row.js';
import Tag from '../../ui/Tag.js';

const APPEARANCE_BY_PHASE = {
  running: { tone: 'primary', gradient: 'peach' },
  scheduled: { tone: 'info', gradient: 'sky' },
  ended: { tone: 'neutral', gradient: 'sand' },
};

function getPromotionPhase({ startDate, endDate }, today) {
  if (endDate < today) return 'ended';
  return startDate > today ? 'scheduled' : 'running';
}

function PromotionProgress({ promotion: { startDate, endDate }, today }) {
  const { t } = useLocale();
  const totalDayCount = countDaysBetween(startDate, endDate) + 1;
  const remainingDayCount = countDaysBetween(today, endDate);
  const label =
    remainingDayCount === 0
      ? t('promotions.endsToday')
      : t('promotions.daysLeft', { count: remainingDayCount });
  return (
    <Row gap="md">
      <Column flex={1}>
        <ProgressBar progress={1 - remainingDayCount / totalDayCount} label={label} />
      </Column>
      <AppText variant="captionStrong" color="primaryText">
        {label}
      </AppText>
    </Row>
  );
}

/** A running promotion also shows the store's photo as the list labels it, and the days left. */
function PromotionCard({ promotion, business, today, onPress }) {
  const { t, formatDate } = useLocale();
  const phase = getPromotionPhase(promotion, today);
  const { tone, gradient } = APPEARANCE_BY_PHASE[phase];
  return (
    <Card gap="none" style={styles.card} onPress={onPress}>
      {phase === 'running' && (
        <>
          <StorePhoto business={business} />
          <Tag tone="strong" label={t('stores.promoted')} style={styles.overPhoto} />
        </>
      )}
      <Column gap="md" style={styles.body}>
        <Row gap="md">
          <IllustrationTile name="megaphone" gradient={gradient} />
          <Column gap="xs" flex={1}>
            <AppText variant="bodyStrong">{promotion.text}</AppText>
            <Row wraps>
              <Tag label={t(`promotions.phases.${phase}`)} tone={tone} />
              <AppText variant="caption" color="textSecondary">
                {`${formatDate(promotion.startDate, 'monthDay')} – ${formatDate(promotion.endDate, 'monthDay')}`}
              </AppText>
            </Row>
          </Column>
          <Chevron />
        </Row>
        {phase === 'running' && <PromotionProgress promotion={promotion} today={today} />}
      </Column>
    </Card>
  );
}

export default function PromotionList({ business }) {
  const { t } = useLocale();
  const { id, timeZone } = business;
  const navigation = useNavigation();
  const today = getZonedDate(useNow(), timeZone);
  return (
    <PagedList
      query={usePromotions(id)}
      skeleton={<CardListSkeleton />}
      header={
        <Notice
          tone="primary"
          icon="trending-up"
          message={t('promotions.benefit')}
          style={styles.header}
        />
      }
      emptyState={{
        illustration: 'megaphone',
        title: t('promotions.emptyTitle'),
        message: t('promotions.emptyMessage'),
      }}
      renderItem={({ item }) => (
        <PromotionCard
          promotion={item}
          business={business}
          today={today}
          onPress={() => navigation.navigate('PromotionForm', { id, promotionId: item.id })}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.md },
  card: { padding: 0, overflow: 'hidden' },
  body: { padding: spacing.card },
  overPhoto: { position: 'absolute', top: spacing.sm, left: spacing.sm },
});
