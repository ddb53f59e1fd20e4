import { screen, waitFor } from '@testing-library/react-native';
import { setUpAppTestServer } from './support/appTestServer.js';
import { launchApp } from './support/launchApp.js';
import { enterText, pressControl } from './support/userActions.js';

const server = setUpAppTestServer();
let fixtures;
let admin;

beforeAll(async () => {
  fixtures = await global.nodeRealm.importModule('test/support/moderationFixtures.js');
  admin = await server.createUser({ role: 'admin' });
});
afterEach(() => server.database('ads').delete());

async function waitForFeedback(expectedFields) {
  await waitFor(async () => {
    const { body } = await admin.get('/admin/feedback');
    expect(body.items).toContainEqual(expect.objectContaining(expectedFields));
  });
}

test("a guest's feedback written offline is sent after a restart, with the app version", async () => {
  const app = await launchApp(server, {
    link: '/feedback',
    conditions: { connectionType: 'none' },
  });
  await enterText('Your feedback', 'Please add Cambodia');
  await pressControl('Send');
  await screen.findByText('Waiting to send');
  await app.restart({ connectionType: 'wifi' });
  await waitForFeedback({
    text: 'Please add Cambodia',
    appVersion: app.adapters.application.version,
  });
});

test('the error screen sends feedback without a restart', async () => {
  const app = await launchApp(server, { user: await server.createUser() });
  const consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  // A user without a name makes the list throw while it renders.
  const malformedResponse = { status: 200, text: async () => '{"items":[{"id":"1"}]}' };
  app.fetch.mockImplementation(async (url, options) =>
    url.endsWith('/blocks') ? malformedResponse : global.nodeRealm.fetch(url, options),
  );
  await app.openLink('/me/blocked');
  await pressControl('Tell us what happened');
  consoleErrorSpy.mockRestore();

  await enterText('What were you doing?', 'Opening my block list');
  await pressControl('Send');
  await waitForFeedback({ text: 'Opening my block list', category: 'crash' });
});

test('an ad opens its in-app target', async () => {
  await fixtures.createAd(admin, { targetUrl: '/feedback' });
  await launchApp(server);
  await pressControl(/Miss home cooking/, 'link');
  expect(await screen.findByText('Help shape Majung')).toBeVisible();
});

test('an ad is reported with a reason and a note', async () => {
  await fixtures.createAd(admin);
  const user = await server.createUser();
  await launchApp(server, { user });
  await pressControl('Ad options');
  await pressControl('Report this ad');
  await pressControl('Wrong or misleading');
  await enterText('Anything we should know? (optional)', 'It closed last month');
  await pressControl('Send report');
  await screen.findByText('Thanks. We’ll take a look.');
  const report = await server.database('reports').where({ reporterId: user.id }).first();
  expect(report).toMatchObject({ reason: 'misleading', note: 'It closed last month' });
});

test('an unblocked user leaves the list', async () => {
  const user = await server.createUser();
  await user.put(`/blocks/${(await server.createUser({ displayName: 'Somchai' })).id}`);
  await launchApp(server, { user, link: '/me/blocked' });
  await pressControl('Unblock, Somchai');
  await pressControl('Unblock');
  expect(await screen.findByText('You haven’t blocked anyone')).toBeVisible();
});

test("the author's inbox says why a post is hidden", async () => {
  const { author } = await fixtures.createReportedPost(server, 3);
  await launchApp(server, { user: author, link: '/inbox' });
  expect(await screen.findByText('Several people reported it. Main reason: Spam.')).toBeVisible();
});

test('the admin area is closed to other users', async () => {
  await launchApp(server, { user: await server.createUser(), link: '/admin' });
  expect(await screen.findByText('This area needs an admin account.')).toBeVisible();
});

test('an admin dismisses the reports about a hidden post', async () => {
  const { post } = await fixtures.createReportedPost(server, 3, {
    caption: 'Best noodles in town',
  });
  await launchApp(server, { user: admin, link: '/admin' });
  await pressControl(/Open reports/);
  await pressControl(/Best noodles in town/);
  await pressControl('Dismiss');
  await screen.findByText('Dismiss these reports?');
  await pressControl('Dismiss');
  await waitFor(() => server.guest.get(`/posts/${post.id}`).expect(200));
});

test('the overview shows a long queue as a lower bound', async () => {
  const feedback = { category: 'idea', text: 'Add a dark theme', createdAt: '2020-01-01' };
  await server.database('feedback').insert(Array(101).fill(feedback));
  await launchApp(server, { user: admin, link: '/admin' });
  expect(await screen.findByLabelText('New feedback, 99+')).toBeVisible();
  expect(screen.getByText('100 or more items are waiting')).toBeVisible();
});

test('an added word appears in the word list', async () => {
  await launchApp(server, { user: admin, link: '/admin/words' });
  await enterText('Word or phrase', '대포통장');
  await pressControl('Add');
  expect(await screen.findByRole('button', { name: 'Remove 대포통장' })).toBeVisible();
});

test('an ad made in the editor appears on Home with its label', async () => {
  await launchApp(server, { user: admin, link: '/admin/ads/new' });
  await enterText('Headline in Korean', '오늘의 김밥');
  await enterText('Headline in English', 'Fresh gimbap');
  await enterText('Link', 'https://example.com/gimbap');
  await pressControl('Save');
  await pressControl('Home', 'tab');
  expect(await screen.findByRole('link', { name: /Fresh gimbap/ })).toHaveTextContent(/Ad$/);
});

test('the ad editor refuses a path that opens no screen', async () => {
  await launchApp(server, { user: admin, link: '/admin/ads/new' });
  await enterText('Headline in Korean', '오늘의 김밥');
  await enterText('Headline in English', 'Fresh gimbap');
  await enterText('Link', '/gimbap');
  await pressControl('Save');
  expect(await screen.findByText('The app has no screen at this path.')).toBeVisible();
});
