// A history is an array of one thread's messages in ascending `sequenceNumber` order.

/** A message that the viewer may not see keeps its sequence number, so that clients find no gap. */
export const HIDDEN_MESSAGE_FIELDS = {
  isHidden: true,
  senderId: null,
  sender: null,
  text: '',
  photo: null,
};

/** A message in `newMessages` replaces the one with the same sequence number. */
export function mergeMessages(history, newMessages) {
  const entries = [...history, ...newMessages].map((message) => [message.sequenceNumber, message]);
  return [...new Map(entries).values()].sort((a, b) => a.sequenceNumber - b.sequenceNumber);
}

/** Returns the messages after the last gap. */
export function getContiguousSuffix(history) {
  if (history.length === 0) return history;
  const offset = history.at(-1).sequenceNumber - (history.length - 1);
  return history.filter(({ sequenceNumber }, index) => sequenceNumber === offset + index);
}

export function hasGap(history) {
  return getContiguousSuffix(history).length < history.length;
}
