import { notifyUser } from '@majung/backend/services/notificationService.js';
import { renderScene } from '../../../dev/artwork/scenes/index.js';
import { seedConversation } from '../../../dev/demo/seedConversation.js';
import { uploadDemoMedia } from '../../../dev/demo/uploadDemoMedia.js';
import { createListing, createMeetup } from '../../support/listingFixtures.js';
import { buildCommentBody, publishPost } from '../../support/postFixtures.js';
import { LIST_STATES, QUERY_STATES } from '../states.js';

const LONG_NAME = '비엔티안에서 십 년째 살고 있는 세 아이의 아빠 김민준';

const createUser = ({ server }) => server.createUser();
const openMenu = (app) => app.pressControl(app.t('common.more'));

function linkToDemoChat(userKey) {
  return async ({ user, users }) => {
    const thread = await user.api.post('/threads', { body: { userId: users[userKey].id } });
    return `/threads/${thread.id}`;
  };
}

/** Returns the link of a new chat in which a new `sender` has written `texts` to `user`. */
async function seedChat({ server, user }, texts) {
  const sender = await server.createUser({ displayName: LONG_NAME });
  const { body: thread } = await sender.post('/threads').send({ userId: user.id });
  const lines = texts.map((text) => [sender, 3, text]);
  await seedConversation(server.context, { threadId: thread.id, lines });
  return { sender, link: `/threads/${thread.id}` };
}

async function seedGroupChat({ server, user, users: { jiwoo, emma } }) {
  const meetup = await createMeetup(user, { title: '룸피니 토요 러닝', venue: '룸피니 공원 정문' });
  const [{ threadId }] = await Promise.all(
    [jiwoo, emma].map(({ api }) => api.put(`/listings/${meetup.id}/attendance`)),
  );
  const lines = [
    [jiwoo, 4000, '토요일 아침 7시, 룸피니 공원 정문에서 만나요!'],
    [jiwoo, 4000, '물은 각자 챙겨 주세요.'],
    [emma, 30, 'Thank you'],
    [user, 20, '저도 갈게요!'],
  ];
  await seedConversation(server.context, { threadId, lines });
  return `/threads/${threadId}`;
}

/** Fills the inbox of `user` with two read entries and three unread ones. */
async function seedInbox({ server, user, users: { jiwoo, emma, haneul } }) {
  const photo = await uploadDemoMedia(server.context, user, await renderScene('wat-arun'));
  const post = await publishPost(server, user, { mediaIds: [photo.id] });
  const addComment = ({ api }, text) =>
    api.post('/comments', { body: buildCommentBody(post, text) });

  await notifyUser(server.database, server.context, {
    userId: user.id,
    kind: 'contentRestored',
    data: { targetType: 'post' },
  });
  await haneul.api.put(`/posts/${post.id}/like`);
  await user.post('/notifications/read').send({}).expect(204);
  await addComment(emma, 'Beautiful light! Which pier does that ferry leave from? '.repeat(4));
  await emma.api.put(`/posts/${post.id}/like`);
  await addComment(jiwoo, '와, 색감이 정말 예뻐요! 몇 시쯤 가셨어요?');
  return '/inbox';
}

async function seedListingChat({ server, user }) {
  const seller = await server.createUser({ displayName: LONG_NAME });
  const listing = await createListing(seller, { price: '450', currency: 'THB' });
  const { body: thread } = await user.post('/threads').send({ listingId: listing.id });
  return `/threads/${thread.id}`;
}

const demoConversation = { route: 'Conversation', user: 'traveler', link: linkToDemoChat('ploy') };
const newConversation = { route: 'Conversation', user: createUser };
const settings = { route: 'NotificationSettings', user: 'traveler', link: '/me/notifications' };

export default {
  name: 'chat',
  seeds: ['avatars', 'chats'],
  scenarios: [
    {
      name: 'threads',
      route: 'Chats',
      user: 'traveler',
      link: '/threads',
      otherStates: [...LIST_STATES, 'guest'],
    },
    {
      name: 'threads-long',
      route: 'Chats',
      user: createUser,
      async link(scenarioContext) {
        await seedGroupChat(scenarioContext);
        await seedChat(scenarioContext, Array(100).fill(LONG_NAME));
        return '/threads';
      },
    },
    { ...demoConversation, name: 'conversation', otherStates: [...QUERY_STATES, 'guest'] },
    {
      ...demoConversation,
      name: 'conversation-translated',
      prepareScreen: ({ page, t }) =>
        page.getByText(t('chat.translate'), { exact: true }).last().click(),
    },
    { ...demoConversation, name: 'conversation-photo', link: linkToDemoChat('jiwoo') },
    {
      ...demoConversation,
      name: 'conversation-photos-denied',
      state: 'denied',
      conditions: { photoPermission: 'denied' },
      prepareScreen: (app) => app.pressControl(app.t('chat.sendPhotos')),
    },
    { ...demoConversation, name: 'conversation-menu', prepareScreen: openMenu },
    {
      ...demoConversation,
      name: 'conversation-leave',
      async prepareScreen(app) {
        await openMenu(app);
        await app.pressControl(app.t('chat.leave'));
      },
    },
    {
      ...newConversation,
      name: 'conversation-unsent',
      link: async (scenarioContext) =>
        (await seedChat(scenarioContext, [`https://majung.test/${'x'.repeat(70)}`])).link,
      async prepareScreen(app, { user }) {
        const { body: threads } = await user.get('/threads');
        await app.waitForText('majung.test');
        await app.enterText(app.t('chat.message'), 'Is this the right link?');
        await user.put(`/blocks/${threads.items[0].subjectId}`);
        await app.pressControl(app.t('chat.send'));
        await app.waitForText(app.t('chat.statuses.failed'));
        await app.setConditions({ connectionType: 'none' });
        await app.enterText(app.t('chat.message'), 'See you then!');
        await app.pressControl(app.t('chat.send'));
        await app.enterText(app.t('chat.message'), LONG_NAME);
      },
    },
    { ...newConversation, name: 'conversation-empty', link: seedListingChat },
    {
      ...newConversation,
      name: 'conversation-deleted-user',
      async link(scenarioContext) {
        const { sender, link } = await seedChat(scenarioContext, ['그동안 감사했어요!']);
        await scenarioContext.server.database('users').where({ id: sender.id }).delete();
        return link;
      },
    },
    { ...newConversation, name: 'conversation-group', link: seedGroupChat },
    {
      name: 'inbox',
      route: 'Inbox',
      user: createUser,
      link: seedInbox,
      otherStates: [...LIST_STATES, 'guest'],
    },
    { ...settings, name: 'settings', otherStates: ['guest'] },
    { ...settings, name: 'settings-granted', conditions: { notificationPermission: 'granted' } },
    {
      ...settings,
      name: 'settings-denied',
      state: 'denied',
      conditions: { notificationPermission: 'denied' },
    },
  ],
};
