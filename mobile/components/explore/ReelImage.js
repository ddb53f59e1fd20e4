import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import MediaImage from '../media/MediaImage.js';

const MAX_CROPPED_ASPECT_RATIO = 2 / 3;

/** Tall media fills the screen. Wider media would lose too much to a crop, so it is shown whole. */
export function selectContentFit({ width, height }) {
  return width / height <= MAX_CROPPED_ASPECT_RATIO ? 'cover' : 'contain';
}

/** A photo or a video's poster, over its blurred placeholder. */
export default function ReelImage({ media }) {
  const contentFit = selectContentFit(media);
  return (
    <>
      {contentFit === 'contain' && (
        <Image source={{ thumbhash: media.placeholder }} style={styles.backdrop} />
      )}
      <MediaImage
        media={media}
        variant={media.kind === 'video' ? 'thumbnail' : 'file'}
        contentFit={contentFit}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, opacity: 0.6 },
});
