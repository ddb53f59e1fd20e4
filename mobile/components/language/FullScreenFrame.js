import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocale } from '../../hooks/useLocale.js';
import { colors, sizes, spacing } from '../../theme/index.js';
import IconButton from '../ui/IconButton.js';
import Row from '../ui/Row.js';

/** A white screen without the teal header: a close button, `headerContent` and the content. */
export default function FullScreenFrame({ headerContent, children }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <View style={[styles.screen, { paddingTop: useSafeAreaInsets().top }]}>
      <Row style={styles.header}>
        <IconButton
          icon="close"
          size={26}
          color="textSecondary"
          label={t('common.close')}
          onPress={navigation.goBack}
        />
        {headerContent}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  header: { minHeight: sizes.header, paddingLeft: spacing.xs, paddingRight: spacing.lg },
});
