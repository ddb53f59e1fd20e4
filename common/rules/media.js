export const MEGABYTE = 1024 * 1024;
export const MAX_MEDIA_BYTES = 1024 * MEGABYTE;
/** The size in which the app sends a file. The server takes any. */
export const CHUNK_BYTES = MEGABYTE;
export const MAX_VIDEO_SECONDS = 60;

/** Rounds as a gallery does: a recording that a phone stops at 1:00 is a few frames longer. */
export function isVideoTooLong(durationMs) {
  return Math.round(durationMs / 1000) > MAX_VIDEO_SECONDS;
}

/** A selection holds only photos, or a single video. */
export function isValidSelection(mediaList) {
  return mediaList.length <= 1 || mediaList.every(({ kind }) => kind === 'photo');
}

export function countChunks(byteCount) {
  return Math.ceil(byteCount / CHUNK_BYTES);
}
