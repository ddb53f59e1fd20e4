import { StyleSheet } from 'react-native';
import { colors } from '../../theme/index.js';

export const reelStyles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.darkSurface },
  /** Covers its parent and lets touches through. */
  centeredOverlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  /** Only the children take touches; the space between them belongs to the media below. */
  passThrough: { pointerEvents: 'box-none' },
  textShadow: {
    textShadowColor: colors.scrim,
    textShadowOffset: { width: 0, height: 1 },
    textShadowRadius: 3,
  },
});
