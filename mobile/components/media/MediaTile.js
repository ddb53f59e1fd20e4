import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../theme/index.js';
import Icon from '../ui/Icon.js';
import Touchable from '../ui/Touchable.js';

/** Frames a chosen picture. With `onRemove` it has a button in its corner. */
export default function MediaTile({ removeLabel, onRemove, style, children }) {
  return (
    <View style={[styles.tile, style]}>
      {children}
      {onRemove && (
        <Touchable aria-label={removeLabel} style={styles.removeButton} onPress={onRemove}>
          <View style={styles.removeCircle}>
            <Icon name="close" size={16} color="onDark" />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.skeleton,
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: 6,
  },
  removeCircle: { padding: 3, borderRadius: radii.pill, backgroundColor: colors.scrim },
});
