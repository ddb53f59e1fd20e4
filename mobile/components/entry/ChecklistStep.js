import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/index.js';
import AppText from '../ui/AppText.js';
import Illustration from '../ui/Illustration.js';
import Row from '../ui/Row.js';
import RowGroup from '../ui/RowGroup.js';
import Tag from '../ui/Tag.js';

/** One card of the trip's checklist. `tag` holds Tag props. */
export default function ChecklistStep({ illustration, title, tag, children }) {
  return (
    <RowGroup>
      <Row wraps justify="space-between" style={styles.header}>
        <Row>
          <Illustration name={illustration} size={28} />
          <AppText variant="subheading" role="heading" style={styles.title}>
            {title}
          </AppText>
        </Row>
        {tag && <Tag {...tag} />}
      </Row>
      {children}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.md },
  title: { flexShrink: 1 },
});
