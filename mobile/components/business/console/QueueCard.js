import { StyleSheet } from 'react-native';
import { colors } from '../../../theme/index.js';
import Card from '../../ui/Card.js';

/** The card of an order or a reservation, outlined while it awaits an answer. */
export default function QueueCard({ isNew, ...cardProps }) {
  return <Card gap="md" style={isNew && styles.newCard} {...cardProps} />;
}

const styles = StyleSheet.create({
  newCard: { borderWidth: 2, borderColor: colors.primary },
});
