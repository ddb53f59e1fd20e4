import { useLocale } from '../../hooks/useLocale.js';
import Tag from '../ui/Tag.js';

export default function TopicTag({ topic }) {
  const { t } = useLocale();
  if (!topic) return null;
  return (
    <Tag
      tone={topic === 'question' ? 'info' : 'primary'}
      label={t(`listingFields.topic.values.${topic}`)}
    />
  );
}
