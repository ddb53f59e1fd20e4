import { colors, sizes } from '@majung/mobile/theme/index.js';
import { Pressable } from 'react-native';
import { Circle, Ellipse, Path, Svg } from 'react-native-svg';

const SELECTED_SIZE = 54;

/** A pin whose tip is at `point`. */
export default function DrawnPin({ point, title, isSelected, onPress }) {
  const size = isSelected ? SELECTED_SIZE : sizes.touchTarget;
  return (
    <Pressable
      role="button"
      aria-label={title}
      aria-selected={isSelected}
      onPress={onPress}
      style={{
        position: 'absolute',
        left: point.x - size / 2,
        top: point.y - size,
        zIndex: Number(isSelected),
      }}
    >
      <Svg width={size} height={size} viewBox="0 0 44 44">
        <Ellipse cx={22} cy={41.5} rx={7} ry={2.5} fill={colors.text} opacity={0.2} />
        <Path
          d="M22 42C13 31 8 25 8 16a14 14 0 0 1 28 0c0 9-5 15-14 26Z"
          fill={isSelected ? colors.danger : colors.primaryText}
          stroke={colors.surface}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cx={22} cy={16} r={5} fill={colors.surface} />
      </Svg>
    </Pressable>
  );
}
