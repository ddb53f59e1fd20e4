import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { test } from 'node:test';
import { queryRow } from '@majung/backend/database/queries.js';
import { buildMediaListSql } from '@majung/backend/models/mediaModel.js';
import { getMediaDirectoryKey } from '@majung/backend/services/media/mediaFiles.js';
import { attachMedia, deleteUserMedia } from '@majung/backend/services/media/mediaService.js';
import { DAY_MS } from '@majung/common/rules/dates.js';
import { createChat } from '../support/chatFixtures.js';
import {
  createAd,
  openReportCase,
  resolveReportCase,
  sendReport,
} from '../support/moderationFixtures.js';
import { publishPost } from '../support/postFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { uploadPhoto, uploadVideo } from '../support/uploadFixtures.js';

const server = await setUpTestServer();

const getFilePath = ({ id }) => `/media/${id}/file`;
const hasFiles = ({ id }) =>
  existsSync(server.context.adapters.fileStorage.getPath(getMediaDirectoryKey(id)));

async function createUserWithAvatar() {
  const user = await server.createUser();
  const photo = await uploadPhoto(server, user);
  await user.put('/me/avatar').send({ mediaId: photo.id }).expect(200);
  return { user, photo };
}

function attachToUser(user, mediaList) {
  return server.database.transaction((transaction) =>
    attachMedia(transaction, {
      uploaderId: user.id,
      ownerType: 'user',
      ownerId: user.id,
      mediaIds: mediaList.map(({ id }) => id),
      allowsVideo: true,
    }),
  );
}

test('an unattached file is served to its uploader only', async () => {
  const uploader = await server.createUser();
  const path = getFilePath(await uploadPhoto(server, uploader));
  await uploader.get(path).expect(200).expect('Content-Type', 'image/jpeg');
  await (await server.createUser({ role: 'admin' })).get(path).expect(404);
  await (await server.createUser()).get(path).expect(404);
  await server.guest.get(path).expect(404);
});

test('an admin gets a chat photo only once it is reported', async () => {
  const admin = await server.createUser({ role: 'admin' });
  const { sender, recipient } = await createChat(server);
  const photo = await uploadPhoto(server, sender);
  const message = await sender.sendText('', { mediaId: photo.id });
  await admin.get(getFilePath(photo)).expect(404);
  await sendReport(recipient, { targetType: 'message', targetId: message.id });
  await admin.get(getFilePath(photo)).expect(200);
});

test("a removed post's file is served to nobody", async () => {
  const [author, admin] = await Promise.all([
    server.createUser(),
    server.createUser({ role: 'admin' }),
  ]);
  const photo = await uploadPhoto(server, author);
  const post = await publishPost(server, author, { mediaIds: [photo.id] });
  const { caseId } = await openReportCase(server, { targetId: post.id });
  await resolveReportCase(admin, caseId, 'removed');
  for (const client of [admin, author, server.guest])
    await client.get(getFilePath(photo)).expect(404);
});

test("an admin gets a paused ad's photo", async () => {
  const admin = await server.createUser({ role: 'admin' });
  const photo = await uploadPhoto(server, admin);
  await createAd(admin, { active: false, mediaIds: [photo.id] });
  await admin.get(getFilePath(photo)).expect(200);
});

test('an attached file is as visible as its owner', async () => {
  const { user, photo } = await createUserWithAvatar();
  const blockedUser = await server.createUser();
  await server.database('blocks').insert({ blockerId: user.id, blockedId: blockedUser.id });
  await server.guest.get(`/media/${photo.id}/thumbnail`).expect(200);
  await blockedUser.get(`/media/${photo.id}/thumbnail`).expect(404);
});

test('a range request gets the requested bytes', async () => {
  const path = getFilePath((await createUserWithAvatar()).photo);
  const { body: wholeFile } = await server.guest.get(path);
  const { body } = await server.guest.get(path).set('Range', 'bytes=10-19').expect(206);
  assert.deepEqual(body, wholeFile.subarray(10, 20));
});

