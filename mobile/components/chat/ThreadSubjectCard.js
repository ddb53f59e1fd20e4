import { StyleSheet } from 'react-native';
import { useLinkOpener } from '../../hooks/useLinkOpener.js';
import { useLocale } from '../../hooks/useLocale.js';
import { colors, spacing } from '../../theme/index.js';
import ListingSubject from '../community/ListingSubject.js';
import ListRow from '../ui/ListRow.js';
import Notice from '../ui/Notice.js';
import ThreadSubjectThumbnail from './ThreadSubjectThumbnail.js';

/** Shows `thread.subject` above a conversation. Its content type decides which fields it has. */
export default function ThreadSubjectCard({ thread }) {
  const { t } = useLocale();
  const openLink = useLinkOpener();
  const { subjectType, subject } = thread;

  if (subjectType === 'user') return null;
  if (!subject) return <Notice isBanner tone="neutral" message={t('chat.subjectUnavailable')} />;
  const cardProps = { onPress: () => openLink(subject.link), style: styles.card };
  if (subjectType === 'listing') return <ListingSubject subject={subject} {...cardProps} />;
  return (
    <ListRow
      leading={<ThreadSubjectThumbnail thread={thread} />}
      title={subject.title}
      subtitle={subject.address}
      {...cardProps}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
});
