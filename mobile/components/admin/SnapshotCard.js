import { useLocale } from '../../hooks/useLocale.js';
import AppText from '../ui/AppText.js';
import Avatar from '../ui/Avatar.js';
import Card from '../ui/Card.js';
import Column from '../ui/Column.js';
import Row from '../ui/Row.js';
import Tag from '../ui/Tag.js';
import SnapshotMedia from './SnapshotMedia.js';

/** One version of the reported content. Ads and bundled phrases have no `author`. */
export default function SnapshotCard({ snapshot: { title, text, media }, author }) {
  const { t } = useLocale();
  // The title of a profile's snapshot is its owner's name.
  const hasTitle = Boolean(title) && title !== author?.displayName;
  return (
    <Card gap="md">
      <Row gap="md">
        {author && <Avatar user={author} size={38} />}
        <Column flex={1} gap="none">
          {author && <AppText variant="bodyStrong">{author.displayName}</AppText>}
          <AppText variant="caption" color="textSecondary">
            {t('admin.reports.snapshot')}
          </AppText>
        </Column>
        {author?.isSuspended && <Tag tone="danger" label={t('admin.suspensions.tag')} />}
      </Row>
      {hasTitle && (
        <AppText variant="subheading" selectable>
          {title}
        </AppText>
      )}
      {Boolean(text) && (
        <AppText variant="bodyLarge" selectable>
          {text}
        </AppText>
      )}
      {media.length > 0 && <SnapshotMedia media={media} />}
    </Card>
  );
}
