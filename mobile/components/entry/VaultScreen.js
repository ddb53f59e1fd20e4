import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppRuntime } from '../../contexts/AppContext.js';
import { useIsInForeground } from '../../hooks/useIsInForeground.js';
import { useVaultUnlock } from '../../services/vaultService.js';
import Screen from '../ui/Screen.js';

/**
 * A Screen that can show the vault's content, and so is hidden from the app switcher. With
 * `unlocksOnOpen`, it asks for biometrics or the passcode as it opens.
 */
export default function VaultScreen({ unlocksOnOpen, children, ...screenProps }) {
  const { vaultStore } = useAppRuntime();
  const unlockVault = useVaultUnlock();
  const isInForeground = useIsInForeground();

  const handleOpen = useEffectEvent(() => unlocksOnOpen && unlockVault());
  useEffect(() => {
    handleOpen();
    vaultStore.setState(({ screenCount }) => ({ screenCount: screenCount + 1 }));
    return () => vaultStore.setState(({ screenCount }) => ({ screenCount: screenCount - 1 }));
  }, [vaultStore]);

  return (
    <Screen {...screenProps}>
      <View style={[styles.content, !isInForeground && styles.hidden]}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // The first frame after a return is drawn before the vault relocks.
  hidden: { opacity: 0 },
});
