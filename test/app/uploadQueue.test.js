import { DAY_MS, MINUTE_MS } from '@majung/common/rules/dates.js';
import { CHUNK_BYTES } from '@majung/common/rules/media.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { setUpAppTestServer } from './support/appTestServer.js';
import { launchApp } from './support/launchApp.js';
import { createPhotoAsset, fillDraft } from './support/newPostSteps.js';
import { pressControl } from './support/userActions.js';

const server = setUpAppTestServer();

const waitUntilPosted = () => screen.findByText(/^Posted/);
const listPosts = ({ user }) => server.database('posts').where({ authorId: user.id });
const listMedia = ({ user }) => server.database('media').where({ uploaderId: user.id });

/** Opens a filled form. `sentChunks` records the index and connection type of each chunk. */
async function prepareDraft({ connectionType = 'wifi', chunkCount = 1 } = {}) {
  const user = await server.createUser({ wifiOnlyUpload: true });
  const app = await launchApp(server, {
    user,
    link: '/posts/new',
    settings: { wifiOnlyUpload: true },
    conditions: { connectionType },
  });
  await fillDraft(app, await createPhotoAsset(chunkCount * CHUNK_BYTES));

  const sentChunks = [];
  const onResponse = jest.fn();
  app.fetch.mockImplementation(async (url, options) => {
    const route = `${options.method} ${url.replace(server.url, '')}`;
    if (route === 'POST /media') {
      sentChunks.push(
        `${options.body.get('chunkIndex')} ${app.simulator.getState().connectionType}`,
      );
    }
    const response = await global.nodeRealm.fetch(url, options);
    onResponse(route);
    return response;
  });
  return { ...app, user, sentChunks, onResponse };
}

/** Posts five chunks, and drops to cellular at the connection check that follows the second. */
async function interruptAfterSecondChunk() {
  const app = await prepareDraft({ chunkCount: 5 });
  const connectionCheck = jest
    .spyOn(app.adapters.network, 'getConnectionType')
    .mockImplementation(async () => {
      if (app.sentChunks.length === 2) app.simulator.setState({ connectionType: 'cellular' });
      return app.simulator.getState().connectionType;
    });
  await pressControl('Post');
  await screen.findByText('Waiting for Wi-Fi');
  connectionCheck.mockRestore();
  return app;
}

function loseResponses(app, lostRoute) {
  app.onResponse.mockImplementation((route) => {
    if (route === lostRoute) throw new TypeError('The response was lost');
  });
}

async function returnToAppAfter(app, durationMs) {
  const clockOffsetMs = app.simulator.getState().clockOffsetMs + durationMs;
  await app.setConditions({ isInForeground: false, clockOffsetMs });
  await app.setConditions({ isInForeground: true });
}

test('acceptance check 7: a Wi-Fi-only post waits on cellular and completes on Wi-Fi', async () => {
  const app = await prepareDraft({ connectionType: 'cellular' });
  await pressControl('Post when on Wi-Fi');
  await screen.findByText('You’re on mobile data. 1 post is waiting for Wi-Fi.');

  await app.setConditions({ connectionType: 'wifi' });
  await waitUntilPosted();
  expect(app.sentChunks).toEqual(['0 wifi']);
  expect(await listPosts(app)).toHaveLength(1);
});

test('an upload that loses Wi-Fi resumes at the next chunk without using an attempt', async () => {
  const app = await interruptAfterSecondChunk();
  await app.setConditions({ connectionType: 'wifi' });
  await waitUntilPosted();

  expect(app.sentChunks).toEqual(['0 wifi', '1 wifi', '2 wifi', '3 wifi', '4 wifi']);
  const { state } = JSON.parse(await AsyncStorage.getItem(`store/${app.user.id}/uploadQueue`));
  expect(state.jobs[0].attempts).toBe(0);
});

test('after a restart an upload resumes from its own copy, which it then deletes', async () => {
  const app = await interruptAfterSecondChunk();
  app.pickedAssets.length = 0;
  await app.restart({ connectionType: 'wifi' });
  await app.openLink('/me/uploads');
  await waitUntilPosted();
  expect(app.sentChunks).toHaveLength(5);
  await waitFor(() => expect(app.files.size).toBe(0));
});

test('an upload that the server has dropped as abandoned is sent again', async () => {
  const app = await interruptAfterSecondChunk();
  server.clock.advanceTime(3 * DAY_MS);
  await server.runJob('delete-unused-media');
  await app.setConditions({ connectionType: 'wifi' });
  await waitUntilPosted();
  expect(app.sentChunks).toHaveLength(7);
});

test.each([
  ['vpn', 'Your VPN hides whether this is Wi-Fi.'],
  ['unknown', 'We can’t tell whether this is Wi-Fi.'],
])('on a connection of type %s a post waits and says why', async (connectionType, reason) => {
  const app = await prepareDraft({ connectionType });
  await pressControl('Post when on Wi-Fi');
  expect(await screen.findByText(`${reason} 1 post is waiting for Wi-Fi.`)).toBeVisible();
  expect(app.sentChunks).toEqual([]);
});

test('Send now uploads on cellular', async () => {
  const app = await prepareDraft({ connectionType: 'cellular' });
  await pressControl('Post when on Wi-Fi');
  await pressControl('Send now');
  await waitUntilPosted();
  expect(app.sentChunks).toEqual(['0 cellular']);
});

test.each(['POST /media', 'POST /posts'])(
  'a lost response to %s gives one media and one post',
  async (route) => {
    const app = await prepareDraft();
    loseResponses(app, route);
    await pressControl('Post');
    await screen.findByText('Trying again in 1 min');

    app.onResponse.mockReset();
    await returnToAppAfter(app, MINUTE_MS);
    await waitUntilPosted();
    expect(await listMedia(app)).toHaveLength(1);
    expect(await listPosts(app)).toHaveLength(1);
  },
);

test('a job fails after three retries and can be retried manually', async () => {
  const app = await prepareDraft();
  loseResponses(app, 'POST /media');
  await pressControl('Post');
  for (const minutes of [1, 5, 30]) {
    await screen.findByText(`Trying again in ${minutes} min`);
    await returnToAppAfter(app, minutes * MINUTE_MS);
  }
  await screen.findByText('Couldn’t upload');

  app.onResponse.mockReset();
  await pressControl('Retry');
  expect(await waitUntilPosted()).toBeVisible();
});

async function cancelUpload(statusPattern) {
  await pressControl(statusPattern);
  await pressControl('Cancel upload');
  await screen.findByText('Cancel this upload?');
  await pressControl('Cancel upload');
}

test('a deleted post is removed from My uploads', async () => {
  await prepareDraft();
  for (const name of ['Post', /Posted/, 'More options', 'Delete', 'Delete'])
    await pressControl(name);
  expect(await screen.findByText('No uploads yet')).toBeVisible();
});

test('cancelling deletes a post whose response was lost', async () => {
  const app = await prepareDraft();
  loseResponses(app, 'POST /posts');
  await pressControl('Post');
  await cancelUpload(/Trying again in 1 min/);
  await waitFor(async () => expect(await listPosts(app)).toEqual([]));
});

test('cancelling removes the files from the phone and the server', async () => {
  const app = await interruptAfterSecondChunk();
  await cancelUpload(/Waiting for Wi-Fi/);
  await waitFor(async () => expect(await listMedia(app)).toEqual([]));
  expect(app.files.size).toBe(0);
});
