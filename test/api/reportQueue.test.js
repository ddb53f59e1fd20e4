import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@majung/common/rules/dates.js';
import {
  createFailedJob,
  createReportedPost,
  openReportCase,
  resolveReportCase,
  sendReport,
} from '../support/moderationFixtures.js';
import { fetchAllIds } from '../support/pagedLists.js';
import { publishPost } from '../support/postFixtures.js';
import { connectSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';
import { uploadPhoto } from '../support/uploadFixtures.js';

const server = await setUpTestServer();
const admin = await server.createUser({ role: 'admin' });

const isPostPublic = async (post) => (await server.guest.get(`/posts/${post.id}`)).ok;
const fetchCase = async (caseId) => (await admin.get(`/admin/reports/${caseId}`)).body;
const isSuspended = async (user) =>
  (await fetchAllIds(admin, '/admin/suspensions')).includes(user.id);

async function suspendUser(user) {
  const { caseId } = await openReportCase(server, { targetType: 'user', targetId: user.id });
  return resolveReportCase(admin, caseId, 'suspended');
}

async function reportAndDeletePhotoPost() {
  const author = await server.createUser();
  const photo = await uploadPhoto(server, author);
  const post = await publishPost(server, author, { mediaIds: [photo.id] });
  const { caseId } = await openReportCase(server, { targetId: post.id });
  await author.delete(`/posts/${post.id}`).expect(204);
  await server.runJob('delete-unused-media');
  return { author, caseId, photoPath: `/media/${photo.id}/file` };
}

test('a snapshot keeps the text through an edit', async () => {
  const { author, post, caseId } = await createReportedPost(server, 1, {
    caption: 'Buy followers',
  });
  await author.patch(`/posts/${post.id}`).send({ caption: 'Nice view' }).expect(200);
  assert.equal((await fetchCase(caseId)).snapshot.text, 'Buy followers');
});

test("a snapshot keeps a deleted post's photo, for admins only", async () => {
  const { author, photoPath } = await reportAndDeletePhotoPost();
  assert.equal((await admin.get(photoPath)).status, 200);
  assert.equal((await author.get(photoPath)).status, 404);
});

test('a snapshot and its photo are deleted 90 days after the decision', async () => {
  const { caseId, photoPath } = await reportAndDeletePhotoPost();
  await resolveReportCase(admin, caseId, 'removed').expect(200);
  server.clock.advanceTime(91 * DAY_MS);
  await server.runJob('clear-expired-report-snapshots');
  await server.runJob('delete-unused-media');
  server.clock.resetTime();
  assert.deepEqual((await fetchCase(caseId)).snapshot, { title: '', text: '', media: [] });
  assert.equal((await admin.get(photoPath)).status, 404);
});

test('dismissing restores a hidden post', async () => {
  const { post, caseId } = await createReportedPost(server, 3);
  await resolveReportCase(admin, caseId, 'dismissed');
  assert.equal(await isPostPublic(post), true);
});

test('the same reporters cannot hide a post again after a dismissal', async () => {
  const { post, caseId, reporters } = await createReportedPost(server, 3);
  await resolveReportCase(admin, caseId, 'dismissed');
  for (const reporter of reporters) await sendReport(reporter, { targetId: post.id }).expect(201);
  assert.equal(await isPostPublic(post), true);
});

test('three new reporters can hide a post again after a dismissal', async () => {
  const { post, caseId } = await createReportedPost(server, 3);
  await resolveReportCase(admin, caseId, 'dismissed');
  await openReportCase(server, { targetId: post.id }, 3);
  assert.equal(await isPostPublic(post), false);
});

test('a removed post is gone for its author too', async () => {
  const { author, post, caseId } = await createReportedPost(server, 3);
  await resolveReportCase(admin, caseId, 'removed');
  assert.equal((await author.get(`/posts/${post.id}`)).status, 404);
});

test('the author is told what was removed and why', async () => {
  const { author, caseId } = await createReportedPost(server, 1, { caption: 'Buy followers' });
  await resolveReportCase(admin, caseId, 'removed');
  const [notification] = (await author.get('/notifications')).body.items;
  assert.deepEqual(notification.data, {
    targetType: 'post',
    reason: 'spam',
    excerpt: 'Buy followers',
  });
});

test('of two parallel decisions, one is refused', async () => {
  const { caseId } = await createReportedPost(server, 3);
  const responses = await Promise.all([
    resolveReportCase(admin, caseId, 'removed'),
    resolveReportCase(admin, caseId, 'dismissed'),
  ]);
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
});

test("a suspension ends the user's token and socket", async () => {
  const user = await server.createUser();
  const socketClient = await connectSocket(server, user);
  await suspendUser(user);
  await socketClient.waitForClose();
  assert.equal((await user.get('/me')).status, 401);
});

for (const authId of ['suspended@majung.test', '+821012345678']) {
  test(`a suspended user is told at ${authId}, in their language`, async () => {
    await suspendUser(await server.createUser({ authId, language: 'ko' }));
    await server.runQueuedJobs();
    assert.match(server.sentMessages.find(({ to }) => to === authId).text, /정지/);
  });
}

test('an admin cannot be suspended', async () => {
  assert.equal((await suspendUser(admin)).body.code, 'RESOLUTION_NOT_AVAILABLE');
});

test('lifting a suspension restores everything but the removed post', async () => {
  const { author, post, caseId } = await createReportedPost(server, 1);
  const otherPost = await publishPost(server, author);
  await resolveReportCase(admin, caseId, 'suspended');
  assert.equal(await isPostPublic(otherPost), false);
  await admin.delete(`/admin/suspensions/${author.id}`);
  assert.deepEqual([await isPostPublic(otherPost), await isPostPublic(post)], [true, false]);
});

test('undoing a suspension restores the author and the post', async () => {
  const { post, caseId } = await createReportedPost(server, 3);
  await resolveReportCase(admin, caseId, 'suspended');
  await admin.post(`/admin/reports/${caseId}/undo`).expect(200);
  assert.equal(await isPostPublic(post), true);
});

test('undoing an old decision leaves a later suspension', async () => {
  const { author, caseId } = await createReportedPost(server, 1);
  await resolveReportCase(admin, caseId, 'suspended');
  await admin.delete(`/admin/suspensions/${author.id}`);
  server.clock.advanceTime(DAY_MS);
  await suspendUser(author);
  await admin.post(`/admin/reports/${caseId}/undo`).expect(200);
  assert.equal(await isSuspended(author), true);
});

test('the audit log names the admin and the suspended user', async () => {
  const user = await server.createUser();
  await suspendUser(user);
  const { body } = await admin.get('/admin/audit-log?limit=100');
  const entry = body.items.find(({ targetId }) => targetId === user.id);
  assert.deepEqual(
    [entry.action, entry.admin.id, entry.targetName],
    ['userSuspended', admin.id, user.displayName],
  );
});

test('the summary counts reports once for each target', async () => {
  const fetchCount = async () => (await admin.get('/admin/summary')).body.openReportCount;
  const initialCount = await fetchCount();
  await createReportedPost(server, 2);
  assert.equal(await fetchCount(), initialCount + 1);
});

test('a count of the summary stops at 100', async () => {
  const feedback = { category: 'idea', text: 'Add a dark theme', createdAt: new Date() };
  await server.database('feedback').insert(Array(101).fill(feedback));
  assert.equal((await admin.get('/admin/summary')).body.newFeedbackCount, 100);
});

test('a failed job is listed with its error', async () => {
  const jobId = await createFailedJob(server, admin.id);
  const { body } = await admin.get('/admin/failed-jobs');
  assert.match(body.items.find(({ id }) => id === jobId).errorMessage, /SMTP/);
});

test('a retried job runs again', async () => {
  const user = await server.createUser();
  await admin.post(`/admin/failed-jobs/${await createFailedJob(server, user.id)}/retry`);
  await server.runQueuedJobs();
  assert.ok(server.sentMessages.some(({ to }) => to === user.authId));
});
