import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/index.js';
import Column from './Column.js';
import Row from './Row.js';
import Skeleton from './Skeleton.js';

const TITLE_WIDTHS = ['80%', '65%', '74%', '55%'];

/** Rows with a thumbnail and text lines. Use `thumbnailRadius="pill"` for avatars. */
export default function ListSkeleton({
  rowCount = 6,
  thumbnailSize = 56,
  thumbnailRadius = 'thumbnail',
  style,
}) {
  return (
    <Column gap="xl" style={[styles.list, style]}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md" align="flex-start">
          <Skeleton width={thumbnailSize} height={thumbnailSize} radius={thumbnailRadius} />
          <Column flex={1}>
            <Skeleton width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} />
            <Skeleton width="38%" height={12} />
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.lg },
});
