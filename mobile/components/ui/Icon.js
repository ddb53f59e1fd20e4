import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '../../theme/index.js';

export default function Icon({ name, size = 22, color = 'primaryText', style }) {
  return <Ionicons name={name} size={size} color={colors[color]} style={style} aria-hidden />;
}
