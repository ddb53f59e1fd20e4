import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../contexts/AppContext.js';
import { avatarPalettes, colors, radii } from '../../theme/index.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

function selectPalette(displayName) {
  const codePointSum = [...displayName].reduce(
    (sum, character) => sum + character.codePointAt(0),
    0,
  );
  return avatarPalettes[codePointSum % avatarPalettes.length];
}

/** `user` is `{ displayName, avatarMediaId }`, or null for a guest or a deleted user. */
export default function Avatar({ user, size = 44 }) {
  const { apiUrl } = useDevice().transport;
  const circleStyle = [styles.circle, { width: size, height: size }];
  if (!user) {
    return (
      <View style={circleStyle}>
        <Icon name="person" size={size / 2} color="iconMuted" />
      </View>
    );
  }

  const { color, backgroundColor } = selectPalette(user.displayName);
  return (
    <View style={[circleStyle, { backgroundColor }]} aria-hidden>
      <AppText
        weight="bold"
        allowFontScaling={false}
        style={{ color, fontSize: size * 0.4, lineHeight: size * 0.6 }}
      >
        {[...user.displayName][0].toUpperCase()}
      </AppText>
      {user.avatarMediaId && (
        <Image
          source={`${apiUrl}/media/${user.avatarMediaId}/thumbnail`}
          recyclingKey={user.avatarMediaId}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
});
