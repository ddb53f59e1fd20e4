import { Pressable, StyleSheet } from 'react-native';

/** The base of everything that can be tapped. `onPress` receives no event. */
export default function Touchable({
  role = 'button',
  onPress,
  disabled,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress?.()}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
