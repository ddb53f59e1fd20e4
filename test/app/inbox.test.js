import { screen, waitFor } from '@testing-library/react-native';
import { createComment, publishPost } from '../support/postFixtures.js';
import { setUpAppTestServer } from './support/appTestServer.js';
import { launchChatApp, openConversation, sendText } from './support/chatSteps.js';
import { pressControl } from './support/userActions.js';

const server = setUpAppTestServer();
const WITH_PERMISSION = { conditions: { notificationPermission: 'granted' } };

async function createEntryOfUnknownKind(user) {
  const { notifyUser } = await global.nodeRealm.importModule(
    'backend/services/notificationService.js',
  );
  await notifyUser(server.database, server.context, { userId: user.id, kind: 'fromNewerServer' });
}

const listLocalNotifications = (app) => app.simulator.getState().notifications;

test('an unread message shows a badge until its conversation is opened', async () => {
  const { partner } = await launchChatApp(server);
  await partner.sendText('Hello');
  await pressControl('Chats, 1 unread');
  await pressControl(/Hello/);
  await partner.client.waitForFrame('thread.read');
  await pressControl('Back');
  await pressControl('Back');
  expect(await screen.findByRole('button', { name: 'Chats' })).toBeVisible();
});

test('a message raises a local notification that links to its conversation', async () => {
  const { app, partner, link } = await launchChatApp(server, WITH_PERMISSION);
  await partner.sendText('Hello');
  await waitFor(() =>
    expect(listLocalNotifications(app)).toMatchObject([
      { title: partner.displayName, body: 'Hello', link },
    ]),
  );
});

test("reading a conversation dismisses its message's notification", async () => {
  const { app, partner, link } = await launchChatApp(server, WITH_PERMISSION);
  await partner.sendText('Hello');
  await waitFor(() => expect(listLocalNotifications(app)).toHaveLength(1));
  await app.openLink(link);
  await waitFor(() => expect(listLocalNotifications(app)).toEqual([]));
});

test("the end of a session dismisses the account's notifications", async () => {
  const { app, user, partner } = await launchChatApp(server, WITH_PERMISSION);
  await partner.sendText('Hello');
  await waitFor(() => expect(listLocalNotifications(app)).toHaveLength(1));
  await user.post('/auth/sign-out');
  await waitFor(() => expect(listLocalNotifications(app)).toEqual([]));
});

test('the open conversation raises a notification only in the background', async () => {
  const { app, partner } = await openConversation(server, WITH_PERMISSION);
  await partner.sendText('On screen');
  await screen.findByText('On screen');
  expect(listLocalNotifications(app)).toEqual([]);

  await app.setConditions({ isInForeground: false });
  await partner.sendText('In the background');
  await waitFor(() => expect(listLocalNotifications(app)).toHaveLength(1));
});

test('the notification permission is requested after the first sent message', async () => {
  const { app } = await openConversation(server);
  expect(app.simulator.getState().notificationPermission).toBe('undetermined');
  await sendText('Hello');
  await waitFor(() => expect(app.simulator.getState().notificationPermission).toBe('granted'));
});

test('opening the inbox clears its badge', async () => {
  const { user } = await launchChatApp(server);
  await createEntryOfUnknownKind(user);
  await pressControl('Inbox, 1 unread');
  await screen.findByText('News from Majung');
  await pressControl('Back');
  expect(await screen.findByRole('button', { name: 'Inbox' })).toBeVisible();
});

test("a comment's inbox entry opens the post's comments", async () => {
  const { user, partner } = await launchChatApp(server, { link: '/inbox' });
  await createComment(partner, await publishPost(server, user), 'Which pier?');
  await pressControl(/Which pier/);
  expect(await screen.findByLabelText('Add a comment')).toBeVisible();
});

test('the e-mail for unread chats can be turned off', async () => {
  const { user } = await launchChatApp(server, { link: '/me/notifications' });
  await pressControl(/Unread chats/, 'switch');
  await waitFor(async () => expect((await user.get('/me')).body.chatEmailEnabled).toBe(false));
});

test('a session that the server ends signs the app out', async () => {
  const { app, user } = await launchChatApp(server);
  await user.post('/auth/sign-out');
  await waitFor(() => expect(app.secureValues.has('session')).toBe(false));
});
