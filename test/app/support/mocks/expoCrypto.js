// The part of expo-crypto that the app uses, with real AES-256-GCM.
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

export { randomUUID } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const KEY_LENGTH = 32;
const IV_LENGTH = 12;
const TAG_LENGTH = 16;

const decodeInput = (input, encoding = 'base64') =>
  typeof input === 'string' ? Buffer.from(input, encoding) : Buffer.from(input);
const encodeOutput = (buffer, encoding = 'bytes') =>
  encoding === 'bytes' ? new Uint8Array(buffer) : buffer.toString(encoding);

export class AESEncryptionKey {
  constructor(buffer) {
    this.buffer = buffer;
  }

  static async generate() {
    return new AESEncryptionKey(randomBytes(KEY_LENGTH));
  }

  static async import(input, encoding) {
    return new AESEncryptionKey(decodeInput(input, encoding));
  }

  async encoded(encoding) {
    return this.buffer.toString(encoding);
  }
}

/** `buffer` holds the IV, the ciphertext and the tag, in that order. */
export class AESSealedData {
  constructor(buffer) {
    this.buffer = buffer;
  }

  static fromCombined(combined) {
    // The declared type allows base64 too, but the Android module takes only a byte array.
    if (typeof combined === 'string') throw new TypeError('combined must be a Uint8Array');
    return new AESSealedData(Buffer.from(combined));
  }

  async combined(encoding) {
    return encodeOutput(this.buffer, encoding);
  }
}

export async function aesEncryptAsync(plaintext, key) {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv(ALGORITHM, key.buffer, iv);
  const ciphertext = Buffer.concat([cipher.update(decodeInput(plaintext)), cipher.final()]);
  return new AESSealedData(Buffer.concat([iv, ciphertext, cipher.getAuthTag()]));
}

export async function aesDecryptAsync({ buffer }, key, { output } = {}) {
  const decipher = createDecipheriv(ALGORITHM, key.buffer, buffer.subarray(0, IV_LENGTH));
  decipher.setAuthTag(buffer.subarray(-TAG_LENGTH));
  const plaintext = decipher.update(buffer.subarray(IV_LENGTH, -TAG_LENGTH));
  return encodeOutput(Buffer.concat([plaintext, decipher.final()]), output);
}
