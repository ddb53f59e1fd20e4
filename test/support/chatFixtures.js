import { connectSocket } from './socketClient.js';

/** Returns two new users with a thread. Each has a connected `client` and `sendText(text)`. */
export async function createChat(server, recipientColumns) {
  const users = await Promise.all([server.createUser(), server.createUser(recipientColumns)]);
  const { body: thread } = await users[0]
    .post('/threads')
    .send({ userId: users[1].id })
    .expect(201);

  async function connectUser(user) {
    const client = await connectSocket(server, user);
    const sendText = (text, fields) =>
      client.submitMessage({ threadId: thread.id, text, ...fields });
    return { ...user, client, sendText };
  }
  const [sender, recipient] = await Promise.all(users.map(connectUser));
  return { threadId: thread.id, sender, recipient };
}

/** Returns the thread's first hundred messages as `user` sees them, oldest first. */
export async function fetchMessages(user, threadId) {
  const path = `/threads/${threadId}/messages?afterSequenceNumber=0&limit=100`;
  return (await user.get(path).expect(200)).body.items;
}
