import { insertOnce, queryRow } from '../database/queries.js';
import { buildVisibilitySql } from './fragments/visibility.js';

const ACCOUNT_COLUMNS = [
  'id',
  'authId',
  'displayName',
  'avatarMediaId',
  'homeCountry',
  'currentCountry',
  'language',
  'role',
  'wifiOnlyUpload',
  'chatEmailEnabled',
  'termsAcceptedAt',
  'suspendedAt',
  'deletionRequestedAt',
  'createdAt',
];

/** Returns SQL for what anybody may see of a user: `{ id, displayName, avatarMediaId }`. */
export function buildUserSummarySql(userAlias) {
  return `json_build_object(
    'id', ${userAlias}.id,
    'displayName', ${userAlias}.display_name,
    'avatarMediaId', ${userAlias}.avatar_media_id
  )`;
}

/** Returns the user with private fields, for that user or the server only. */
export function findAccount(database, id) {
  return database('users').where({ id }).first(ACCOUNT_COLUMNS);
}

export function findAccountByAuthId(database, authId) {
  return database('users').where({ authId }).first(ACCOUNT_COLUMNS);
}

export async function findOrInsertAccount(database, values) {
  const { id } = await insertOnce(database, 'users', ['authId'], values);
  return findAccount(database, id);
}

export async function updateAccount(database, id, changes) {
  if (Object.keys(changes).length > 0) await database('users').where({ id }).update(changes);
  return findAccount(database, id);
}

export function findVisibleUser(database, { id, viewerId }) {
  return queryRow(
    database,
    `SELECT id, display_name, avatar_media_id, home_country, created_at
     FROM users WHERE id = :id AND ${buildVisibilitySql({ author: 'users' })}`,
    { id, viewerId },
  );
}
