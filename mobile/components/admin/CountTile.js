import { groupDigits } from '@majung/common/rules/money.js';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/index.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import IllustrationTile from '../ui/IllustrationTile.js';

/** A count of what waits for an admin. `gradient` is a name from the theme. */
export default function CountTile({ illustration, gradient, count, label, onPress }) {
  return (
    <Card aria-label={`${label}, ${count}`} gap="xs" onPress={onPress} style={styles.tile}>
      <IllustrationTile name={illustration} gradient={gradient} illustrationSize={32} />
      <AppText variant="title" color={count > 0 ? 'text' : 'textSecondary'} isNumeric>
        {groupDigits(count)}
      </AppText>
      <AppText variant="captionStrong" color="textSecondary" align="center">
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', paddingHorizontal: spacing.xs },
});
