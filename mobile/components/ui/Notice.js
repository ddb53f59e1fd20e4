import { StyleSheet } from 'react-native';
import { colors, radii, spacing, tones } from '../../theme/index.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Row from './Row.js';
import Touchable from './Touchable.js';

/** A tinted message with an optional `action`, `{ label, onPress }`. A banner spans the screen. */
export default function Notice({
  message,
  icon = 'information-circle-outline',
  tone = 'warning',
  action,
  isBanner,
  style,
}) {
  const { foreground, background } = tones[tone];
  return (
    <Row
      style={[
        isBanner ? styles.banner : styles.notice,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      <Icon name={icon} size={18} color={foreground} />
      <AppText
        variant={isBanner ? 'captionStrong' : 'caption'}
        color={foreground}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress} hitSlop={spacing.card}>
          <AppText
            variant="captionStrong"
            weight="bold"
            color={foreground}
            style={styles.actionLabel}
          >
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.thumbnail },
  banner: { paddingHorizontal: spacing.lg, paddingVertical: 10 },
  message: { flex: 1 },
  actionLabel: { textDecorationLine: 'underline' },
});
