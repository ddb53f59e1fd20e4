import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '../../hooks/useLocale.js';
import { colors, sizes, spacing } from '../../theme/index.js';
import AppText from './AppText.js';
import HeaderButton from './HeaderButton.js';
import Row from './Row.js';

export default function ScreenHeader({ title, actions, children }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <View style={[styles.header, { paddingTop: useSafeAreaInsets().top }]}>
      <Row gap="none" style={styles.bar}>
        <HeaderButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
        <AppText
          variant="heading"
          color="onPrimary"
          align="center"
          role="heading"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </AppText>
        <Row gap="none" style={styles.actions}>
          {actions}
        </Row>
      </Row>
      {children && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.primary },
  bar: { minHeight: sizes.header, paddingHorizontal: spacing.xs },
  title: { flex: 1 },
  actions: { minWidth: sizes.touchTarget },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
