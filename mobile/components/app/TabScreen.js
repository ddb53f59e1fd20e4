import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../../theme/index.js';
import AppText from '../ui/AppText.js';
import Row from '../ui/Row.js';
import TabHeaderActions from './TabHeaderActions.js';

/** A tab's frame: the teal header with `title` or `headerContent` left and the app's actions right. */
export default function TabScreen({ title, headerContent, background = 'background', children }) {
  return (
    <View style={[styles.screen, { backgroundColor: colors[background] }]}>
      <View style={[styles.header, { paddingTop: useSafeAreaInsets().top }]}>
        <Row gap="none" style={styles.bar}>
          <Row flex={1}>
            {Boolean(title) && (
              <AppText
                variant="title"
                color="onPrimary"
                role="heading"
                numberOfLines={1}
                style={styles.title}
              >
                {title}
              </AppText>
            )}
            {headerContent}
          </Row>
          <TabHeaderActions />
        </Row>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { backgroundColor: colors.primary },
  title: { flexShrink: 1 },
  bar: { minHeight: sizes.header, paddingLeft: spacing.lg, paddingRight: spacing.xs },
});
