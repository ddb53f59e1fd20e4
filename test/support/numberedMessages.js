/** Fills an empty thread with the texts `Message 1` to `Message ${messageCount}`. */
export async function insertNumberedMessages(database, { threadId, senderId, messageCount }) {
  await database.raw(
    `INSERT INTO messages (thread_id, sequence_number, sender_id, client_id, text, created_at)
     SELECT ?, n, ?, gen_random_uuid(), 'Message ' || n, now()
     FROM generate_series(1, CAST(? AS integer)) AS n`,
    [threadId, senderId, messageCount],
  );
  await database('threads').where({ id: threadId }).update({ lastSequenceNumber: messageCount });
}
