import { fetchBody } from './fetchBody.js';

/** Follows `nextCursor` to the end of a list and returns its pages. */
export async function fetchAllPages(client, path, query) {
  const pages = [];
  do {
    const cursor = pages.at(-1)?.nextCursor;
    pages.push(await fetchBody(client, path, { ...query, cursor }));
  } while (pages.at(-1).nextCursor);
  return pages;
}

export async function fetchAllIds(client, path, query) {
  const pages = await fetchAllPages(client, path, query);
  return pages.flatMap(({ items }) => items.map(({ id }) => id));
}
