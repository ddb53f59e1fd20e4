import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sendReport } from '../support/moderationFixtures.js';
import { fetchAllIds } from '../support/pagedLists.js';
import { buildCommentBody, createComment, publishPost } from '../support/postFixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

async function setUpPost() {
  const [author, commenter] = await server.createUsers(2);
  return { author, commenter, post: await publishPost(server, author) };
}

function fetchCommentIds(client, post) {
  return fetchAllIds(client, '/comments', { targetType: 'post', targetId: post.id, limit: 1 });
}

test('comments are listed newest first', async () => {
  const { commenter, post } = await setUpPost();
  const olderComment = await createComment(commenter, post);
  server.clock.advanceTime(1000);
  const newerComment = await createComment(commenter, post);
  assert.deepEqual(await fetchCommentIds(server.guest, post), [newerComment.id, olderComment.id]);
});

test('a repeated request stores and notifies once', async () => {
  const { author, commenter, post } = await setUpPost();
  const body = buildCommentBody(post);
  await Promise.all([1, 2].map(() => commenter.post('/comments').send(body).expect(201)));
  assert.equal((await fetchCommentIds(author, post)).length, 1);
  assert.equal((await fetchAllIds(author, '/notifications')).length, 1);
});

test('a blank comment is refused', async () => {
  const { commenter, post } = await setUpPost();
  await commenter.post('/comments').send(buildCommentBody(post, ' \n ')).expect(400);
});

test("a blocked user's comment is neither listed nor counted", async () => {
  const { author, commenter, post } = await setUpPost();
  await createComment(commenter, post);
  const ownComment = await createComment(author, post);
  await author.put(`/blocks/${commenter.id}`);
  assert.deepEqual(await fetchCommentIds(author, post), [ownComment.id]);
  assert.equal((await author.get(`/posts/${post.id}`)).body.commentCount, 1);
});

test('a blocked user cannot comment', async () => {
  const { author, commenter, post } = await setUpPost();
  await author.put(`/blocks/${commenter.id}`);
  await commenter.post('/comments').send(buildCommentBody(post)).expect(404);
});

test('a content type without comments is not a target', async () => {
  const { author, commenter } = await setUpPost();
  const body = { ...buildCommentBody(author), targetType: 'user' };
  await commenter.post('/comments').send(body).expect(404);
});

test('a comment can be reported', async () => {
  const { author, commenter, post } = await setUpPost();
  const { id } = await createComment(commenter, post);
  await sendReport(author, { targetType: 'comment', targetId: id }).expect(201);
});

test('deleting a post deletes its comments', async () => {
  const { author, commenter, post } = await setUpPost();
  const { id } = await createComment(commenter, post);
  await author.delete(`/posts/${post.id}`);
  assert.deepEqual(await server.database('comments').where({ id }), []);
});
