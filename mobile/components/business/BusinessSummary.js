import { View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { joinLabels } from '../../utils/joinLabels.js';
import StorePhoto from '../stores/StorePhoto.js';
import AppText from '../ui/AppText.js';
import Chevron from '../ui/Chevron.js';
import Column from '../ui/Column.js';
import Row from '../ui/Row.js';
import Tag from '../ui/Tag.js';
import Touchable from '../ui/Touchable.js';

const TONE_BY_STATUS = {
  pending: 'warning',
  approved: 'primary',
  rejected: 'danger',
  suspended: 'danger',
};

/** A store's photo, name and status. With `onPress`, it is a row that opens the store. */
export default function BusinessSummary({ business, onPress }) {
  const { t } = useLocale();
  const { name, category, address, status, isPaused } = business;
  const Container = onPress ? Touchable : View;

  return (
    <Container onPress={onPress}>
      <Row gap="md">
        <StorePhoto business={business} size={72} />
        <Column gap="xs" flex={1}>
          <AppText variant="subheading" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {joinLabels([t(`storeCategories.${category}`), address])}
          </AppText>
          <Row gap="xs" wraps>
            <Tag label={t(`business.statuses.${status}`)} tone={TONE_BY_STATUS[status]} />
            {isPaused && <Tag label={t('stores.paused')} tone="neutral" />}
          </Row>
        </Column>
        {onPress && <Chevron />}
      </Row>
    </Container>
  );
}
