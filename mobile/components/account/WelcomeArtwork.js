import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../../theme/index.js';
import AppText from '../ui/AppText.js';
import Illustration from '../ui/Illustration.js';

export default function WelcomeArtwork({ size }) {
  return (
    <View style={[styles.halo, { width: size, height: size }]} aria-hidden>
      <Illustration name="globe-showing-asia-australia" size={size * 0.7} />
      <Illustration name="airplane" size={size * 0.3} style={styles.airplane} />
      <Illustration name="steaming-bowl" size={size * 0.27} style={styles.bowl} />
      <Illustration name="luggage" size={size * 0.28} style={styles.luggage} />
      <View style={styles.greeting}>
        <AppText weight="bold" allowFontScaling={false}>
          สวัสดี
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.translucentFaint,
  },
  airplane: { position: 'absolute', top: 0, right: '-6%' },
  bowl: { position: 'absolute', bottom: '14%', left: '-8%' },
  luggage: { position: 'absolute', bottom: '4%', right: '-6%' },
  greeting: {
    position: 'absolute',
    top: '10%',
    left: '-14%',
    paddingHorizontal: spacing.card,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
});
