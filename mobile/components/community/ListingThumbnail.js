import { StyleSheet } from 'react-native';
import { colors, radii } from '../../theme/index.js';
import { ARTWORK_BY_LISTING_TYPE } from '../../utils/listingArtwork.js';
import MediaImage from '../media/MediaImage.js';
import IllustrationTile from '../ui/IllustrationTile.js';

/** Shows `photo`, or without one the illustration of the section `type`. */
export default function ListingThumbnail({ type, photo, size }) {
  if (photo)
    return <MediaImage media={photo} style={[styles.photo, { width: size, height: size }]} />;
  const { illustration, gradient } = ARTWORK_BY_LISTING_TYPE[type];
  return <IllustrationTile name={illustration} gradient={gradient} size={size} />;
}

const styles = StyleSheet.create({
  photo: { borderRadius: radii.thumbnail, backgroundColor: colors.divider },
});
