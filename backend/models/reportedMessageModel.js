// A block hides messages from their recipient, who can still report them, so these ignore blocks.

const EVIDENCE_MESSAGE_COUNT = 10;

function selectMemberMessages(database, userId) {
  return database('messages')
    .whereIn('threadId', database('threadMembers').where({ userId }).select('threadId'))
    .where({ moderationState: 'visible' });
}

export function findReportableMessage(database, { id, reporterId }) {
  return selectMemberMessages(database, reporterId)
    .where({ id })
    .first('senderId', 'text', 'threadId');
}

/** Returns the last texts that `senderId` wrote in the reporter's threads, oldest first. */
export async function listLastReceivedTexts(database, { senderId, reporterId }) {
  const texts = await selectMemberMessages(database, reporterId)
    .where({ senderId })
    .whereNot({ text: '' })
    .orderBy('createdAt', 'desc')
    .orderBy('sequenceNumber', 'desc')
    .limit(EVIDENCE_MESSAGE_COUNT)
    .pluck('text');
  return texts.reverse();
}

/** Returns `{ threadId, userIds }`: the message's thread and its members. */
export function findMessageAudience(database, id) {
  const userIdsSql = `to_json(ARRAY(
    SELECT user_id FROM thread_members WHERE thread_id = messages.thread_id
  )) AS user_ids`;
  return database('messages').where({ id }).first('threadId', database.raw(userIdsSql));
}
