import { subscribeToSocketEvents } from '@majung/mobile/services/socketEvents.js';
import { screen } from '@testing-library/react-native';
import { launchApp } from './launchApp.js';
import { enterText, pressControl } from './userActions.js';

const { importModule } = global.nodeRealm;

/** Resolves when the app next opens a socket. */
export function waitForNextConnection() {
  return new Promise((resolve) => {
    const unsubscribe = subscribeToSocketEvents(({ type }) => {
      if (type !== 'sync.required') return;
      unsubscribe();
      resolve();
    });
  });
}

/** Launches the app as `user`, who has a thread with `partner`, and waits for its socket. */
export async function launchChatApp(server, options) {
  const { createChat, fetchMessages } = await importModule('test/support/chatFixtures.js');
  const { threadId, sender: partner, recipient: user } = await createChat(server);
  const connectionPromise = waitForNextConnection();
  const app = await launchApp(server, { user: { ...user, client: undefined }, ...options });
  await connectionPromise;

  return {
    app,
    user,
    partner,
    link: `/threads/${threadId}`,
    fetchStoredMessages: () => fetchMessages(partner, threadId),
  };
}

export async function openConversation(server, options) {
  const chat = await launchChatApp(server, options);
  await chat.app.openLink(chat.link);
  await screen.findByText('Say hello');
  return chat;
}

export async function sendText(text) {
  await enterText('Message', text);
  await pressControl('Send');
}

/** Returns the text of every row of the conversation, mounted or not, oldest first. */
export function listRowTexts() {
  const rows = screen.getByTestId('conversationHistory').props.data;
  return rows.map(({ message }) => message.text).reverse();
}
