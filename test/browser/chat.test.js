import assert from 'node:assert/strict';
import { test } from 'node:test';
import { insertNumberedMessages } from '../support/numberedMessages.js';
import { waitUntil } from '../support/waitUntil.js';
import { setUpBrowserTests } from './support/browserEnvironment.js';

const { server, users, launchApp } = await setUpBrowserTests();

const openThread = (user, counterpart) =>
  user.api.post('/threads', { body: { userId: counterpart.id } });

async function sendText(app, text) {
  await app.enterText('Message', text);
  await app.pressControl('Send');
}

test('two phones exchange messages and read marks', async () => {
  const { id } = await openThread(users.traveler, users.resident);
  const buyerApp = await launchApp({ user: users.traveler, link: `/threads/${id}` });
  const sellerApp = await launchApp({ user: users.resident, link: '/threads' });

  await sendText(buyerApp, 'Is the car still available?');
  await sellerApp.pressControl(/Is the car still available/);
  await buyerApp.waitForText(/^Read$/);
  await sendText(sellerApp, 'Yes, come tomorrow.');

  await buyerApp.waitForText('Yes, come tomorrow.');
  assert.equal(await buyerApp.page.getByText('Is the car still available?').count(), 1);
});

test('a 5,000-message thread loads older messages on scroll and mounts only a window', async () => {
  const { id } = await openThread(users.traveler, users.jiwoo);
  await insertNumberedMessages(server.database, {
    threadId: id,
    senderId: users.jiwoo.id,
    messageCount: 5000,
  });
  const { page, waitForText } = await launchApp({ user: users.traveler, link: `/threads/${id}` });
  await waitForText('Message 5000');

  const bubbles = page.getByText(/^Message \d+$/);
  await waitUntil(
    async () => {
      await page.getByTestId('conversationHistory').evaluate((list) => (list.scrollTop += 500));
      const texts = await bubbles.allTextContents();
      return texts.some((text) => Number(text.split(' ')[1]) < 4840);
    },
    { timeoutMs: 60_000 },
  );
  assert.ok((await bubbles.count()) < 120);
});
