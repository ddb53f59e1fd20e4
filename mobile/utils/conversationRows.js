import dayjs from 'dayjs';

function isWithinSameUnit(first, second, unit) {
  return Boolean(first && second) && dayjs(first.createdAt).isSame(second.createdAt, unit);
}

/** A run is one sender's consecutive messages within one minute. It shows its sender and time once. */
function isSameRun(first, second) {
  return first?.senderId === second?.senderId && isWithinSameUnit(first, second, 'minute');
}

/**
 * Returns a conversation's rows, newest first: the outbox, then the stored messages in the server's
 * order. An own message has a `status` of `pending`, `failed`, `sent` or `read`, and keeps its `key`
 * when it is acknowledged. Only the newest sent and the newest read message have `showsStatus`.
 */
export function buildConversationRows({
  messages,
  outboxEntries,
  accountId,
  counterpartReadSequenceNumber,
}) {
  const getStatus = (message) => {
    if (message.senderId !== accountId) return null;
    return message.sequenceNumber <= counterpartReadSequenceNumber ? 'read' : 'sent';
  };

  const statuses = messages.map(getStatus);
  const markedIndexes = [statuses.lastIndexOf('read'), statuses.lastIndexOf('sent')];

  const storedRows = messages.map((message, index) => {
    const [previous, next] = [messages[index - 1], messages[index + 1]];
    const status = statuses[index];
    return {
      key: status ? message.clientId : message.id,
      message,
      status,
      startsDay: !isWithinSameUnit(previous, message, 'day'),
      startsRun: !isSameRun(previous, message),
      endsRun: !isSameRun(message, next),
      showsStatus: markedIndexes.includes(index),
    };
  });

  // Catch-up can return a message whose acknowledgement was lost.
  const storedKeys = new Set(storedRows.map(({ key }) => key));
  const outboxRows = outboxEntries
    .filter(({ clientId }) => !storedKeys.has(clientId))
    .map((entry, index) => ({
      key: entry.clientId,
      message: entry,
      status: entry.error ? 'failed' : 'pending',
      startsRun: index === 0,
    }));

  return [...storedRows, ...outboxRows].reverse();
}
