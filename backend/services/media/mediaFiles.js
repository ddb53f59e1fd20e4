// Where a media record's files are in the file storage, and what its chunks contain.
import { fileTypeFromBuffer } from 'file-type';

const SIGNATURE_BYTE_COUNT = 4100;
const PHOTO_FORMAT = { kind: 'photo' };
const QUICKTIME_FORMAT = { kind: 'video', container: 'mov' };
const MATROSKA_FORMAT = { kind: 'video', container: 'matroska' };
const FORMAT_BY_EXTENSION = {
  jpg: PHOTO_FORMAT,
  png: PHOTO_FORMAT,
  webp: PHOTO_FORMAT,
  gif: PHOTO_FORMAT,
  avif: PHOTO_FORMAT,
  mp4: QUICKTIME_FORMAT,
  m4v: QUICKTIME_FORMAT,
  mov: QUICKTIME_FORMAT,
  '3gp': QUICKTIME_FORMAT,
  webm: MATROSKA_FORMAT,
  mkv: MATROSKA_FORMAT,
};

export const getMediaDirectoryKey = (id) => `media/${id.slice(0, 2)}/${id}`;
export const getChunkDirectoryKey = (id) => `${getMediaDirectoryKey(id)}/chunks`;
export const getChunkKey = (id, chunkIndex) => `${getChunkDirectoryKey(id)}/${chunkIndex}`;

export function listChunkKeys({ id, chunkCount }) {
  return Array.from({ length: chunkCount }, (_, chunkIndex) => getChunkKey(id, chunkIndex));
}

/** `variant` is `file` or `thumbnail`. */
export function getVariantKey({ id, kind }, variant) {
  const extension = kind === 'video' && variant === 'file' ? 'mp4' : 'jpg';
  return `${getMediaDirectoryKey(id)}/${variant}.${extension}`;
}

/** Yields the uploaded bytes in order. */
async function* readChunks(fileStorage, media) {
  for (const key of listChunkKeys(media)) yield* fileStorage.createReadStream(key);
}

/** Returns `{ kind, container? }` from the uploaded content, or nothing for another file type. */
export async function identifyFormat(fileStorage, media) {
  let signature = Buffer.alloc(0);
  for await (const bytes of readChunks(fileStorage, media)) {
    signature = Buffer.concat([signature, bytes]);
    if (signature.length >= SIGNATURE_BYTE_COUNT) break;
  }
  // file-type throws when a file ends inside its header.
  const fileType = await fileTypeFromBuffer(signature).catch(() => undefined);
  return FORMAT_BY_EXTENSION[fileType?.ext];
}
