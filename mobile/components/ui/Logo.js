import { Path, Svg } from 'react-native-svg';
import { colors } from '../../theme/index.js';
import { LOGO_MARK_PATH, LOGO_MARK_SIZE } from '../../theme/logoMark.js';
import AppText from './AppText.js';
import Row from './Row.js';

export default function Logo({ size = 28 }) {
  const wordmarkStyle = {
    fontSize: size * 0.9,
    lineHeight: size * 1.2,
    letterSpacing: size * -0.025,
  };
  return (
    <Row style={{ gap: size * 0.22 }} accessible role="img" aria-label="Majung">
      <Svg width={size} height={size} viewBox={`0 0 ${LOGO_MARK_SIZE} ${LOGO_MARK_SIZE}`}>
        <Path d={LOGO_MARK_PATH} fill={colors.onDark} fillRule="evenodd" />
      </Svg>
      <AppText variant="title" color="onDark" allowFontScaling={false} style={wordmarkStyle}>
        majung
      </AppText>
    </Row>
  );
}
