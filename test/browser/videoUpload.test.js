import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createVideoBytes } from '../support/mediaFixtures.js';
import { setUpBrowserTests } from './support/browserEnvironment.js';
import { choosePlace, pickFiles } from './support/newPostSteps.js';

const { users, launchApp } = await setUpBrowserTests();

test('a video plays after it is uploaded', async () => {
  const app = await launchApp({ user: users.traveler, link: '/posts/new' });
  const buffer = await createVideoBytes({ seconds: 3, extension: 'mov' });
  await pickFiles(app, [{ name: 'clip.mov', mimeType: 'video/quicktime', buffer }]);
  await choosePlace(app, 'Wat Arun');
  await app.pressControl('Post');
  await app.pressControl(/Posted/);

  const video = await app.page.waitForFunction(() =>
    [...document.querySelectorAll('video')].find(({ currentTime }) => currentTime > 0.5),
  );
  assert.deepEqual(
    await video.evaluate(({ videoWidth, videoHeight }) => [videoWidth, videoHeight]),
    [96, 160],
  );
});
