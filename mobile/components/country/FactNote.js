import { useLocale } from '../../hooks/useLocale.js';
import AppText from '../ui/AppText.js';

/** A fact's optional `{ ko, en }` note. */
export default function FactNote({ note }) {
  const { language } = useLocale();
  if (!note) return null;
  return (
    <AppText variant="caption" color="textSecondary">
      {note[language]}
    </AppText>
  );
}
