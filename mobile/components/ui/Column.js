import { View } from 'react-native';
import { spacing } from '../../theme/index.js';

/** Lays children out vertically. `gap` is a spacing name. */
export default function Column({ gap = 'sm', align, justify, flex, style, ...viewProps }) {
  const layoutStyle = { gap: spacing[gap], alignItems: align, justifyContent: justify, flex };
  return <View style={[layoutStyle, style]} {...viewProps} />;
}
