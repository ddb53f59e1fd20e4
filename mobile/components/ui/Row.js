import { View } from 'react-native';
import { spacing } from '../../theme/index.js';

/** Lays children out horizontally. `gap` is a spacing name. */
export default function Row({
  gap = 'sm',
  align = 'center',
  justify,
  wraps,
  flex,
  style,
  ...viewProps
}) {
  const layoutStyle = {
    flexDirection: 'row',
    flexWrap: wraps ? 'wrap' : 'nowrap',
    gap: spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex,
  };
  return <View style={[layoutStyle, style]} {...viewProps} />;
}
