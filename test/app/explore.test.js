import { addDays } from '@majung/common/rules/dates.js';
import { getZonedDate } from '@majung/common/rules/timeZones.js';
import ReelActions from '@majung/mobile/components/explore/ReelActions.js';
import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { fetchAllIds } from '../support/pagedLists.js';
import { createComment, insertReels, publishPost } from '../support/postFixtures.js';
import { setUpAppTestServer } from './support/appTestServer.js';
import { launchApp, waitForPersistedCache } from './support/launchApp.js';
import { activePlayers } from './support/mocks/expoVideo.js';
import { signInByEmail } from './support/signInSteps.js';
import { enterText, pressControl } from './support/userActions.js';

// Every render of a feed item renders its ReelActions, so a spy on that counts item renders.
jest.mock('@majung/mobile/components/explore/ReelActions.js', () =>
  jest.fn(jest.requireActual('@majung/mobile/components/explore/ReelActions.js').default),
);

const PAGE_SIZE = { width: 390, height: 760 };

const server = setUpAppTestServer();
let author;
let reader;

beforeEach(async () => {
  await server.database('posts').delete();
  [author, reader] = await Promise.all([server.createUser(), server.createUser()]);
});

async function layOutFeed() {
  const feed = await screen.findByLabelText('Feed');
  const layoutEvent = { nativeEvent: { layout: PAGE_SIZE } };
  // This event bubbles to the screen's root view.
  await fireEventAsync(screen.getByLabelText('Sort and filter'), 'layout', layoutEvent);
  await fireEventAsync(feed, 'layout', layoutEvent);
}

async function openFeed(options) {
  const app = await launchApp(server, { user: reader, link: '/explore', ...options });
  await layOutFeed();
  return app;
}

async function scrollToIndex(index) {
  const feed = screen.getByLabelText('Feed');
  const contentSize = { ...PAGE_SIZE, height: feed.props.data.length * PAGE_SIZE.height };
  await fireEventAsync(feed, 'contentSizeChange', contentSize.width, contentSize.height);
  await fireEventAsync.scroll(feed, {
    nativeEvent: {
      contentOffset: { x: 0, y: index * PAGE_SIZE.height },
      contentSize,
      layoutMeasurement: PAGE_SIZE,
    },
  });
}

const listPlayingPlayers = () => [...activePlayers].filter(({ playing }) => playing);
const fetchPost = async ({ id }) => (await reader.get(`/posts/${id}`)).body;

/** The server's clock goes to noon, so that tomorrow cannot begin during the test. */
function createHiddenLocationPost() {
  const today = getZonedDate(new Date(), 'Asia/Bangkok');
  server.clock.setTime(`${today}T12:00+07:00`);
  return publishPost(server, author, { caption: 'My hotel', locationRevealAt: addDays(today, 1) });
}

test('acceptance check 6: another account sees no pin, and the post is not in Nearby', async () => {
  await createHiddenLocationPost();
  await openFeed();
  expect(screen.getByText('The location is hidden for now')).toBeVisible();
  expect(screen.queryByText(/Wat Arun/)).toBeNull();
  await pressControl('Nearby', 'tab');
  expect(await screen.findByText('No posts yet')).toBeVisible();
});

test('acceptance check 6: the author sees the pin and its reveal date', async () => {
  await createHiddenLocationPost();
  await openFeed({ user: author });
  expect(screen.getByRole('button', { name: /Wat Arun/ })).toBeVisible();
  expect(screen.getByText(/^Others see this location from/)).toBeVisible();
});

test('only the visible reel plays, and only the next one is preloaded', async () => {
  await insertReels(server, author, 6);
  const videoUrls = (await reader.get('/posts')).body.items.map(({ media }) => media[0].url);
  await openFeed();
  for (const index of [0, 1, 2, 3, 2]) {
    await scrollToIndex(index);
    await waitFor(() =>
      expect(
        Object.fromEntries([...activePlayers].map(({ source, playing }) => [source.uri, playing])),
      ).toEqual({
        [videoUrls[index]]: true,
        [videoUrls[index + 1]]: false,
      }),
    );
    expect(activePlayers.size).toBe(2);
  }
});

test.each([
  ['the tab', () => pressControl('Me', 'tab')],
  ['the app', (app) => app.setConditions({ isInForeground: false })],
])('sound stops when %s loses focus', async (_subject, removeFocus) => {
  await insertReels(server, author, 2);
  const app = await openFeed();
  await pressControl('Turn sound on');
  expect(listPlayingPlayers().map(({ muted }) => muted)).toEqual([false]);
  await removeFocus(app);
  await waitFor(() => expect(listPlayingPlayers()).toHaveLength(0));
});

test('a like re-renders one item', async () => {
  await insertReels(server, author, 3);
  await openFeed();
  await screen.findByText(/km$/);
  ReelActions.mockClear();
  await pressControl('Like');
  await screen.findByLabelText('Unlike');
  const renderedCaptions = ReelActions.mock.calls.map(([{ post }]) => post.caption);
  expect([...new Set(renderedCaptions)]).toEqual(['Reel 1']);
});

