import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  VideoExportPreset,
} from 'expo-image-picker';
import { createVideoPlayer } from 'expo-video';
import { toPermissionStatus } from './permissionStatus.js';

const JPEG_QUALITY = 0.85;
const POSTER_SIZE = { maxWidth: 480, maxHeight: 480 };
const FRAME_ATTEMPT_COUNT = 10;
const FRAME_RETRY_DELAY_MS = 100;

async function saveAsJpeg(manipulator) {
  const image = await manipulator.renderAsync();
  try {
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    // Ten full-size bitmaps could exhaust memory before the garbage collector runs.
    image.release();
    manipulator.release();
  }
}

/** On iOS, `replaceAsync` resolves before the player has its source, which then gives no frames. */
async function readFirstFrame(player) {
  for (let attempt = 0; attempt < FRAME_ATTEMPT_COUNT; attempt += 1) {
    const [frame] = await player.generateThumbnailsAsync([0], POSTER_SIZE);
    if (frame) return frame;
    await new Promise((resolve) => setTimeout(resolve, FRAME_RETRY_DELAY_MS));
  }
  throw new Error(`The video has no frame after ${FRAME_ATTEMPT_COUNT} attempts`);
}

export const mediaPicker = {
  requestPermission: async () => toPermissionStatus(await requestMediaLibraryPermissionsAsync()),

  /** Resolves to `{ uri, kind, width, height, durationMs }` for each choice; `[]` when cancelled. */
  async pickMedia({ allowsVideo = false, selectionLimit }) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: allowsVideo ? ['images', 'videos'] : ['images'],
      allowsMultipleSelection: selectionLimit > 1,
      selectionLimit,
      orderedSelection: true,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
      videoExportPreset: VideoExportPreset.H264_1280x720,
    });
    return (assets ?? []).map(({ uri, type, width, height, duration }) => ({
      uri,
      kind: type === 'video' ? 'video' : 'photo',
      width,
      height,
      durationMs: duration ?? null,
    }));
  },

  /** Resolves to `{ uri, width, height }` of a JPEG whose longer side is at most `maxSide`. */
  async convertToJpeg({ uri, width, height }, maxSide) {
    const manipulator = ImageManipulator.manipulate(uri);
    if (Math.max(width, height) > maxSide) {
      manipulator.resize(width > height ? { width: maxSide } : { height: maxSide });
    }
    return saveAsJpeg(manipulator);
  },

  /** Resolves to the URI of a JPEG of the video's first frame. */
  async createVideoPoster(uri) {
    const player = createVideoPlayer(null);
    try {
      await player.replaceAsync(uri);
      const frame = await readFirstFrame(player);
      return (await saveAsJpeg(ImageManipulator.manipulate(frame))).uri;
    } finally {
      player.release();
    }
  },
};
