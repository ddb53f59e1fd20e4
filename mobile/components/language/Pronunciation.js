import AppText from '../ui/AppText.js';
import Column from '../ui/Column.js';

/** The Hangul pronunciation over the romanization, as far as `phrase` has them. */
export default function Pronunciation({ phrase: { phonetic, phoneticHangul }, align }) {
  if (!phonetic) return null;
  return (
    <Column gap="xxs">
      {Boolean(phoneticHangul) && (
        <AppText variant="bodyLarge" weight="semibold" color="primaryText" align={align}>
          {phoneticHangul}
        </AppText>
      )}
      <AppText variant="caption" color="textSecondary" align={align}>
        {phonetic}
      </AppText>
    </Column>
  );
}
