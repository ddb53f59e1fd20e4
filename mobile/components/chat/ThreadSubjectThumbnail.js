import { StyleSheet } from 'react-native';
import { colors, radii } from '../../theme/index.js';
import MediaImage from '../media/MediaImage.js';
import StorePhoto from '../stores/StorePhoto.js';

const SIZE = 48;

/** The picture of what a thread is about, in its list row and on its subject card. */
export default function ThreadSubjectThumbnail({ thread: { subjectType, subject } }) {
  if (subject && subjectType === 'business') return <StorePhoto business={subject} size={SIZE} />;
  if (!subject?.photo) return null;
  return <MediaImage media={subject.photo} style={styles.thumbnail} />;
}

const styles = StyleSheet.create({
  thumbnail: {
    width: SIZE,
    height: SIZE,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.divider,
  },
});
