import { promisify } from 'node:util';
import { ApiError } from '@majung/common/ApiError.js';

// No shared cache may store a file, because it would keep serving it after a removal.
const HEADERS = { 'Cache-Control': 'private, max-age=3600', Vary: 'Authorization' };
const UNMET_CONDITION_STATUSES = [412, 416];

/** Sends the file at `filePath`, with support for range and conditional requests. */
export async function sendPrivateFile(response, filePath) {
  const sendFile = promisify(response.sendFile.bind(response));
  try {
    // MEDIA_DIRECTORY may be inside a directory whose name starts with a dot.
    await sendFile(filePath, { headers: HEADERS, dotfiles: 'allow' });
  } catch (error) {
    // A player closes the connection whenever it seeks.
    if (error.code === 'ECONNABORTED' || error.syscall === 'write') return;
    if (error.status === 404) throw new ApiError('NOT_FOUND', 'The file has been deleted');
    if (!UNMET_CONDITION_STATUSES.includes(error.status)) throw error;
    response.status(error.status).end();
  }
}
