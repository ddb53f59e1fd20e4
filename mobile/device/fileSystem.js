import { Directory, File, FileMode, Paths } from 'expo-file-system';

const getFile = (path) => new File(Paths.document, path);

function prepareFile(path) {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** A `path` is relative to the document directory, whose location changes with an app update. */
export const fileSystem = {
  getUri: (path) => getFile(path).uri,

  /** Copies the file at `sourceUri` to `path`, and resolves to its size in bytes. */
  async importFile(sourceUri, path) {
    await new File(sourceUri).copy(prepareFile(path), { overwrite: true });
    return getFile(path).size;
  },

  async writeBytes(path, bytes) {
    prepareFile(path).write(bytes);
  },

  /** Reads a whole file, such as a picked one, without copying it. */
  readUri: (uri) => new File(uri).bytes(),

  /** Deletes a file outside the document directory, such as the picker's copy of a photo. */
  async deleteUri(uri) {
    new File(uri).delete();
  },

  async readRange(path, { offset, length }) {
    const handle = getFile(path).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(Math.min(length, handle.size - offset));
    } finally {
      handle.close();
    }
  },

  async deleteFile(path) {
    const file = getFile(path);
    if (file.exists) file.delete();
  },

  async deleteDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) directory.delete();
  },
};
