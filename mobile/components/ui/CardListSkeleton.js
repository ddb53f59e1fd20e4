import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/index.js';
import Card from './Card.js';
import Column from './Column.js';
import Row from './Row.js';
import Skeleton from './Skeleton.js';

const TITLE_WIDTHS = ['55%', '42%', '64%', '48%'];

/** Cards with a thumbnail, two text lines and a tag. Use `thumbnailRadius="pill"` for avatars. */
export default function CardListSkeleton({ thumbnailSize = 64, thumbnailRadius = 'thumbnail' }) {
  return (
    <Column gap="md" style={styles.page}>
      {TITLE_WIDTHS.map((titleWidth) => (
        <Card key={titleWidth}>
          <Row gap="md">
            <Skeleton width={thumbnailSize} height={thumbnailSize} radius={thumbnailRadius} />
            <Column flex={1}>
              <Skeleton width={titleWidth} height={16} />
              <Skeleton width="80%" height={12} />
              <Skeleton width={56} height={16} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { padding: spacing.lg },
});
