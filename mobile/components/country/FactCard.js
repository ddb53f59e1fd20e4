import { StyleSheet } from 'react-native';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import Illustration from '../ui/Illustration.js';
import Row from '../ui/Row.js';
import VerificationTag from './VerificationTag.js';

export default function FactCard({ illustration, title, verification, children }) {
  return (
    <Card gap="md">
      <Row>
        <Illustration name={illustration} size={28} />
        <AppText variant="subheading" role="heading" style={styles.title}>
          {title}
        </AppText>
        {verification && <VerificationTag verification={verification} />}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
