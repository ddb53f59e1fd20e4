import { joinLabels } from '../../utils/joinLabels.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import Chevron from '../ui/Chevron.js';
import Column from '../ui/Column.js';
import Row from '../ui/Row.js';
import Touchable from '../ui/Touchable.js';
import StorePhoto from './StorePhoto.js';

const DELETED_BUSINESS = { category: 'other', photo: null };

/** An order or a reservation in the customer's list. `children` sit below the pressable part. */
export default function HistoryCard({ record, tags, summary, details, onPress, children }) {
  return (
    <Card gap="md">
      <Touchable onPress={onPress}>
        <Row gap="md" align="flex-start">
          <StorePhoto business={record.business ?? DELETED_BUSINESS} size={64} />
          <Column gap="xs" flex={1}>
            <Row gap="xs" wraps>
              {tags}
            </Row>
            <AppText variant="subheading" numberOfLines={2}>
              {record.businessName}
            </AppText>
            <AppText numberOfLines={2}>{summary}</AppText>
            <AppText variant="caption" color="textSecondary">
              {joinLabels(details)}
            </AppText>
          </Column>
          <Chevron />
        </Row>
      </Touchable>
      {children}
    </Card>
  );
}
