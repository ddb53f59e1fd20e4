import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/index.js';
import Column from '../ui/Column.js';
import Skeleton from '../ui/Skeleton.js';

const BUBBLE_WIDTHS = ['62%', '48%', '70%', '58%', '36%', '44%'];

export default function ConversationSkeleton() {
  return (
    <Column flex={1} gap="md" justify="flex-end" style={styles.bubbles}>
      {BUBBLE_WIDTHS.map((width, index) => (
        <Skeleton
          key={width}
          width={width}
          height={42}
          radius="bubble"
          style={index % 2 === 1 && styles.ownBubble}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  bubbles: { padding: spacing.lg, paddingBottom: spacing.xxl },
  ownBubble: { alignSelf: 'flex-end' },
});
