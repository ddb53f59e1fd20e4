import { formatCappedCount } from '@majung/common/rules/counts.js';
import { useLocale } from '../../hooks/useLocale.js';
import AppText from '../ui/AppText.js';
import Icon from '../ui/Icon.js';
import Row from '../ui/Row.js';

export default function ListingCounts({ listing }) {
  const { t } = useLocale();
  const commentTotal = listing.commentCount && formatCappedCount(listing.commentCount);
  const counts = [
    listing.type === 'travelInfo'
      ? { name: 'comment', icon: 'chatbox-outline', total: commentTotal }
      : { name: 'chat', icon: 'chatbubble-outline', total: listing.chatCount },
    {
      name: 'favorite',
      icon: listing.isFavorite ? 'heart' : 'heart-outline',
      total: listing.favoriteCount,
    },
  ].filter(({ total }) => Boolean(total));

  return (
    <Row>
      {counts.map(({ name, icon, total }) => (
        <Row key={name} gap="xxs" accessible aria-label={t(`listings.counts.${name}`, { total })}>
          <Icon name={icon} size={15} color={icon === 'heart' ? 'like' : 'textSecondary'} />
          <AppText variant="caption" color="textSecondary">
            {total}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}
