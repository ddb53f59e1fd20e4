import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { setUpAppTestServer } from './support/appTestServer.js';
import { launchApp } from './support/launchApp.js';
import { createPhotoAsset, fillDraft, pickAssets } from './support/newPostSteps.js';
import { enterText, pickDateTime, pressControl } from './support/userActions.js';

const server = setUpAppTestServer();

const WAT_PHO = { lat: 13.7465, lng: 100.493 };
const createVideoAsset = (durationMs) => ({
  uri: 'file:///gallery/video.mp4',
  kind: 'video',
  durationMs,
  bytes: new Uint8Array(1),
});

async function openNewPost(conditions) {
  const user = await server.createUser();
  return { ...(await launchApp(server, { user, conditions, link: '/posts/new' })), user };
}

const tapMap = async (position) =>
  fireEventAsync(await screen.findByTestId('map'), 'mapPress', position);

test('a post is published with everything that was entered', async () => {
  const app = await openNewPost();
  await pickAssets(app, await createPhotoAsset(), await createPhotoAsset());
  await enterText('Caption', 'Go at dawn');
  await pressControl('Activity');
  await pressControl(/Add a place/);
  await tapMap(WAT_PHO);
  await pressControl('Use this place');
  await pressControl(/Show location right away/);
  await pressControl('Choose a date');
  await pickDateTime('2099-01-12');
  await pressControl('Post');
  await screen.findByText(/^Posted/);

  const { id } = await server.database('posts').where({ authorId: app.user.id }).first();
  expect((await app.user.get(`/posts/${id}`)).body).toMatchObject({
    ...WAT_PHO,
    placeName: 'Wat Pho',
    caption: 'Go at dawn',
    category: 'activity',
    locationRevealAt: '2099-01-12',
    mediaIds: [expect.any(String), expect.any(String)],
  });
});

test('an empty form says what is missing', async () => {
  await openNewPost();
  await pressControl('Post');
  expect(await screen.findByText('Add at least one photo or a video.')).toBeVisible();
  expect(screen.getByText('Choose where this is.')).toBeVisible();
});

test('a draft survives leaving the screen and a restart', async () => {
  const app = await openNewPost();
  await fillDraft(app, await createPhotoAsset());
  await enterText('Caption', 'Half a thought');
  await pressControl('Back');
  await app.restart();
  await app.openLink('/posts/new');
  expect(await screen.findByDisplayValue('Half a thought')).toBeVisible();
  expect(screen.getByText('1 / 10')).toBeVisible();
  expect(screen.getByText('Picked on the map')).toBeVisible();
});

test('the form is empty again after posting', async () => {
  const app = await openNewPost({ connectionType: 'none' });
  await fillDraft(app, await createPhotoAsset());
  await pressControl('Post when back online');
  await screen.findByText('Waiting for a connection');
  await app.openLink('/posts/new');
  expect(await screen.findByText(/^Up to 10 photos/)).toBeVisible();
});

test('a 61-second video is refused and the draft is kept', async () => {
  const app = await openNewPost();
  await enterText('Caption', 'Long ride');
  await pickAssets(app, createVideoAsset(61_000));
  expect(await screen.findByText(/A video can be up to 60 seconds/)).toBeVisible();
  expect(screen.getByDisplayValue('Long ride')).toBeVisible();
});

test('of a photo picked with a video, the photo is kept', async () => {
  await pickAssets(await openNewPost(), createVideoAsset(5000), await createPhotoAsset());
  expect(await screen.findByText('Add photos or one video, but not both.')).toBeVisible();
  expect(screen.getByText('1 / 10')).toBeVisible();
});

test.each([
  ['a truncated file', (bytes) => bytes.subarray(0, -40), /damaged or incomplete/],
  ['a text file named .jpg', () => Buffer.from('Packing list'), /isn’t a photo or video/],
])('%s fails with its reason and reopens as a draft', async (_description, changeBytes, reason) => {
  const app = await openNewPost();
  const asset = await createPhotoAsset();
  await fillDraft(app, { ...asset, bytes: changeBytes(asset.bytes) });
  await enterText('Caption', 'Worth keeping');
  await pressControl('Post');
  await screen.findByText(reason);
  await pressControl('Edit');
  expect(await screen.findByDisplayValue('Worth keeping')).toBeVisible();
});

test('denied photo access is explained with a link to Settings', async () => {
  const app = await openNewPost({ photoPermission: 'denied' });
  await pickAssets(app);
  await screen.findByText(/needs access to your photos/);
  await pressControl('Open Settings');
  expect(app.simulator.getState().openedUrls).toEqual(['app-settings:']);
});

test('with location denied, the place is picked on the map', async () => {
  await openNewPost({ locationPermission: 'denied' });
  await pressControl(/Add a place/);
  await pressControl('My location');
  await screen.findByText('Open Settings');
  await tapMap(WAT_PHO);
  expect(await screen.findByDisplayValue('Wat Pho')).toBeVisible();
});

test('a typed place name stays when the pin moves', async () => {
  await openNewPost();
  await pressControl(/Add a place/);
  await pressControl('My location');
  await enterText('Place name', 'Our noodle stall');
  await tapMap(WAT_PHO);
  expect(await screen.findByDisplayValue('Our noodle stall')).toBeVisible();
});

test('the location can be revealed on the day after the trip ends', async () => {
  const app = await openNewPost();
  const trip = {
    id: 'trip',
    travelerIds: [],
    destination: 'TH',
    arrivalDate: '2099-01-05',
    departureDate: '2099-01-11',
  };
  await AsyncStorage.setItem('store/device/trip', JSON.stringify({ state: { trip }, version: 1 }));
  await app.restart();
  await app.openLink('/posts/new');
  await pressControl(/Show location right away/);
  await pressControl(/After my trip ends/);
  expect(await screen.findByText('Reveal location from Jan 12')).toBeVisible();
});

test('a picked photo becomes the avatar', async () => {
  const user = await server.createUser();
  const app = await launchApp(server, { user, link: '/me/profile' });
  app.pickedAssets.push(await createPhotoAsset());
  await pressControl('Change profile photo');
  await waitFor(async () => expect((await user.get('/me')).body.avatarMediaId).not.toBeNull());
});
