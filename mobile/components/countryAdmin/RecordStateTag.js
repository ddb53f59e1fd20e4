import { useLocale } from '../../hooks/useLocale.js';
import Tag from '../ui/Tag.js';

const TONE_BY_STATE = { edited: 'warning', added: 'info', deleted: 'danger' };

export default function RecordStateTag({ state }) {
  const { t } = useLocale();
  if (state === 'bundled') return null;
  return <Tag tone={TONE_BY_STATE[state]} label={t(`countryAdmin.states.${state}`)} />;
}
