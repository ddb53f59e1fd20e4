import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  createFlaggedWord,
  createReportedPost,
  openReportCase,
  sendReport,
} from '../support/moderationFixtures.js';
import { fetchAllIds } from '../support/pagedLists.js';
import { createComment, publishPost } from '../support/postFixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
const admin = await server.createUser({ role: 'admin' });

const fetchPostStatus = async (client, post) => (await client.get(`/posts/${post.id}`)).status;

async function findOpenCase(target) {
  const { body } = await admin.get('/admin/reports?limit=100');
  return body.items.find(({ targetId }) => targetId === target.id);
}

test('a report is returned as open', async () => {
  const reporter = await server.createUser();
  const report = {
    targetType: 'user',
    targetId: admin.id,
    reason: 'jobScam',
    note: 'Asked for my passport',
  };
  const { id, createdAt, ...fields } = (await sendReport(reporter, report).expect(201)).body;
  assert.deepEqual(fields, { ...report, reporterId: reporter.id, state: 'open' });
});

test('two reporters leave a post visible', async () => {
  const { post } = await createReportedPost(server, 2);
  assert.equal(await fetchPostStatus(server.guest, post), 200);
});

test('three parallel reporters hide a post from everyone but its author', async () => {
  const { post, author } = await createReportedPost(server, 3);
  assert.equal(await fetchPostStatus(server.guest, post), 404);
  assert.equal(await fetchPostStatus(author, post), 200);
});

test("one user's repeated reports count once, however the id is spelled", async () => {
  const { post, reporters } = await createReportedPost(server, 2);
  await Promise.all(
    [post.id, post.id.toUpperCase()].map((targetId) =>
      sendReport(reporters[0], { targetId }).expect(201),
    ),
  );
  assert.equal((await findOpenCase(post)).reportCount, 2);
});

test('the author is told once why a post is hidden, under many parallel reports', async () => {
  const { post, author } = await createReportedPost(server, 1);
  const reporters = await server.createUsers(12);
  await Promise.all(reporters.map((reporter) => sendReport(reporter, { targetId: post.id })));
  const { body } = await author.get('/notifications');
  assert.deepEqual(
    body.items.map(({ kind, data }) => [kind, data.reason]),
    [['contentHidden', 'spam']],
  );
});

test('three reporters do not hide a comment', async () => {
  const post = await publishPost(server, admin);
  const comment = await createComment(admin, post);
  await openReportCase(server, { targetType: 'comment', targetId: comment.id }, 3);
  assert.equal((await findOpenCase(comment)).contentState, 'visible');
});

test('a phrase is reported by its slug', async () => {
  const report = { targetType: 'phrase', targetId: 'without.cilantro', reason: 'wrongTranslation' };
  await openReportCase(server, report);
  assert.match((await findOpenCase({ id: report.targetId })).snapshot.title, /cilantro/);
});

test('a malformed or unknown id is refused for every content type', async () => {
  for (const targetType of [...Object.keys(server.context.contentTypes), 'constructor']) {
    const reporter = await server.createUser();
    for (const targetId of ['not-an-id', '__proto__', "1' --", '\0', 7, randomUUID()]) {
      const { status } = await sendReport(reporter, { targetType, targetId });
      assert.ok([400, 404].includes(status), `${targetType} ${targetId} returned ${status}`);
    }
  }
});

test('a listed word sends a post to the queue without hiding it', async () => {
  await createFlaggedWord(admin, '여권 보관');
  const post = await publishPost(server, admin, { caption: '여권보관은 회사에서 합니다' });
  assert.deepEqual((await findOpenCase(post)).reasons, ['wordList']);
  assert.equal(await fetchPostStatus(server.guest, post), 200);
});

test('a word list match does not count as a reporter', async () => {
  const { word } = await createFlaggedWord(admin);
  const { post } = await createReportedPost(server, 2, { caption: word });
  assert.equal(await fetchPostStatus(server.guest, post), 200);
});

test('a removed word no longer matches', async () => {
  const { id, word } = await createFlaggedWord(admin);
  await publishPost(server, admin, { caption: word });
  await admin.delete(`/admin/words/${id}`).expect(204);
  assert.equal(await findOpenCase(await publishPost(server, admin, { caption: word })), undefined);
});

test('a word in another spelling is listed once', async () => {
  const { id } = await createFlaggedWord(admin, 'Easy Money');
  assert.equal((await createFlaggedWord(admin, 'easy-money')).id, id);
});

test('a word of only punctuation, which would match everything, is refused', async () => {
  assert.equal((await admin.post('/admin/words').send({ word: '!!!' })).status, 400);
});

test("a block hides the blocker's post from the blocked user until it is lifted", async () => {
  const [blocker, blockedUser] = await server.createUsers(2);
  const post = await publishPost(server, blocker);
  await blocker.put(`/blocks/${blockedUser.id}`);
  assert.equal(await fetchPostStatus(blockedUser, post), 404);
  await blocker.delete(`/blocks/${blockedUser.id}`);
  assert.equal(await fetchPostStatus(blockedUser, post), 200);
});

test('the pages of the block list hold each blocked user once', async () => {
  const [blocker, ...users] = await server.createUsers(6);
  const userIds = users.map(({ id }) => id);
  await Promise.all([...userIds, ...userIds].map((id) => blocker.put(`/blocks/${id}`).expect(204)));
  assert.deepEqual((await fetchAllIds(blocker, '/blocks', { limit: 2 })).sort(), userIds.sort());
});

test('blocking oneself is refused', async () => {
  assert.equal((await admin.put(`/blocks/${admin.id}`)).body.code, 'SELF_BLOCK_NOT_ALLOWED');
});

test('blocking an unknown user is refused', async () => {
  assert.equal((await admin.put(`/blocks/${randomUUID()}`)).status, 404);
});
