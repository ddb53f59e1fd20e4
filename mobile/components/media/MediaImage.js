import { Image } from 'expo-image';
import { useMediaSource } from '../../services/mediaService.js';

const FADE_DURATION_MS = 150;

/** Shows `media`, `{ id, placeholder? }`, blurred until it has loaded. Other props are expo-image's. */
export default function MediaImage({
  media,
  variant = 'thumbnail',
  contentFit = 'cover',
  ...imageProps
}) {
  return (
    <Image
      source={useMediaSource(media.id, variant)}
      placeholder={media.placeholder && { thumbhash: media.placeholder }}
      contentFit={contentFit}
      placeholderContentFit={contentFit}
      recyclingKey={media.id}
      transition={FADE_DURATION_MS}
      {...imageProps}
    />
  );
}
