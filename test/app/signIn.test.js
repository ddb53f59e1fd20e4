import { DAY_MS } from '@majung/common/rules/dates.js';
import { screen, waitFor } from '@testing-library/react-native';
import { setUpAppTestServer } from './support/appTestServer.js';
import { launchApp } from './support/launchApp.js';
import { signInByEmail, signOut } from './support/signInSteps.js';
import { enterText, pressControl } from './support/userActions.js';

const server = setUpAppTestServer();

async function openCodeEntry(email) {
  const app = await launchApp(server, { link: '/me' });
  await pressControl('Sign in');
  await enterText('E-mail', email);
  await pressControl('Send code');
  await screen.findByText('Enter your code');
  return app;
}

const getAccountStatus = async (user) => (await user.get('/me')).status;

test('a new user onboards with the chosen countries and name', async () => {
  await launchApp(server, { isFreshInstall: true });
  await pressControl('Continue with e-mail');
  await pressControl('Laos', 'radio');
  await pressControl('Continue');
  await signInByEmail(server, 'new@majung.test');
  await enterText('Display name', 'Minji');
  await pressControl(/agree to the terms/, 'checkbox');
  await pressControl('Get started');
  await screen.findByRole('tab', { name: 'Home' });

  const account = await server.database('users').where({ authId: 'new@majung.test' }).first();
  expect(account).toMatchObject({ displayName: 'Minji', homeCountry: 'KR', currentCountry: 'LA' });
});

test('sign-in does not finish until the terms are accepted', async () => {
  await launchApp(server, { link: '/me' });
  await pressControl('Sign in');
  await signInByEmail(server, 'undecided@majung.test');
  await enterText('Display name', 'Minji');
  await pressControl('Get started');
  expect(await screen.findByText('Please agree to continue.')).toBeVisible();
});

test('a phone number in national form signs in to its account', async () => {
  const user = await server.createUser({ authId: '+821023456789' });
  await launchApp(server, { link: '/me' });
  await pressControl('Sign in');
  await pressControl('Use my phone number instead');
  await enterText('Phone number', '010-2345-6789');
  await pressControl('Send code');
  await screen.findByText('Enter your code');
  await enterText('6-digit code', `Code: ${server.findSignInCode(user.authId)}`);
  expect(await screen.findByText(user.displayName)).toBeVisible();
});

test('a wrong code shows the remaining tries', async () => {
  await openCodeEntry('typo@majung.test');
  await enterText(
    '6-digit code',
    server.findSignInCode('typo@majung.test') === '111111' ? '222222' : '111111',
  );
  expect(await screen.findByText(/4 more tries/)).toBeVisible();
});

test('a new code can be requested after the countdown', async () => {
  const app = await openCodeEntry('slow@majung.test');
  expect(screen.getByRole('button', { name: /Send a new code in/ })).toBeDisabled();
  await app.setConditions({ clockOffsetMs: 31_000 });
  await pressControl('Send a new code');
  expect(await screen.findByText('We sent a new code.')).toBeOnTheScreen();
});

test('a fresh install with no connection leaves the sign-in form as a guest', async () => {
  await launchApp(server, { isFreshInstall: true, conditions: { connectionType: 'none' } });
  await pressControl('Continue with e-mail');
  await pressControl('Continue');
  await pressControl('Look around first');
  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

test('a 401 signs the user out', async () => {
  const user = await server.createUser();
  await user.post('/auth/sign-out');
  await launchApp(server, { user, link: '/me' });
  expect(await screen.findByText('You’re looking around')).toBeVisible();
});

test('a token older than a day is renewed at launch', async () => {
  server.clock.advanceTime(-2 * DAY_MS);
  const user = await server.createUser();
  server.clock.resetTime();
  const app = await launchApp(server, { user });
  await waitFor(() =>
    expect(JSON.parse(app.secureValues.get('session')).token).not.toBe(user.token),
  );
});

test('signing out ends the token on the server', async () => {
  const user = await server.createUser();
  const app = await launchApp(server, { user });
  await signOut(app);
  await waitFor(async () => expect(await getAccountStatus(user)).toBe(401));
});

test('signing out offline ends the token once the connection returns', async () => {
  const user = await server.createUser();
  const app = await launchApp(server, { user, conditions: { connectionType: 'none' } });
  await signOut(app);
  await app.restart({ connectionType: 'wifi' });
  await waitFor(async () => expect(await getAccountStatus(user)).toBe(401));
});
