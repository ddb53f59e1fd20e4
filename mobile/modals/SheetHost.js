import { PortalProvider } from '@gorhom/portal';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SheetRegistrationContext } from '../contexts/SheetContext.js';

/** Draws the open sheets over `children`, and meanwhile hides `children` from TalkBack. */
export default function SheetHost({ children }) {
  const [sheetCount, setSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, []);

  return (
    <SheetRegistrationContext value={registerSheet}>
      <PortalProvider>
        <View
          // A view that is flattened only at times would detach the native screens at each change.
          collapsable={false}
          importantForAccessibility={sheetCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
      </PortalProvider>
    </SheetRegistrationContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