test('a range past the end is unsatisfiable', async () => {
  const path = getFilePath((await createUserWithAvatar()).photo);
  const { headers } = await server.guest.get(path).set('Range', 'bytes=9999999-').expect(416);
  assert.match(headers['content-range'], /^bytes \*\/\d+$/);
});

test('a file may be cached privately and revalidated', async () => {
  const path = getFilePath((await createUserWithAvatar()).photo);
  const { headers } = await server.guest.get(path).expect('Cache-Control', /^private, max-age=/);
  await server.guest.get(path).set('If-None-Match', headers.etag).expect(304);
});

test('only its uploader can attach media', async () => {
  const photo = await uploadPhoto(server, await server.createUser());
  const otherUser = await server.createUser();
  const { body } = await otherUser.put('/me/avatar').send({ mediaId: photo.id });
  assert.equal(body.code, 'MEDIA_UNAVAILABLE');
  assert.equal((await otherUser.get('/me')).body.avatarMediaId, null);
});

test('a video cannot be an avatar', async () => {
  const user = await server.createUser();
  const video = await uploadVideo(server, user);
  const { body } = await user.put('/me/avatar').send({ mediaId: video.id });
  assert.equal(body.code, 'MEDIA_SELECTION_INVALID');
});

test('a media id cannot be attached twice in one list', async () => {
  const user = await server.createUser();
  const photo = await uploadPhoto(server, user);
  await assert.rejects(attachToUser(user, [photo, photo]), { code: 'MEDIA_SELECTION_INVALID' });
});

test('an owner lists its media in the order last attached', async () => {
  const user = await server.createUser();
  const [first, second] = [await uploadPhoto(server, user), await uploadPhoto(server, user)];
  await attachToUser(user, [first, second]);
  await attachToUser(user, [second, first]);
  const sql = `SELECT to_json(items) AS media FROM ${buildMediaListSql('user', ':id')}`;
  const { media } = await queryRow(server.database, sql, { id: user.id });
  assert.deepEqual(
    media.map(({ id }) => id),
    [second.id, first.id],
  );
});

test('detached media is served to nobody, and its files are removed', async () => {
  const { user, photo } = await createUserWithAvatar();
  await user.put('/me/avatar').send({ mediaId: null }).expect(200);
  await user.get(getFilePath(photo)).expect(404);
  await server.runJob('delete-unused-media');
  assert.equal(hasFiles(photo), false);
});

test('cleanup removes abandoned media and keeps attached and recent media', async () => {
  const { user, photo: attachedPhoto } = await createUserWithAvatar();
  const abandonedPhoto = await uploadPhoto(server, user);
  server.clock.advanceTime(3 * DAY_MS);
  const recentPhoto = await uploadPhoto(server, user);
  await server.runJob('delete-unused-media');
  assert.deepEqual([abandonedPhoto, attachedPhoto, recentPhoto].map(hasFiles), [false, true, true]);
});

test('cancelling an upload removes its files', async () => {
  const user = await server.createUser();
  const photo = await uploadPhoto(server, user);
  await user.delete(`/media/${photo.id}`).expect(204);
  assert.equal(hasFiles(photo), false);
});

test('attached media cannot be cancelled', async () => {
  const { user, photo } = await createUserWithAvatar();
  await user.delete(`/media/${photo.id}`).expect(404);
});

test("another user's upload cannot be cancelled", async () => {
  const [uploader, otherUser] = await server.createUsers(2);
  const photo = await uploadPhoto(server, uploader);
  await otherUser.delete(`/media/${photo.id}`).expect(404);
});

test("deleting a user's media removes all of that user's files and no others", async () => {
  const { user, photo } = await createUserWithAvatar();
  const unattachedPhoto = await uploadPhoto(server, user);
  const { photo: otherPhoto } = await createUserWithAvatar();
  await deleteUserMedia(server.context, user.id);
  assert.deepEqual([photo, unattachedPhoto, otherPhoto].map(hasFiles), [false, false, true]);
});

test('cleanup removes the files of an erased account', async () => {
  const { user, photo } = await createUserWithAvatar();
  await server.database('users').where({ id: user.id }).delete();
  await server.runJob('delete-unused-media');
  assert.equal(hasFiles(photo), false);
});
