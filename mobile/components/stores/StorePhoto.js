import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { gradients, radii } from '../../theme/index.js';
import { ARTWORK_BY_STORE_CATEGORY } from '../../utils/storeCategoryArtwork.js';
import MediaImage from '../media/MediaImage.js';
import Illustration from '../ui/Illustration.js';

/** A store's photo, or its category's illustration: a square of `size`, or without one a banner. */
export default function StorePhoto({ business: { photo, category }, size }) {
  const style = size ? [styles.thumbnail, { width: size, height: size }] : styles.banner;
  if (photo)
    return <MediaImage media={photo} variant={size ? 'thumbnail' : 'file'} style={style} />;

  const { illustration, gradient } = ARTWORK_BY_STORE_CATEGORY[category];
  return (
    <LinearGradient colors={gradients[gradient]} style={[styles.placeholder, style]}>
      <Illustration name={illustration} size={size ? size * 0.66 : 72} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  banner: { width: '100%', aspectRatio: 2.8 },
  thumbnail: { borderRadius: radii.thumbnail },
  placeholder: { alignItems: 'center', justifyContent: 'center' },
});
