import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createComment, publishPost } from '../support/postFixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

const fetchNewestEntry = async (user) => (await user.get('/notifications')).body.items[0];

async function setUpComment() {
  const [author, commenter] = await server.createUsers(2);
  const post = await publishPost(server, author);
  return { author, commenter, post, comment: await createComment(commenter, post) };
}

test("a comment's entry has its text", async () => {
  const { author, comment } = await setUpComment();
  assert.equal((await fetchNewestEntry(author)).commentText, comment.text);
});

test("a comment's entry links to the comments of its target", async () => {
  const { author, post } = await setUpComment();
  assert.equal((await fetchNewestEntry(author)).link, `/posts/${post.id}?section=comments`);
});

test("a deleted comment's entry has no text", async () => {
  const { author, commenter, comment } = await setUpComment();
  await commenter.delete(`/comments/${comment.id}`).expect(204);
  assert.equal((await fetchNewestEntry(author)).commentText, null);
});

test("a removed comment's entry has no text", async () => {
  const { author, comment } = await setUpComment();
  await server
    .database('comments')
    .where({ id: comment.id })
    .update({ moderationState: 'removed' });
  assert.equal((await fetchNewestEntry(author)).commentText, null);
});

test("a like's entry has the post's first photo", async () => {
  const { author, commenter, post } = await setUpComment();
  await commenter.put(`/posts/${post.id}/like`).expect(204);
  const { kind, photo } = await fetchNewestEntry(author);
  assert.deepEqual([kind, photo.id], ['postLiked', post.mediaIds[0]]);
});

test("a removed post's entry has no photo", async () => {
  const { author, post } = await setUpComment();
  await server.database('posts').where({ id: post.id }).update({ moderationState: 'removed' });
  assert.equal((await fetchNewestEntry(author)).photo, null);
});
