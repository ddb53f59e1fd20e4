import { Children } from 'react';
import { Text } from 'react-native';
import {
  colors,
  fontFamilies,
  MAX_FONT_SCALE,
  TALL_SCRIPT_LINE_HEIGHT_RATIO,
  textVariants,
} from '../../theme/index.js';

// The Thai range excludes the baht sign, U+0E3F.
const THAI_LETTER_PATTERN = /[\u0E01-\u0E30]/;
const LAO_LETTER_PATTERN = /[\u0E81-\u0EB0]/;
const HANGUL_RUN_PATTERN = /([가-힣]+)/;

function detectScript(children) {
  const text = [children]
    .flat()
    .filter((child) => typeof child === 'string')
    .join('');
  if (THAI_LETTER_PATTERN.test(text)) return 'th';
  return LAO_LETTER_PATTERN.test(text) ? 'lo' : 'default';
}

/** The Thai and Lao fonts have no Hangul, so its runs get `fontFamily`. */
function applyHangulFont(children, fontFamily) {
  const renderRun = (run, index) =>
    HANGUL_RUN_PATTERN.test(run) ? (
      <Text key={index} style={{ fontFamily }}>
        {run}
      </Text>
    ) : (
      run
    );
  return Children.map(children, (child) =>
    typeof child === 'string' ? child.split(HANGUL_RUN_PATTERN).map(renderRun) : child,
  );
}

/**
 * All text. `variant`, `color` and `weight` are names from the theme. `isNumeric` selects tabular
 * figures. Thai and Lao text gets its own font and line height.
 */
export default function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isNumeric,
  style,
  children,
  ...textProps
}) {
  const { fontSize, lineHeight, weight: variantWeight } = textVariants[variant];
  const fontWeight = weight ?? variantWeight;
  const script = detectScript(children);
  const baseStyle = {
    color: colors[color],
    fontFamily: fontFamilies[script][fontWeight],
    fontSize,
    lineHeight:
      script === 'default' ? lineHeight : Math.ceil(fontSize * TALL_SCRIPT_LINE_HEIGHT_RATIO),
    textAlign: align,
    fontVariant: isNumeric ? ['tabular-nums'] : undefined,
  };
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      lineBreakStrategyIOS="hangul-word"
      style={[baseStyle, style]}
      {...textProps}
    >
      {script === 'default'
        ? children
        : applyHangulFont(children, fontFamilies.default[fontWeight])}
    </Text>
  );
}
