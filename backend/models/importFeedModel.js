export function listImportFeeds(database) {
  return database('feeds');
}

export function findImportFeed(database, kind) {
  return database('feeds').where({ kind }).first();
}

/** Replaces the feed of `kind`. The earlier feed's results do not describe the new one. */
export async function replaceImportFeed(database, { kind, url, feedFormat }) {
  const [feed] = await database('feeds')
    .insert({
      kind,
      url,
      feedFormat,
      status: 'importing',
      lastSuccessAt: null,
      lastErrorAt: null,
      lastError: null,
    })
    .onConflict('kind')
    .merge()
    .returning('*');
  return feed;
}

/** Changes nothing when an admin has meanwhile replaced the feed. */
export async function updateImportFeed(database, { kind, url, feedFormat }, changes) {
  await database('feeds').where({ kind, url, feedFormat }).update(changes);
}
