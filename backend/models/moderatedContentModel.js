// Statements on the `table` of any content type.

/** An edit locks its content and then the report case, so moderation locks in the same order. */
export async function lockContent(transaction, table, id) {
  await transaction(table).where({ id }).forNoKeyUpdate().select('id');
}

/** Returns whether the content existed in `fromState`. */
export async function updateModerationState(database, table, { id, fromState, toState }) {
  const rowCount = await database(table)
    .where({ id, moderationState: fromState })
    .update({ moderationState: toState });
  return rowCount > 0;
}
