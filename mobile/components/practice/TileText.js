import { useShortPronunciation } from '../../hooks/useShortPronunciation.js';
import AppText from '../ui/AppText.js';

/** `text` in the local script over the pronunciation in `source`, a phrase or a word. */
export default function TileText({ text, source }) {
  return (
    <>
      <AppText variant="subheading" weight="semibold" align="center">
        {text}
      </AppText>
      <AppText variant="caption" color="primaryText" align="center">
        {useShortPronunciation(source)}
      </AppText>
    </>
  );
}
