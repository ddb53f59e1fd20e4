import { CURRENCIES } from '@majung/common/content/currencies.js';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme/index.js';
import Flag from '../ui/Flag.js';
import Row from '../ui/Row.js';

export default function PairFlags({ pair, size = 24 }) {
  return (
    <Row gap="none">
      <View style={styles.frame}>
        <Flag countryCode={CURRENCIES[pair.base].countryCode} size={size} />
      </View>
      <View style={[styles.frame, { marginLeft: -size / 2.5 }]}>
        <Flag countryCode={CURRENCIES[pair.quote].countryCode} size={size} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { padding: 1.5, borderRadius: radii.pill, backgroundColor: colors.surface },
});
