import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { renderScene } from '../../../dev/artwork/scenes/index.js';
import { uploadDemoMedia } from '../../../dev/demo/uploadDemoMedia.js';
import { publishPost } from '../../support/postFixtures.js';
import { LIST_STATES, QUERY_STATES } from '../states.js';

const pressTranslated = (key, role) => (app) => app.pressControl(app.t(key), role);
const openComments = pressTranslated('comments.title');

function buildPostLink(placeName, suffix = '') {
  return async ({ server }) => {
    const { id } = await server.database('posts').where({ placeName }).first('id');
    return `/posts/${id}${suffix}`;
  };
}

/** Creates an author with one post: a wide photo, long texts, many likes, hidden by reports. */
async function createLongContentAuthor({ server }) {
  const author = await server.createUser({ displayName: 'Alexandria Montgomery-Williams' });
  const bytes = await sharp(await renderScene('my-khe-beach'))
    .resize(720, 540)
    .toBuffer();
  const photo = await uploadDemoMedia(server.context, author, bytes);
  const { id } = await publishPost(server, author, {
    mediaIds: [photo.id],
    caption: '아침 일찍 가면 바구니 배를 타고 돌아오는 어부들을 볼 수 있어요. '.repeat(20),
    placeName: 'The quiet northern end of My Khe Beach, below the Son Tra peninsula',
  });
  await server
    .database('posts')
    .where({ id })
    .update({ likeCount: 1_234_567, moderationState: 'hidden' });
  return author;
}

async function getOwnPostLink({ user }) {
  return `/posts/${(await user.get(`/users/${user.id}/posts`)).body.items[0].id}`;
}

const feed = { name: 'feed', route: 'Explore', link: '/explore', user: 'traveler' };
const post = {
  name: 'post',
  route: 'Post',
  link: buildPostLink('Pha That Luang'),
  user: 'traveler',
};
const profile = {
  name: 'profile',
  route: 'PublicProfile',
  link: ({ users }) => `/users/${users.jiwoo.id}`,
  user: 'traveler',
};
const myPosts = { name: 'my-posts', route: 'MyPosts', link: '/me/posts', user: 'traveler' };
const saved = { name: 'saved', route: 'Saved', link: '/me/saved', user: 'traveler' };

export default {
  name: 'explore',
  seeds: ['posts'],
  scenarios: [
    { ...feed, otherStates: LIST_STATES },
    { ...post, otherStates: QUERY_STATES },
    { ...profile, otherStates: LIST_STATES },
    { ...myPosts, otherStates: [...LIST_STATES, 'guest'] },
    { ...saved, otherStates: [...LIST_STATES, 'guest'] },
    { ...feed, name: 'feed-filters', prepareScreen: pressTranslated('feed.filters') },
    { ...feed, name: 'feed-menu', prepareScreen: pressTranslated('common.more') },
    {
      ...feed,
      name: 'feed-location-denied',
      state: 'denied',
      conditions: { locationPermission: 'denied' },
      prepareScreen: pressTranslated('feed.sorts.distance', 'tab'),
    },
    {
      ...feed,
      name: 'feed-empty-area',
      conditions: { position: { lat: 12, lng: 114 } },
      async prepareScreen(app) {
        await app.pressControl(app.t('feed.filters'));
        await app.pressControl('5 km');
        await app.pressControl(app.t('common.done'));
      },
    },
    { ...feed, name: 'comments', prepareScreen: openComments },
    { ...post, name: 'comments-empty-guest', user: undefined, prepareScreen: openComments },
    {
      ...feed,
      name: 'comments-pending',
      async prepareScreen(app) {
        await openComments(app);
        await app.waitForText('Somchai');
        await app.setConditions({ connectionType: 'none' });
        await app.enterText(app.t('comments.placeholder'), '내일 저녁에 가 볼게요. 고마워요!');
        await app.pressControl(app.t('comments.send'));
      },
    },
    { ...post, name: 'post-light-photo', link: buildPostLink('미케 해변') },
    { ...post, name: 'post-hidden-location', link: buildPostLink('Baan Lom Rooftop Hotel') },
    { ...post, name: 'post-own-hidden-location', link: buildPostLink('Soi Suan Residence') },
    { ...post, name: 'post-long-content', user: createLongContentAuthor, link: getOwnPostLink },
    { ...post, name: 'post-deleted', link: `/posts/${randomUUID()}` },
    {
      ...post,
      name: 'post-form',
      route: 'PostForm',
      link: buildPostLink('Soi Suan Residence', '/edit'),
      otherStates: [...QUERY_STATES, 'guest'],
    },
    {
      ...profile,
      name: 'profile-long-content',
      user: createLongContentAuthor,
      link: ({ user }) => `/users/${user.id}`,
    },
    {
      name: 'create-menu',
      route: 'Me',
      link: '/me',
      user: 'traveler',
      prepareScreen: pressTranslated('createMenu.title'),
    },
  ],
};
