/** Keeps the document directory in `files`, a Map from path to bytes. */
export function createSimulatedFileSystem({ files, getUri, readUri }) {
  function readFile(path) {
    if (!files.has(path)) throw new Error(`No file exists at ${path}`);
    return files.get(path);
  }

  return {
    getUri,
    readUri,
    // The simulated pickers leave no temporary files.
    deleteUri: async () => {},

    async importFile(sourceUri, path) {
      await files.set(path, await readUri(sourceUri));
      return readFile(path).length;
    },

    async writeBytes(path, bytes) {
      await files.set(path, bytes);
    },

    readRange: async (path, { offset, length }) => readFile(path).slice(offset, offset + length),

    async deleteFile(path) {
      await files.delete(path);
    },

    async deleteDirectory(directoryPath) {
      const paths = [...files.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
      await Promise.all(paths.map((path) => files.delete(path)));
    },
  };
}
