import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/index.js';
import Column from '../ui/Column.js';
import Row from '../ui/Row.js';
import Skeleton from '../ui/Skeleton.js';
import { MARKET_THUMBNAIL_SIZE } from './rows/MarketRow.js';

const TITLE_WIDTHS = ['85%', '65%', '78%', '58%', '72%', '62%'];
const MARKET_LAYOUT = { thumbnailSize: MARKET_THUMBNAIL_SIZE, flexDirection: 'row' };
const LAYOUT_BY_TYPE = {
  travelInfo: { thumbnailSize: 80, flexDirection: 'row-reverse' },
  job: { thumbnailSize: 64, flexDirection: 'row-reverse' },
  meetup: { thumbnailSize: 60, flexDirection: 'row' },
};

/** Rows in the shape of the section `type`. */
export default function ListingListSkeleton({ type }) {
  const { thumbnailSize, flexDirection } = LAYOUT_BY_TYPE[type] ?? MARKET_LAYOUT;
  return TITLE_WIDTHS.map((titleWidth) => (
    <Row key={titleWidth} gap="card" align="flex-start" style={[styles.row, { flexDirection }]}>
      <Skeleton width={thumbnailSize} height={thumbnailSize} radius="thumbnail" />
      <Column flex={1} gap="md">
        <Skeleton width={titleWidth} height={16} />
        <Skeleton width="45%" height={12} />
        <Skeleton width="30%" height={16} />
      </Column>
    </Row>
  ));
}

const styles = StyleSheet.create({ row: { padding: spacing.lg } });
