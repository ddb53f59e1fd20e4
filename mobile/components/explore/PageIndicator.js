import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme/index.js';
import Row from '../ui/Row.js';

const DOT_SIZE = 6;

export default function PageIndicator({ pageCount, activeIndex }) {
  return (
    <Row gap="xs" aria-hidden>
      {Array.from({ length: pageCount }, (_, index) => (
        <View key={index} style={[styles.dot, index === activeIndex && styles.activeDot]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.translucentLight,
  },
  activeDot: { width: 3 * DOT_SIZE, backgroundColor: colors.onDark },
});
