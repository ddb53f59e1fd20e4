import { insertOnce } from '../database/queries.js';
import { NEWEST_FIRST, queryPage } from './fragments/pagination.js';
import { buildUserSummarySql } from './userModel.js';

const FEEDBACK_COLUMNS = [
  'id',
  'userId',
  'category',
  'text',
  'appVersion',
  'platform',
  'status',
  'createdAt',
];
const SENDER_SQL = `(SELECT ${buildUserSummarySql('users')} FROM users WHERE id = user_id) AS sender`;

export function insertFeedback(database, feedback) {
  return insertOnce(database, 'feedback', ['clientId'], feedback);
}

export function findOwnFeedback(database, { id, userId }) {
  return database('feedback').where({ id, userId }).first(FEEDBACK_COLUMNS);
}

export function listFeedback(database, { status, ...page }) {
  const query = database('feedback')
    .where({ status })
    .select(...FEEDBACK_COLUMNS, database.raw(SENDER_SQL));
  return queryPage(database, NEWEST_FIRST, query, page);
}

export async function updateFeedbackStatus(database, id, status) {
  const [feedback] = await database('feedback').where({ id }).update({ status }, FEEDBACK_COLUMNS);
  return feedback;
}
