import { screen, waitFor } from '@testing-library/react-native';
import { setUpAppTestServer } from './support/appTestServer.js';
import { launchApp } from './support/launchApp.js';
import { signInByEmail, signOut } from './support/signInSteps.js';
import { enterText, pressControl } from './support/userActions.js';

const server = setUpAppTestServer();

const fetchAccount = async (user) => (await user.get('/me')).body;

test("the app starts in the phone's language", async () => {
  await launchApp(server, { isFreshInstall: true, conditions: { locale: { languageCode: 'ko' } } });
  expect(await screen.findByText('먼저 둘러보기')).toBeVisible();
});

test('a chosen language survives a restart', async () => {
  const app = await launchApp(server, { link: '/me/languages' });
  await pressControl('한국어', 'radio');
  await app.restart();
  expect(await screen.findByRole('tab', { name: '커뮤니티' })).toBeVisible();
});

test('a guest changes the home country', async () => {
  await launchApp(server, { link: '/me' });
  await pressControl(/Home country/);
  await pressControl('Japan', 'radio');
  expect(await screen.findByRole('button', { name: /Home country/ })).toHaveTextContent(/Japan/);
});

test('an edited name is saved to the account', async () => {
  const user = await server.createUser();
  await launchApp(server, { user, link: '/me/profile' });
  await enterText('Display name', '민지');
  await pressControl('Save');
  await screen.findByRole('tab', { name: 'Home' });
  expect((await fetchAccount(user)).displayName).toBe('민지');
});

test('leaving an edited form asks first', async () => {
  await launchApp(server, { user: await server.createUser(), link: '/me/profile' });
  await enterText('Display name', '민지');
  await pressControl('Back');
  expect(await screen.findByText('Discard your changes?')).toBeVisible();
});

test('a setting changed offline reaches the account after a restart', async () => {
  const user = await server.createUser();
  const app = await launchApp(server, {
    user,
    link: '/me',
    conditions: { connectionType: 'none' },
  });
  await pressControl('Upload on Wi-Fi only', 'switch');
  await app.restart({ connectionType: 'wifi' });
  await waitFor(async () => expect((await fetchAccount(user)).wifiOnlyUpload).toBe(true));
});

test("one account's queued write waits through another's session", async () => {
  const [owner, otherUser] = await Promise.all([server.createUser(), server.createUser()]);
  const app = await launchApp(server, {
    user: owner,
    link: '/me',
    conditions: { connectionType: 'none' },
  });
  await pressControl('Upload on Wi-Fi only', 'switch');
  await signOut(app);
  await app.setConditions({ connectionType: 'wifi' });

  await pressControl('Sign in');
  await signInByEmail(server, otherUser.authId);
  await waitFor(async () => expect((await fetchAccount(otherUser)).wifiOnlyUpload).toBe(true));

  const updateRequests = app.fetch.mock.calls.filter(([, { method }]) => method === 'PATCH');
  expect(updateRequests).toHaveLength(1);
});
