import { StyleSheet } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { useDevice } from '../../../contexts/AppContext.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { spacing } from '../../../theme/index.js';
import Card from '../../ui/Card.js';
import IconButton from '../../ui/IconButton.js';
import ListRow from '../../ui/ListRow.js';
import Row from '../../ui/Row.js';

/** Rows that move up and down by button. `getRowProps(item)` returns a `key` and ListRow's props. */
export default function SortableRows({ items, getRowProps, onChange }) {
  const { t } = useLocale();
  const { haptics } = useDevice();

  function swapItems(index, otherIndex) {
    const sortedItems = [...items];
    sortedItems[index] = items[otherIndex];
    sortedItems[otherIndex] = items[index];
    haptics.playTap();
    onChange(sortedItems);
  }

  return (
    <Card gap="none" style={styles.card}>
      {items.map(getRowProps).map(({ key, ...rowProps }, index) => (
        <Animated.View key={key} layout={LinearTransition}>
          <ListRow
            {...rowProps}
            trailing={
              <Row gap="xs">
                <IconButton
                  icon="arrow-up"
                  background="primaryTint"
                  label={t('menuEditor.moveUp', { name: rowProps.title })}
                  disabled={index === 0}
                  onPress={() => swapItems(index, index - 1)}
                />
                <IconButton
                  icon="arrow-down"
                  background="primaryTint"
                  label={t('menuEditor.moveDown', { name: rowProps.title })}
                  disabled={index === items.length - 1}
                  onPress={() => swapItems(index, index + 1)}
                />
              </Row>
            }
          />
        </Animated.View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});