test('a feed of 1,000 posts mounts only a window of them', async () => {
  await insertReels(server, author, 1000);
  const app = await launchApp(server, { user: reader });
  // The largest page size reaches the end in ten requests.
  app.fetch.mockImplementation((url, options) =>
    global.nodeRealm.fetch(url.replace('/posts?', '/posts?limit=100&'), options),
  );
  await app.openLink('/explore');
  await layOutFeed();
  for (let postCount = 100; postCount <= 1000; postCount += 100) {
    await waitFor(() => expect(screen.getByLabelText('Feed').props.data.length).toBe(postCount));
    await scrollToIndex(postCount - 1);
  }
  await screen.findByText('Reel 1000');
  expect(screen.getAllByText(/^Reel \d+$/, { includeHiddenElements: true }).length).toBeLessThan(
    10,
  );
});

test('a double tap likes a post', async () => {
  const post = await publishPost(server, author);
  await openFeed();
  const photo = screen.getByLabelText('Photo 1 of 1');
  fireEvent.press(photo);
  fireEvent.press(photo);
  await waitFor(async () => expect((await fetchPost(post)).isLiked).toBe(true));
});

test("a guest's like is sent after signing in", async () => {
  const post = await publishPost(server, author);
  await openFeed({ user: undefined });
  await pressControl('Like');
  await signInByEmail(server, reader.authId);
  await waitFor(async () => expect((await fetchPost(post)).isLiked).toBe(true));
});

test('an offline like stays pending through a restart and is sent on reconnection', async () => {
  const post = await publishPost(server, author);
  const app = await openFeed();
  await waitForPersistedCache(post.id);
  await app.setConditions({ connectionType: 'none' });
  await pressControl('Like');
  await app.restart();
  await app.openLink('/explore');
  expect(await screen.findByLabelText('Unlike')).toHaveTextContent(/Waiting/);
  await app.setConditions({ connectionType: 'wifi' });
  await waitFor(async () => expect((await fetchPost(post)).likeCount).toBe(1));
});

test('an offline comment is shown as pending and sent on reconnection', async () => {
  const post = await publishPost(server, author);
  const app = await openFeed();
  await app.setConditions({ connectionType: 'none' });
  await pressControl('Comments');
  await enterText('Add a comment', 'Which pier?');
  await pressControl('Send comment');
  await screen.findByText('Sends when you’re online');
  await app.setConditions({ connectionType: 'wifi' });
  await waitFor(async () => expect((await fetchPost(post)).commentCount).toBe(1));
  expect(screen.getAllByText('Which pier?')).toHaveLength(1);
});

test('a refused comment keeps its text and offers a retry', async () => {
  const post = await publishPost(server, author);
  await openFeed();
  await pressControl('Comments');
  await screen.findByText('No comments yet');
  await author.delete(`/posts/${post.id}`);
  await enterText('Add a comment', 'Which pier?');
  await pressControl('Send comment');
  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.getByText('Which pier?')).toBeVisible();
});

test("an author deletes another user's comment", async () => {
  await createComment(reader, await publishPost(server, author));
  await openFeed({ user: author });
  for (const name of ['Comments', 'Comment options', 'Delete', 'Delete']) await pressControl(name);
  expect(await screen.findByText('No comments yet')).toBeVisible();
});

test('Nearby shows popular posts when location access is denied', async () => {
  const popularPost = await publishPost(server, author, { caption: 'Most liked' });
  await author.put(`/posts/${popularPost.id}/like`);
  await publishPost(server, author);
  await openFeed({ conditions: { locationPermission: 'denied' } });
  await pressControl('Nearby', 'tab');
  expect(await screen.findByText('Most liked')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeVisible();
});

test('a saved post appears in Saved', async () => {
  await publishPost(server, author);
  const app = await openFeed();
  await pressControl('Save');
  await app.openLink('/me/saved');
  expect(await screen.findByText('0 · Hot spot')).toBeVisible();
});

test('an edited caption appears in the feed', async () => {
  await publishPost(server, author);
  await openFeed({ user: author });
  await pressControl('More options');
  await pressControl('Edit');
  await enterText('Caption', 'Go at dawn');
  await pressControl('Save');
  expect(await screen.findByText('Go at dawn')).toBeVisible();
});

test('an edit keeps a reveal date that was set on another phone', async () => {
  const post = await publishPost(server, author);
  await launchApp(server, { user: author, link: `/posts/${post.id}/edit` });
  await enterText('Caption', 'Go at dawn');
  await author.patch(`/posts/${post.id}`).send({ locationRevealAt: '2099-01-01' });
  await pressControl('Save');
  await waitFor(async () =>
    expect(await fetchPost(post)).toMatchObject({ caption: 'Go at dawn', placeName: null }),
  );
});

test('a deleted post is removed from My posts', async () => {
  await publishPost(server, author);
  await launchApp(server, { user: author, link: '/me/posts' });
  for (const name of [/Wat Arun/, 'More options', 'Delete', 'Delete']) await pressControl(name);
  expect(await screen.findByText('No posts yet')).toBeVisible();
  expect(await fetchAllIds(reader, '/posts')).toEqual([]);
});

test("blocking removes the author's posts from the feed", async () => {
  await insertReels(server, author, 2);
  await openFeed();
  for (const name of ['More options', `Block ${author.displayName}`, 'Block'])
    await pressControl(name);
  expect(await screen.findByText('No posts yet')).toBeVisible();
});
