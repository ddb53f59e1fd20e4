import { useContext, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useDevice } from '../../contexts/AppContext.js';
import { SheetContext } from '../../contexts/SheetContext.js';
import { colors, fontFamilies, MAX_FONT_SCALE, textVariants } from '../../theme/index.js';

/**
 * A sheet's content renders through a portal, so a new `value` arrives one render late. A local copy
 * keeps the input from reverting meanwhile, which would break Hangul composition.
 */
function PortalTextInput({ value, onChangeText, ...inputProps }) {
  const { SheetTextInput } = useDevice();
  const [localCopy, setLocalCopy] = useState({ value, text: value });
  if (localCopy.value !== value) setLocalCopy({ value, text: value });

  function handleChangeText(text) {
    setLocalCopy({ value, text });
    onChangeText(text);
  }
  return <SheetTextInput value={localCopy.text} onChangeText={handleChangeText} {...inputProps} />;
}

/** An unframed text input in the app's type. Inside a sheet, it moves the sheet with the keyboard. */
export default function AppTextInput({ variant = 'bodyLarge', style, ...inputProps }) {
  const Input = useContext(SheetContext) ? PortalTextInput : TextInput;
  const { fontSize, weight } = textVariants[variant];
  const baseStyle = {
    color: colors.text,
    fontFamily: fontFamilies.default[weight],
    fontSize,
  };
  return (
    <Input
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.iconMuted}
      selectionColor={colors.primary}
      textAlignVertical={inputProps.multiline ? 'top' : 'center'}
      style={[styles.input, baseStyle, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0 },
});
