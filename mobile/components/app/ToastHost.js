import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { colors, radii, shadows, sizes, spacing } from '../../theme/index.js';
import AppText from '../ui/AppText.js';
import Icon from '../ui/Icon.js';
import Row from '../ui/Row.js';

function renderToast({ text1: message, isVisible }, icon, iconColor) {
  if (!message) return null;
  return (
    <Row style={styles.toast} aria-hidden={!isVisible}>
      <Icon name={icon} size={20} color={iconColor} />
      <AppText variant="bodyStrong" color="onDark" style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

const TOAST_RENDERERS = {
  success: (toast) => renderToast(toast, 'checkmark-circle', 'primary'),
  info: (toast) => renderToast(toast, 'information-circle', 'primaryLight'),
  error: (toast) => renderToast(toast, 'alert-circle', 'like'),
};

export default function ToastHost() {
  return (
    <Toast
      config={TOAST_RENDERERS}
      topOffset={useSafeAreaInsets().top + sizes.header + spacing.sm}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: '92%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.text,
    ...shadows.floating,
  },
  message: { flexShrink: 1 },
});
