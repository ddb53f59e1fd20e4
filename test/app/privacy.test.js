import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { setUpAppTestServer } from './support/appTestServer.js';
import { addPassport, launchEntryPrep } from './support/entrySteps.js';
import { launchApp, waitForPersistedCache } from './support/launchApp.js';
import { pressControl } from './support/userActions.js';

const { importModule } = global.nodeRealm;
const server = setUpAppTestServer({ settings: { SUPPORT_EMAIL: 'help@majung.test' } });

async function deleteAccount(app, { erasesVault } = {}) {
  await app.openLink('/me/account');
  await pressControl('Delete account');
  await pressControl('Delete my account');
  if (erasesVault) await pressControl(/Also erase passports/, 'switch');
  await pressControl('Delete for good');
  await screen.findByText('Your account is closed');
}

/** Launches the app as a user who has a store, a file and a cache entry on the phone. */
async function launchWithAccountData() {
  const user = await server.createUser();
  await AsyncStorage.setItem(`store/${user.id}/draft`, '{}');
  const app = await launchApp(server, { user });
  app.files.set(`accounts/${user.id}/uploads/photo.jpg`, new Uint8Array(1));
  await waitForPersistedCache(user.id);
  return { app, user };
}

async function dumpPhoneStorage({ files, secureValues }) {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return JSON.stringify([entries, [...files.keys()], [...secureValues]]);
}

test('acceptance check 12: a deletion request signs the user out and hides their posts', async () => {
  const { fetchAllIds } = await importModule('test/support/pagedLists.js');
  const { publishPost } = await importModule('test/support/postFixtures.js');
  const user = await server.createUser();
  const post = await publishPost(server, user);
  expect(await fetchAllIds(server.guest, '/posts')).toContain(post.id);
  await deleteAccount(await launchApp(server, { user, link: '/me' }));
  await pressControl('Done');
  expect(await screen.findByText('You’re looking around')).toBeVisible();
  expect(await fetchAllIds(server.guest, '/posts')).not.toContain(post.id);
});

test('a deletion leaves nothing of the account in the storage of the phone', async () => {
  const { app, user } = await launchWithAccountData();
  await deleteAccount(app);
  await waitFor(async () => expect(await dumpPhoneStorage(app)).not.toContain(user.id));
});

test('the phone is also cleared when the response is lost', async () => {
  const { app, user } = await launchWithAccountData();
  app.fetch.mockImplementation(async (url, options) => {
    const response = await global.nodeRealm.fetch(url, options);
    if (response.ok && String(url).endsWith('/me/deletion-request')) {
      throw new TypeError('Network request failed');
    }
    return response;
  });
  await deleteAccount(app);
  await waitFor(async () => expect(await dumpPhoneStorage(app)).not.toContain(user.id));
});

test('a deletion clears the cached images', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');
  await deleteAccount(await launchApp(server, { user: await server.createUser() }));
  expect(clearDiskCache).toHaveBeenCalled();
});

test.each([
  ['keeps the vault by default', false],
  ['erases the vault on request', true],
])('a deletion %s', async (_outcome, erasesVault) => {
  const app = await launchEntryPrep(server, { user: await server.createUser() });
  await addPassport();
  await deleteAccount(app, { erasesVault });
  expect(app.secureValues.has('vault.passport.0')).toBe(!erasesVault);
});

test('the deletion screen points out a refund due', async () => {
  const { setUpTransferredOrder } = await importModule('test/support/transferredOrder.js');
  const { customer } = await setUpTransferredOrder(server);
  await launchApp(server, { user: customer, link: '/me/delete' });
  expect(await screen.findByRole('button', { name: /Seoul Table/ })).toHaveTextContent(
    /owed to you.*฿220\.00/,
  );
});

test('the privacy notice opens offline', async () => {
  await launchApp(server, { link: '/me/account', conditions: { connectionType: 'none' } });
  await pressControl('Privacy notice');
  expect(await screen.findByText('What stays on your phone')).toBeVisible();
});

test("the support contact is the server's", async () => {
  await launchApp(server, { link: '/legal/terms' });
  expect(await screen.findByText('help@majung.test')).toBeVisible();
});

test("a credit opens its license's text", async () => {
  await launchApp(server, { link: '/credits' });
  await pressControl(/^Pretendard/);
  expect(await screen.findByText(/SIL OPEN FONT LICENSE/)).toBeVisible();
});
