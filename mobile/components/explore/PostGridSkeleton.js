import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme/index.js';
import Column from '../ui/Column.js';
import Row from '../ui/Row.js';
import Skeleton from '../ui/Skeleton.js';
import { POST_TILE_HEIGHT } from './PostTile.js';

const TITLE_WIDTHS = ['80%', '62%', '70%', '86%', '58%', '74%'];

export default function PostGridSkeleton() {
  return (
    <Row wraps style={styles.grid}>
      {TITLE_WIDTHS.map((titleWidth) => (
        <Column key={titleWidth} justify="flex-end" style={styles.tile}>
          <Skeleton width={titleWidth} />
          <Skeleton width="45%" height={12} />
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { padding: spacing.lg },
  tile: {
    width: '40%',
    height: POST_TILE_HEIGHT,
    flexGrow: 1,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
