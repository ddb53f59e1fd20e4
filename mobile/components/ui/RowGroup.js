import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import Card from './Card.js';
import Divider from './Divider.js';

/** A card whose children are separated by dividers. */
export default function RowGroup({ children, style }) {
  return (
    <Card gap="none" style={[styles.card, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
