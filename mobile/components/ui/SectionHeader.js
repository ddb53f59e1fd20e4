import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/index.js';
import AppText from './AppText.js';
import Row from './Row.js';
import Touchable from './Touchable.js';

/** A heading with either a link, `action` as `{ label, onPress }`, or a `trailing` element. */
export default function SectionHeader({ title, action, trailing }) {
  return (
    <Row style={styles.header}>
      <AppText variant="heading" role="heading" style={styles.title}>
        {title}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress} hitSlop={spacing.card}>
          <AppText variant="bodyStrong" color="primaryText">
            {action.label}
          </AppText>
        </Touchable>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.xs },
  title: { flex: 1 },
});
