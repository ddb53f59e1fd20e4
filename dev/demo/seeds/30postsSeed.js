import { randomUUID } from 'node:crypto';
import { addDays, HOUR_MS, MINUTE_MS } from '@majung/common/rules/dates.js';
import { getZonedDate } from '@majung/common/rules/timeZones.js';
import which from 'which';
import { renderReel } from '../../artwork/reels.js';
import { renderScene } from '../../artwork/scenes/index.js';
import { DEMO_POSTS } from '../demoPosts.js';
import { uploadDemoMedia } from '../uploadDemoMedia.js';

// With more, rendering fills Node's thread pool and the uploads time out.
const WORKER_COUNT = 3;
const COMMENT_INTERVAL_MS = 19 * MINUTE_MS;
const HAS_FFMPEG = Boolean(which.sync('ffmpeg', { nothrow: true }));

/** Without ffmpeg, a reel becomes a photo. */
function renderFiles({ scene, isReel, variants = [undefined] }) {
  if (isReel && HAS_FFMPEG) return Promise.all([renderReel(scene)]);
  return Promise.all(variants.map((variant) => renderScene(scene, { variant })));
}

async function publishPost(context, author, demoPost) {
  const { category, caption, location, daysUntilReveal } = demoPost;
  const [placeName, lat, lng] = location;
  const files = await renderFiles(demoPost);
  const mediaList = await Promise.all(
    files.map((bytes) => uploadDemoMedia(context, author, bytes)),
  );
  const today = getZonedDate(context.clock.now(), 'Asia/Bangkok');
  return author.api.post('/posts', {
    body: {
      clientId: randomUUID(),
      mediaIds: mediaList.map(({ id }) => id),
      category,
      caption,
      placeName,
      lat,
      lng,
      locationRevealAt: daysUntilReveal && addDays(today, daysUntilReveal),
    },
  });
}

/** Only one like goes through the API, so that likes do not fill the demo inboxes. */
async function addLikes({ database }, users, post, likeCount) {
  const [firstUser, ...otherUsers] = Object.values(users)
    .filter(({ id }) => id !== post.authorId)
    .slice(-likeCount);
  await firstUser.api.put(`/posts/${post.id}/like`);
  await database('postLikes').insert(otherUsers.map(({ id }) => ({ postId: post.id, userId: id })));
}

async function seedPost(context, users, demoPost) {
  const { author, ageHours, likeCount, isSavedByTraveler, comments = [] } = demoPost;
  const post = await publishPost(context, users[author], demoPost);
  const postTimeMs = context.clock.now() - ageHours * HOUR_MS;
  const setCreationTime = (table, { id }, timeMs) =>
    context
      .database(table)
      .where({ id })
      .update({ createdAt: new Date(timeMs) });

  await setCreationTime('posts', post, postTimeMs);
  await addLikes(context, users, post, likeCount);
  if (isSavedByTraveler) await users.traveler.api.put(`/posts/${post.id}/save`);
  for (const [index, [commenter, text]] of comments.entries()) {
    const body = { clientId: randomUUID(), targetType: 'post', targetId: post.id, text };
    const comment = await users[commenter].api.post('/comments', { body });
    await setCreationTime('comments', comment, postTimeMs + (index + 1) * COMMENT_INTERVAL_MS);
  }
}

export default {
  name: 'posts',

  async seedData({ context, users }) {
    const remainingPosts = [...DEMO_POSTS];
    async function runWorker() {
      while (remainingPosts.length > 0) await seedPost(context, users, remainingPosts.shift());
    }
    await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
  },
};
