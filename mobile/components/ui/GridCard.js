import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/index.js';
import AppText from './AppText.js';
import Card from './Card.js';
import IllustrationTile from './IllustrationTile.js';

/** A card for a wrapping row, two to a line. `gradient` is a name from the theme. */
export default function GridCard({ illustration, gradient, title, subtitle, onPress }) {
  return (
    <Card
      gap="xxs"
      aria-label={title}
      accessibilityHint={subtitle}
      onPress={onPress}
      style={styles.card}
    >
      <IllustrationTile
        name={illustration}
        gradient={gradient}
        size={52}
        illustrationSize={36}
        style={styles.artwork}
      />
      <AppText weight="bold">{title}</AppText>
      <AppText variant="caption" color="textSecondary">
        {subtitle}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexBasis: '40%', flexGrow: 1 },
  artwork: { marginBottom: spacing.sm },
});
