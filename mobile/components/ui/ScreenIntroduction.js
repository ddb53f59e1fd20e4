import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/index.js';
import AppText from './AppText.js';
import Column from './Column.js';
import Illustration from './Illustration.js';
import Row from './Row.js';

export default function ScreenIntroduction({ illustration, headline, description }) {
  return (
    <Row gap="lg" style={styles.container}>
      <Column gap="xs" flex={1}>
        <AppText variant="title" role="heading">
          {headline}
        </AppText>
        <AppText color="textSecondary">{description}</AppText>
      </Column>
      <Illustration name={illustration} size={64} />
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { marginVertical: spacing.sm },
});
