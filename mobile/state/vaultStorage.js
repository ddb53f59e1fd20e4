// The stored formats are described in docs/device-storage.md.
import { MAX_PASSPORT_COUNT } from '@majung/common/schemas/passportSchemas.js';
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  randomUUID,
} from 'expo-crypto';

const FORMAT_VERSION = 1;
const VAULT_DIRECTORY = 'vault';
const MANIFEST_KEY = 'vault.manifest';

// The secure store takes 2 kB a value and cannot list its keys, so each passport has a fixed key.
const SLOT_KEYS = Array.from(
  { length: MAX_PASSPORT_COUNT },
  (_, index) => `vault.passport.${index}`,
);

/** Returns `operations` wrapped so that each starts only after the previous one has settled. */
function serializeOperations(operations) {
  let previousResult = Promise.resolve();
  const wrapOperation =
    (operation) =>
    (...operationArguments) => {
      const runOperation = () => operation(...operationArguments);
      previousResult = previousResult.then(runOperation, runOperation);
      return previousResult;
    };
  return Object.fromEntries(
    Object.entries(operations).map(([name, operation]) => [name, wrapOperation(operation)]),
  );
}

/** Reads and writes the vault's secure values and encrypted files. It does not authenticate. */
export function createVaultStorage({ secureStore, fileSystem }) {
  async function readRecord(key) {
    const record = JSON.parse(await secureStore.getItem(key));
    if (record && record.version !== FORMAT_VERSION) {
      throw new Error(`${key} has version ${record.version}, expected ${FORMAT_VERSION}`);
    }
    return record?.value;
  }

  const writeRecord = (key, value) =>
    secureStore.setItem(key, JSON.stringify({ version: FORMAT_VERSION, value }));

  const readSlots = () => Promise.all(SLOT_KEYS.map(readRecord));

  /** Without `passportId`, finds an empty slot. */
  async function findSlotKey(passportId) {
    const slots = await readSlots();
    return SLOT_KEYS.find((_, index) => slots[index]?.id === passportId);
  }

  async function readOrCreateManifest() {
    const storedManifest = await readRecord(MANIFEST_KEY);
    if (storedManifest) return storedManifest;
    // A backup restored on another phone has the files but not their key.
    await fileSystem.deleteDirectory(VAULT_DIRECTORY);
    const key = await AESEncryptionKey.generate();
    const manifest = { keyHex: await key.encoded('hex'), declarationsPath: null };
    await writeRecord(MANIFEST_KEY, manifest);
    return manifest;
  }

  const loadKey = async () => AESEncryptionKey.import((await readOrCreateManifest()).keyHex, 'hex');

  /** Resolves to the path of a new file. */
  async function writeEncryptedFile(bytes) {
    const path = `${VAULT_DIRECTORY}/${randomUUID()}`;
    const sealedData = await aesEncryptAsync(bytes, await loadKey());
    await fileSystem.writeBytes(path, await sealedData.combined());
    return path;
  }

  /** `output` is `bytes` or `base64`. */
  async function readEncryptedFile(path, output) {
    const bytes = await fileSystem.readUri(fileSystem.getUri(path));
    return aesDecryptAsync(AESSealedData.fromCombined(bytes), await loadKey(), { output });
  }

  return serializeOperations({
    readEncryptedFile,
    writeEncryptedFile,
    deleteFile: fileSystem.deleteFile,

    readPassports: async () => (await readSlots()).filter(Boolean),

    async writePassport(passport) {
      const key = (await findSlotKey(passport.id)) ?? (await findSlotKey());
      if (!key) throw new Error(`The vault already holds ${MAX_PASSPORT_COUNT} passports`);
      await writeRecord(key, passport);
    },

    async deletePassport(passportId) {
      await secureStore.removeItem(await findSlotKey(passportId));
    },

    async readDeclarations() {
      const { declarationsPath } = await readOrCreateManifest();
      if (!declarationsPath) return {};
      const bytes = await readEncryptedFile(declarationsPath, 'bytes');
      return JSON.parse(new TextDecoder().decode(bytes));
    },

    /** The manifest switches to a complete new file, so an interrupted write loses nothing. */
    async writeDeclarations(declarations) {
      const manifest = await readOrCreateManifest();
      const bytes = new TextEncoder().encode(JSON.stringify(declarations));
      const declarationsPath = await writeEncryptedFile(bytes);
      await writeRecord(MANIFEST_KEY, { ...manifest, declarationsPath });
      if (manifest.declarationsPath) await fileSystem.deleteFile(manifest.declarationsPath);
    },

    async eraseStorage() {
      await Promise.all([MANIFEST_KEY, ...SLOT_KEYS].map((key) => secureStore.removeItem(key)));
      await fileSystem.deleteDirectory(VAULT_DIRECTORY);
    },
  });
}
