import { buildConversationRows } from './conversationRows.js';

const createMessage = (senderId, index) => ({
  id: `message-${index}`,
  clientId: `client-${index}`,
  sequenceNumber: index + 1,
  senderId,
  createdAt: '2027-01-08T03:00:00Z',
});

/** Returns the rows, oldest first, that `minji` sees for one message by each of `senderIds`. */
function buildRows(senderIds, options) {
  return buildConversationRows({
    messages: senderIds.map(createMessage),
    outboxEntries: [],
    accountId: 'minji',
    counterpartReadSequenceNumber: 0,
    ...options,
  }).reverse();
}

test('only the newest read and the newest sent message show their status', () => {
  const rows = buildRows(['minji', 'somchai', 'minji', 'minji', 'minji'], {
    counterpartReadSequenceNumber: 3,
  });
  const marks = rows.map(({ showsStatus, status }) => showsStatus && status);
  expect(marks).toEqual([false, false, 'read', false, 'sent']);
});

test('an outbox entry that the history already holds adds no row', () => {
  const rows = buildRows(['minji'], { outboxEntries: [{ clientId: 'client-0' }] });
  expect(rows.map(({ status }) => status)).toEqual(['sent']);
});
