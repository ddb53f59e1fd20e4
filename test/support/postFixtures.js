import { randomUUID } from 'node:crypto';

export const WAT_ARUN = { lat: 13.7437, lng: 100.4889 };

/** Inserts a ready media record without files, for tests that do not download it. */
export async function insertReadyMedia(server, user, kind = 'photo') {
  const [{ id }] = await server
    .database('media')
    .insert({
      uploaderId: user.id,
      uploadId: randomUUID(),
      status: 'ready',
      kind,
      width: 720,
      height: 1560,
    })
    .returning('id');
  return id;
}

export async function buildPostBody(server, author, { mediaKind, ...fields } = {}) {
  return {
    clientId: randomUUID(),
    mediaIds: fields.mediaIds ?? [await insertReadyMedia(server, author, mediaKind)],
    category: 'hotspot',
    caption: 'Sunset from the ferry',
    placeName: 'Wat Arun',
    ...WAT_ARUN,
    ...fields,
  };
}

export async function publishPost(server, author, fields) {
  const body = await buildPostBody(server, author, fields);
  return (await author.post('/posts').send(body).expect(201)).body;
}

export function buildCommentBody(post, text = 'Lovely light') {
  return { clientId: randomUUID(), targetType: 'post', targetId: post.id, text };
}

export async function createComment(author, post, text) {
  return (await author.post('/comments').send(buildCommentBody(post, text)).expect(201)).body;
}

/** Inserts `postCount` reels captioned "Reel 1" (the latest), "Reel 2" and so on. */
export async function insertReels(server, author, postCount) {
  await server.database.raw(
    `WITH inserted_posts AS (
       INSERT INTO posts (author_id, client_id, category, caption, lat, lng, place_name, created_at)
       SELECT :authorId, gen_random_uuid(), 'hotspot', 'Reel ' || n, :lat, :lng, 'Wat Arun',
              now() - n * interval '1 minute'
       FROM generate_series(1, :postCount) AS n RETURNING id
     )
     INSERT INTO media (uploader_id, upload_id, status, kind, width, height, owner_type, owner_id, sort_index)
     SELECT :authorId, id, 'ready', 'video', 720, 1560, 'post', id, 0 FROM inserted_posts`,
    { authorId: author.id, postCount, ...WAT_ARUN },
  );
}
