import { MAX_PASSPORT_COUNT } from '@majung/common/schemas/passportSchemas.js';
import { randomUUID } from 'expo-crypto';
import { createTestPhone } from '../../test/app/support/testPhone.js';
import { PASSPORT } from '../../test/support/entryPrepFixtures.js';
import { getDeclaration, loadVaultStore } from './vaultStore.js';

const PASSPORT_ID = randomUUID();
const KEY = { passportId: PASSPORT_ID, countryCode: 'TH' };

/** Returns the vault's state after a cold start and an attempt to unlock. */
async function openVault(phone, { isFirstLaunch = false } = {}) {
  const store = await loadVaultStore(phone.adapters, { isFirstLaunch });
  await store.getState().unlockVault('Unlock');
  return store.getState();
}

async function createFilledVault() {
  const phone = createTestPhone();
  const vault = await openVault(phone);
  await vault.savePassport({ ...PASSPORT, id: PASSPORT_ID });
  await vault.updateDeclaration(KEY, { answers: { occupation: '간호사' } });
  return { phone, vault };
}

const readStoredAnswers = async (phone) =>
  getDeclaration((await openVault(phone)).declarations, KEY).answers;

test('every secure value of a full vault is under 2 kB', async () => {
  const { phone, vault } = await createFilledVault();
  const longestNames = { surname: 'W'.repeat(60), givenNames: 'W'.repeat(60) };
  for (let count = 1; count < MAX_PASSPORT_COUNT; count += 1) {
    await vault.savePassport({ ...PASSPORT, ...longestNames, id: randomUUID() });
  }
  expect((await openVault(phone)).passports).toHaveLength(MAX_PASSPORT_COUNT);
  expect(Math.max(...[...phone.secureValues.values()].map(({ length }) => length))).toBeLessThan(
    2048,
  );
});

test('saving a passport again replaces it', async () => {
  const { phone, vault } = await createFilledVault();
  const renewedPassport = { ...PASSPORT, id: PASSPORT_ID, number: 'M999Z9999' };
  await vault.savePassport(renewedPassport);
  expect((await openVault(phone)).passports).toEqual([renewedPassport]);
});

test('of overlapping writes, the last one is stored', async () => {
  const { phone, vault } = await createFilledVault();
  await Promise.all(
    ['C', 'CH', 'CHEF'].map((occupation) =>
      vault.updateDeclaration(KEY, { answers: { occupation } }),
    ),
  );
  expect(await readStoredAnswers(phone)).toEqual({ occupation: 'CHEF' });
  expect(phone.files.size).toBe(1);
});

test('an interrupted write keeps the previous answers', async () => {
  const { phone, vault } = await createFilledVault();
  phone.adapters.fileSystem.writeBytes = async (path, bytes) => {
    phone.files.set(path, bytes.slice(0, 5));
    throw new Error('ENOSPC');
  };
  await expect(vault.updateDeclaration(KEY, { answers: {} })).rejects.toThrow('ENOSPC');
  expect(await readStoredAnswers(phone)).toEqual({ occupation: '간호사' });
});

test('a locked vault refuses to write answers', async () => {
  const { vault } = await createFilledVault();
  vault.lockVault();
  await expect(vault.updateDeclaration(KEY, { answers: {} })).rejects.toThrow('expected unlocked');
});

test("deleting a passport deletes its holder's answers and image", async () => {
  const { phone, vault } = await createFilledVault();
  const imagePath = await vault.saveImage(Uint8Array.of(1, 2, 3));
  await vault.updateDeclaration(KEY, { imagePath });
  await vault.deletePassport(PASSPORT_ID);
  expect(await readStoredAnswers(phone)).toEqual({});
  expect(phone.files.has(imagePath)).toBe(false);
});

test('a corrupted file is reported as unreadable', async () => {
  const { phone } = await createFilledVault();
  const [bytes] = phone.files.values();
  bytes.reverse();
  expect((await openVault(phone)).status).toBe('unreadable');
});

test('a record of an unknown version is reported as unreadable', async () => {
  const { phone } = await createFilledVault();
  phone.secureValues.set('vault.passport.0', JSON.stringify({ version: 2, value: {} }));
  expect((await openVault(phone)).status).toBe('unreadable');
});

test('a reinstall erases the passports that the keychain kept', async () => {
  const { phone } = await createFilledVault();
  expect((await openVault(phone, { isFirstLaunch: true })).passports).toEqual([]);
});
