import { formatCappedCount } from '@majung/common/rules/counts.js';
import { StyleSheet } from 'react-native';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import IllustrationTile from '../ui/IllustrationTile.js';
import Row from '../ui/Row.js';

/** A count of what waits for an admin, two to a line. `gradient` is a name from the theme. */
export default function CountTile({ illustration, gradient, count, label, onPress }) {
  const countText = formatCappedCount(count);
  return (
    <Card aria-label={`${label}, ${countText}`} onPress={onPress} style={styles.tile}>
      <Row wraps justify="space-between">
        <IllustrationTile name={illustration} gradient={gradient} size={44} />
        <AppText variant="headline" color={count > 0 ? 'primaryText' : 'textSecondary'} isNumeric>
          {countText}
        </AppText>
      </Row>
      <AppText variant="bodyStrong" color={count > 0 ? 'text' : 'textSecondary'}>
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flexBasis: '40%', flexGrow: 1 } });
