import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDevice } from '../../contexts/AppContext.js';
import { gradients, spacing } from '../../theme/index.js';
import { reelStyles } from './reelStyles.js';

/** Puts `children` over the top of a reel, and makes the status bar light while it is focused. */
export default function ReelHeader({ children }) {
  const { StatusBar } = useDevice();
  const isFocused = useIsFocused();
  return (
    <View style={[reelStyles.passThrough, styles.header, { paddingTop: useSafeAreaInsets().top }]}>
      {isFocused && <StatusBar style="light" />}
      <LinearGradient colors={gradients.topScrim} style={reelStyles.centeredOverlay} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, width: '100%', paddingBottom: 2 * spacing.xxl },
});
