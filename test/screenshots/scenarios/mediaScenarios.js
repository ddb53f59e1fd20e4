import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@majung/common/rules/dates.js';
import { MEGABYTE } from '@majung/common/rules/media.js';
import memoize from 'lodash-es/memoize.js';
import { renderReel } from '../../../dev/artwork/reels.js';
import { renderScene } from '../../../dev/artwork/scenes/index.js';
import { uploadDemoMedia } from '../../../dev/demo/uploadDemoMedia.js';
import { choosePlace, pickFiles, pinCurrentPosition } from '../../browser/support/newPostSteps.js';
import { createVideoBytes } from '../../support/mediaFixtures.js';
import { publishPost } from '../../support/postFixtures.js';

const NEW_POST = { route: 'NewPost', link: '/posts/new', user: 'traveler' };
const MY_UPLOADS = { route: 'MyUploads', link: '/me/uploads', user: 'traveler' };

const renderReelOnce = memoize(renderReel);
const renderSceneOnce = memoize(renderScene);

async function pickScenes(app, sceneNames, labelKey) {
  const buffers = await Promise.all(sceneNames.map((name) => renderSceneOnce(name)));
  await pickFiles(
    app,
    buffers.map((buffer) => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer })),
    labelKey,
  );
}

async function pickVideo(app, buffer) {
  await pickFiles(app, [{ name: 'clip.mp4', mimeType: 'video/mp4', buffer }]);
}

const openRevealMenu = (app) => app.pressControl(new RegExp(app.t('revealDate.visibleTitle')));

function buildJob(file, placeName, { upload, ...fields }) {
  return {
    id: randomUUID(),
    postDraft: { placeName, files: [{ ...file, byteCount: 8 * MEGABYTE }] },
    uploads: [{ uploadId: randomUUID(), status: 'uploading', nextChunkIndex: 5, ...upload }],
    state: 'waiting',
    resumeAtMs: 0,
    ...fields,
  };
}

/** Turns the files of a draft into one stored job for each state. */
async function showEveryJobState(app, { server, user }) {
  await pickScenes(app, ['noodle-bowl', 'wat-arun', 'nam-song-kayak', 'mekong-night-market']);
  const storageKey = `store/${user.id}/uploadQueue`;
  const storedQueue = JSON.parse(await app.page.evaluate((key) => localStorage[key], storageKey));
  const { files } = storedQueue.state.draft;
  const media = await uploadDemoMedia(server.context, user, await renderSceneOnce('phin-coffee'));
  const error = { code: 'NETWORK_FAILED' };
  storedQueue.state.jobs = [
    buildJob(files[0], 'Boat noodles', {}),
    buildJob(files[1], 'Wat Arun', { wifiOnly: true }),
    buildJob(files[2], 'Kayaking down the Nam Song river in Vang Vieng', {
      error,
      resumeAtMs: Date.now() + 5 * MINUTE_MS,
    }),
    buildJob(files[3], 'Night market', { error, state: 'failed' }),
    buildJob(null, 'Egg coffee', {
      state: 'done',
      postedAt: new Date(Date.now() - DAY_MS),
      upload: { mediaId: media.id },
    }),
  ];
  await app.page.evaluate(
    (entry) => localStorage.setItem(...entry),
    [storageKey, JSON.stringify(storedQueue)],
  );
  await app.page.route(`${server.url}/media`, () => {});
  await app.openLink(MY_UPLOADS.link);
}

async function linkToReportedPhotos({ server, users }) {
  const author = await server.createUser();
  const mediaIds = [];
  for (const name of ['wat-arun', 'canal-longtail']) {
    mediaIds.push((await uploadDemoMedia(server.context, author, await renderSceneOnce(name))).id);
  }
  const { id: targetId } = await publishPost(server, author, { mediaIds });
  await users.traveler.api.post('/reports', {
    body: { targetType: 'post', targetId, reason: 'spam' },
  });
  const { items } = await users.admin.api.get('/admin/reports');
  return `/admin/reports/${items[0].id}`;
}

export default {
  name: 'media',
  seeds: ['avatars'],
  scenarios: [
    {
      ...NEW_POST,
      name: 'new-post',
      conditions: { connectionType: 'cellular' },
      async prepareScreen(app) {
        await choosePlace(app, 'Wat Arun');
        await openRevealMenu(app);
        await app.pressControl(new RegExp(app.t('revealDate.tomorrow')));
        await app.page.getByRole('switch').click();
        await app.enterText(app.t('newPost.caption'), 'Take the 5:30 ferry and sit on the left.');
        await pickScenes(app, ['wat-arun', 'canal-longtail']);
      },
    },
    { ...NEW_POST, name: 'new-post-empty' },
    { ...NEW_POST, name: 'new-post-guest', state: 'guest' },
    { ...NEW_POST, name: 'new-post-offline', state: 'offline' },
    {
      ...NEW_POST,
      name: 'new-post-invalid',
      prepareScreen: (app) => app.pressControl(app.t('newPost.submit')),
    },
    {
      ...NEW_POST,
      name: 'new-post-video',
      prepareScreen: async (app) => pickVideo(app, await renderReelOnce('wat-arun')),
    },
    {
      ...NEW_POST,
      name: 'new-post-video-too-long',
      prepareScreen: async (app) => pickVideo(app, await createVideoBytes({ seconds: 61 })),
    },
    {
      ...NEW_POST,
      name: 'new-post-photos-denied',
      state: 'denied',
      conditions: { photoPermission: 'denied' },
      prepareScreen: (app) => app.pressControl(app.t('media.addPhotosOrVideo')),
    },
    { ...NEW_POST, name: 'new-post-reveal-menu', prepareScreen: openRevealMenu },
    {
      ...NEW_POST,
      name: 'place',
      route: 'PostPlace',
      conditions: { position: { lat: 13.7437, lng: 100.4889 } },
      prepareScreen: pinCurrentPosition,
    },
    {
      ...NEW_POST,
      name: 'place-location-denied',
      state: 'denied',
      route: 'PostPlace',
      conditions: { locationPermission: 'denied' },
      prepareScreen: pinCurrentPosition,
    },
    {
      ...MY_UPLOADS,
      name: 'uploads',
      link: NEW_POST.link,
      conditions: { connectionType: 'cellular' },
      prepareScreen: showEveryJobState,
    },
    { ...MY_UPLOADS, name: 'uploads-empty' },
    { ...MY_UPLOADS, name: 'uploads-guest', state: 'guest' },
    {
      name: 'photo-field',
      route: 'AdminNewAd',
      link: '/admin/ads/new',
      user: 'admin',
      async prepareScreen(app) {
        await pickScenes(app, ['wat-arun'], 'media.addPhotos');
        await app.page.getByLabel(app.t('media.removePhoto', { number: 1 })).waitFor();
      },
    },
    {
      name: 'photo-viewer',
      route: 'AdminReport',
      link: linkToReportedPhotos,
      user: 'admin',
      prepareScreen: (app) => app.pressControl(app.t('admin.reports.openPhoto', { number: 2 })),
    },
    { name: 'avatar', route: 'ProfileForm', link: '/me/profile', user: 'haneul' },
  ],
};
