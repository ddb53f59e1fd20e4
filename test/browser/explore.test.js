import assert from 'node:assert/strict';
import { test } from 'node:test';
import { publishPost } from '../support/postFixtures.js';
import { uploadPhoto, uploadVideo } from '../support/uploadFixtures.js';
import { setUpBrowserTests } from './support/browserEnvironment.js';

const { server, launchApp } = await setUpBrowserTests();

async function publishReel() {
  const author = await server.createUser();
  const video = await uploadVideo(server, author);
  await publishPost(server, author, { mediaIds: [video.id] });
  return video.url;
}

function waitForPlayback(page, videoUrl) {
  return page.waitForFunction(
    (url) =>
      [...document.querySelectorAll('video')].some(
        (video) => video.src === url && video.currentTime > 0,
      ),
    videoUrl,
  );
}

function listPlayingUrls(page) {
  return page
    .locator('video')
    .evaluateAll((videos) => videos.filter(({ paused }) => !paused).map(({ src }) => src));
}

test('playback follows the visible reel', async () => {
  const olderUrl = await publishReel();
  const latestUrl = await publishReel();
  const { page } = await launchApp({ link: '/explore' });
  await waitForPlayback(page, latestUrl);
  assert.deepEqual(await listPlayingUrls(page), [latestUrl]);

  await page
    .getByLabel('Feed', { exact: true })
    .evaluate((feed) => feed.scrollBy(0, feed.clientHeight));
  await waitForPlayback(page, olderUrl);
  assert.deepEqual(await listPlayingUrls(page), [olderUrl]);
});

test('a photo fills its page of the feed', async () => {
  const author = await server.createUser();
  await publishPost(server, author, { mediaIds: [(await uploadPhoto(server, author)).id] });
  const { page } = await launchApp({ link: '/explore' });
  assert.deepEqual(
    await page.getByLabel('Photo 1 of 1').boundingBox(),
    await page.getByLabel('Feed', { exact: true }).boundingBox(),
  );
});
