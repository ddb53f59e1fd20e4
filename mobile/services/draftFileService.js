// A draft keeps its own copy of each file, because the system may clear the picker's at any time.
import { ApiError } from '@majung/common/ApiError.js';
import { isVideoTooLong, MAX_MEDIA_BYTES } from '@majung/common/rules/media.js';
import { randomUUID } from 'expo-crypto';
import { getAccountDirectory } from '../state/sessionStore.js';
import { convertPickedPhoto } from './mediaService.js';

export function rejectUnreadableFile(error) {
  throw new ApiError('MEDIA_FILE_UNREADABLE', `The local file is inaccessible: ${error.message}`);
}

export async function deleteDraftFiles({ fileSystem }, files) {
  const paths = new Set(files.flatMap(({ path, previewPath }) => [path, previewPath ?? path]));
  await Promise.all([...paths].map((path) => fileSystem.deleteFile(path)));
}

async function importPhoto(device, asset, basePath) {
  const path = `${basePath}.jpg`;
  const uri = await convertPickedPhoto(device, asset);
  const byteCount = await device.fileSystem.importFile(uri, path).catch(rejectUnreadableFile);
  return { kind: 'photo', path, previewPath: path, byteCount };
}

async function importVideo({ fileSystem, mediaPicker }, { uri, durationMs }, basePath) {
  if (isVideoTooLong(durationMs))
    throw new ApiError('VIDEO_TOO_LONG', `durationMs is ${durationMs}`);
  const path = `${basePath}.mp4`;
  const byteCount = await fileSystem.importFile(uri, path).catch(rejectUnreadableFile);

  let previewPath = `${basePath}.jpg`;
  try {
    await fileSystem.importFile(await mediaPicker.createVideoPoster(uri), previewPath);
  } catch {
    // The server can convert a video that this phone cannot decode.
    previewPath = null;
  }
  return { kind: 'video', path, previewPath, byteCount, durationMs };
}

/** Copies a picked asset into the account's directory, and resolves to an item of a draft's `files`. */
export async function importDraftFile(device, accountId, asset) {
  const basePath = `${getAccountDirectory(accountId)}/uploads/${randomUUID()}`;
  const importAsset = asset.kind === 'video' ? importVideo : importPhoto;
  const file = await importAsset(device, asset, basePath);
  if (file.byteCount > 0 && file.byteCount <= MAX_MEDIA_BYTES) return file;

  await deleteDraftFiles(device, [file]);
  const code = file.byteCount > 0 ? 'MEDIA_TOO_LARGE' : 'MEDIA_CORRUPT';
  throw new ApiError(code, `byteCount is ${file.byteCount}`);
}
