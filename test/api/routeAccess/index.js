import { importDirectory } from '@majung/backend/utils/importDirectory.js';

const tables = await importDirectory(new URL('./', import.meta.url), 'Access.js');

/** `[routeName, { expected, prepareRequest }]` for each route of every table. */
export const ACCESS_ENTRIES = tables.flatMap(Object.entries);

export const getRouteName = ({ method, path }) => `${method.toUpperCase()} ${path}`;

/** Resolves to a client for each key of `expected`, with new accounts. */
export async function createCallers(server) {
  const [user, otherUser, owner, admin] = await Promise.all(
    ['user', 'user', 'user', 'admin'].map((role) => server.createUser({ role })),
  );
  return { guest: server.guest, user, otherUser, owner, admin };
}
