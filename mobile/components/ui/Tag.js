import { StyleSheet } from 'react-native';
import { colors, radii, spacing, tones } from '../../theme/index.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Row from './Row.js';

export default function Tag({ label, icon, tone = 'primary', style }) {
  const { foreground, background } = tones[tone];
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <AppText variant="label" color={foreground} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: radii.tag },
  label: { flexShrink: 1 },
});
