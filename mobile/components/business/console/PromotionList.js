import { getZonedDate } from '@majung/common/rules/timeZones.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../../hooks/useLocale.js';
import { useNow } from '../../../hooks/useNow.js';
import { usePromotions } from '../../../services/businessService.js';
import { spacing } from '../../../theme/index.js';
import AppText from '../../ui/AppText.js';
import Card from '../../ui/Card.js';
import Chevron from '../../ui/Chevron.js';
import Column from '../../ui/Column.js';
import IllustrationTile from '../../ui/IllustrationTile.js';
import Notice from '../../ui/Notice.js';
import PagedList from '../../ui/PagedList.js';
import Row from '../../ui/Row.js';
import Tag from '../../ui/Tag.js';

const APPEARANCE_BY_PHASE = {
  running: { tone: 'strong', gradient: 'peach' },
  scheduled: { tone: 'info', gradient: 'sky' },
  ended: { tone: 'neutral', gradient: 'sand' },
};

function getPromotionPhase({ startDate, endDate }, today) {
  if (endDate < today) return 'ended';
  return startDate > today ? 'scheduled' : 'running';
}

function PromotionCard({ promotion, today, onPress }) {
  const { t, formatDate } = useLocale();
  const phase = getPromotionPhase(promotion, today);
  const { tone, gradient } = APPEARANCE_BY_PHASE[phase];
  return (
    <Card onPress={onPress}>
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
    </Card>
  );
}

export default function PromotionList({ business: { id, timeZone } }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const today = getZonedDate(useNow(), timeZone);
  return (
    <PagedList
      query={usePromotions(id)}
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
          today={today}
          onPress={() => navigation.navigate('PromotionForm', { id, promotionId: item.id })}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.md },
});
