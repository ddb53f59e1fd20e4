import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme/index.js';
import AppText from './AppText.js';
import Flag from './Flag.js';
import Icon from './Icon.js';
import Illustration from './Illustration.js';
import Touchable from './Touchable.js';

const HIT_SLOP = (sizes.touchTarget - sizes.chip) / 2;
const PALETTES = {
  default: { background: 'surface', border: 'border', foreground: 'text' },
  defaultSelected: { background: 'primaryDark', border: 'primaryDark', foreground: 'onDark' },
  overlay: { background: 'translucentDark', border: 'translucentFaint', foreground: 'onDark' },
  overlaySelected: { background: 'surface', border: 'surface', foreground: 'text' },
};

/** `variant` is `overlay` over a photo. `hasMenu` marks a chip that opens a sheet. */
export default function Chip({
  label,
  icon,
  illustration,
  countryCode,
  isSelected,
  hasMenu,
  variant = 'default',
  style,
  ...touchableProps
}) {
  const { background, border, foreground } = PALETTES[isSelected ? `${variant}Selected` : variant];
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      hitSlop={HIT_SLOP}
      style={[
        styles.chip,
        { backgroundColor: colors[background], borderColor: colors[border] },
        (countryCode || illustration) && styles.chipWithImage,
        style,
      ]}
      {...touchableProps}
    >
      {countryCode && <Flag countryCode={countryCode} />}
      {illustration && <Illustration name={illustration} size={20} />}
      {icon && <Icon name={icon} size={16} color={foreground} />}
      <AppText variant="captionStrong" color={foreground} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {hasMenu && <Icon name="chevron-down" size={14} color={foreground} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.card,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  chipWithImage: { paddingLeft: spacing.sm, paddingRight: spacing.md },
  label: { flexShrink: 1 },
});
