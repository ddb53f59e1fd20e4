import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { setUpAppTestServer } from './support/appTestServer.js';
import { launchChatApp, listRowTexts, openConversation } from './support/chatSteps.js';
import { waitForPersistedCache } from './support/launchApp.js';
import { pressControl } from './support/userActions.js';

const SCAM_TEXT = 'Send the deposit first';
const HISTORY_PAGE_SIZE = 50;

const server = setUpAppTestServer();

const findCase = (targetId) => server.database('reportCases').where({ targetId }).first();

async function receiveMessage() {
  const chat = await openConversation(server);
  const message = await chat.partner.sendText(SCAM_TEXT);
  await waitForPersistedCache(SCAM_TEXT);
  return { ...chat, message };
}

async function removeMessage({ user, message }) {
  await user.post('/reports').send({ targetType: 'message', targetId: message.id, reason: 'scam' });
  const admin = await server.createUser({ role: 'admin' });
  const reportCase = await findCase(message.id);
  await admin.patch(`/admin/reports/${reportCase.id}`).send({ resolution: 'removed' }).expect(200);
}

async function submitReport() {
  await pressControl(/^Report/);
  await pressControl(/^Spam/);
  await pressControl('Send report');
}

test('a removed message is hidden in the open conversation', async () => {
  await removeMessage(await receiveMessage());
  await waitFor(() => expect(listRowTexts()).toEqual(['']));
});

test('a removed message is deleted from the cache of a closed conversation', async () => {
  const chat = await receiveMessage();
  await pressControl('Back');
  await screen.findByRole('tab', { name: 'Home' });
  await removeMessage(chat);
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('queryCache')).not.toContain(SCAM_TEXT),
  );
});

test('a message removed while offline is hidden on reconnection, even on an older page', async () => {
  const chat = await receiveMessage();
  await chat.app.setConditions({ connectionType: 'none' });
  await removeMessage(chat);
  await Promise.all(
    Array.from({ length: HISTORY_PAGE_SIZE }, () => chat.partner.sendText('Hello?')),
  );
  await chat.app.setConditions({ connectionType: 'wifi' });
  await waitFor(() => expect(listRowTexts()[0]).toBe(''));
});

test('a blocker reports from the list of blocked users', async () => {
  const { app, user, partner } = await launchChatApp(server);
  await user.put(`/blocks/${partner.id}`);
  await app.openLink('/me/blocked');
  await submitReport();
  await waitFor(async () => expect(await findCase(partner.id)).toBeDefined());
});

test('a blocked user reports from the conversation', async () => {
  const { app, user, partner, link } = await launchChatApp(server);
  await partner.put(`/blocks/${user.id}`);
  await app.openLink(link);
  await pressControl('More options');
  await submitReport();
  await waitFor(async () => expect(await findCase(partner.id)).toBeDefined());
});
