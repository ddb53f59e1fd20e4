import { createReadStream } from 'node:fs';
import { mkdir, mkdtemp, open, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

const COPY_BUFFER_BYTES = 1024 * 1024;

const deleteRecursively = (targetPath) =>
  rm(targetPath, { recursive: true, force: true, maxRetries: 3 });

async function flushFile(filePath) {
  const handle = await open(filePath, 'r+');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Copies through one buffer. A stream would allocate the whole size as short-lived buffers. */
async function concatenateFiles(inputPaths, outputPath) {
  const buffer = Buffer.allocUnsafe(COPY_BUFFER_BYTES);
  async function* readBlocks() {
    for (const inputPath of inputPaths) {
      const handle = await open(inputPath);
      try {
        for (;;) {
          const { bytesRead } = await handle.read(buffer);
          if (bytesRead === 0) break;
          yield buffer.subarray(0, bytesRead);
        }
      } finally {
        await handle.close();
      }
    }
  }
  // writeFile finishes writing a block before it asks for the next.
  await writeFile(outputPath, readBlocks());
}

/** Stores files under `rootDirectory`, which all instances share. A key is a relative path. */
export function createDiskFileStorage(rootDirectory) {
  const getPath = (key) => path.join(rootDirectory, key);
  const temporaryRoot = getPath('temporary');

  return {
    getPath,
    createReadStream: (key) => createReadStream(getPath(key)),
    concatenateFiles: (keys, outputPath) => concatenateFiles(keys.map(getPath), outputPath),
    deleteDirectory: (key) => deleteRecursively(getPath(key)),

    /** Moves a file from a temporary directory to `key`, which never holds a partial file. */
    async storeFile(temporaryPath, key) {
      await flushFile(temporaryPath);
      await mkdir(path.dirname(getPath(key)), { recursive: true });
      await rename(temporaryPath, getPath(key));
    },

    /** Calls `runTask` with the path of a new directory, and deletes that afterwards. */
    async withTemporaryDirectory(runTask) {
      await mkdir(temporaryRoot, { recursive: true });
      const directory = await mkdtemp(path.join(temporaryRoot, `${Date.now()}-`));
      try {
        return await runTask(directory);
      } finally {
        await deleteRecursively(directory);
      }
    },

    /** Deletes the temporary directories of killed processes. A name starts with its creation time. */
    async deleteTemporaryDirectories(createdBefore) {
      await mkdir(temporaryRoot, { recursive: true });
      for (const name of await readdir(temporaryRoot)) {
        if (Number.parseInt(name, 10) < createdBefore.getTime()) {
          await deleteRecursively(path.join(temporaryRoot, name));
        }
      }
    },
  };
}
