import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme/index.js';
import Column from '../ui/Column.js';
import Skeleton from '../ui/Skeleton.js';

const LABEL_WIDTHS = ['24%', '36%', '20%', '30%', '26%'];

/** Labeled fields, for a form that waits for its record. */
export default function FormSkeleton() {
  return (
    <Column gap="lg" style={styles.page}>
      {LABEL_WIDTHS.map((labelWidth) => (
        <Column key={labelWidth}>
          <Skeleton width={labelWidth} height={12} />
          <View style={styles.field}>
            <Skeleton width="55%" />
          </View>
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { padding: spacing.lg },
  field: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.surface },
});
