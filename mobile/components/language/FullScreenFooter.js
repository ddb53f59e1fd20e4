import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../theme/index.js';
import Column from '../ui/Column.js';

/** The buttons at the bottom of a FullScreenFrame, clear of the home bar. */
export default function FullScreenFooter({ background = 'surface', children }) {
  const style = {
    padding: spacing.lg,
    paddingBottom: useSafeAreaInsets().bottom + spacing.md,
    backgroundColor: colors[background],
  };
  return (
    <Column gap="md" style={style}>
      {children}
    </Column>
  );
}
