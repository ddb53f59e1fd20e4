import AppText from '../ui/AppText.js';
import Icon from '../ui/Icon.js';
import Row from '../ui/Row.js';

/** A missing probability is a dash, never 0%. */
export default function PrecipitationLabel({ precipPct, style }) {
  return (
    <Row gap="xxs" style={style}>
      <Icon name="water" size={12} color="info" />
      <AppText variant="caption" color="info">
        {precipPct === null ? '–' : `${precipPct}%`}
      </AppText>
    </Row>
  );
}
