import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@majung/common/rules/dates.js';
import { renderProductPicture } from '../../artwork/productPictures.js';
import { uploadDemoMedia } from '../uploadDemoMedia.js';

const FLAGGED_WORDS = ['casino', 'เว็บพนัน', 'cá độ', '대포통장', '고수익 보장', '여권 보관'];

// [sender, hours ago, category, text].
const FEEDBACK = [
  [
    'haneul',
    2,
    'idea',
    '국제학교 정보를 모아 볼 수 있는 게시판이 있으면 좋겠어요. 방콕 엄마들이 제일 많이 물어봐요.',
  ],
  ['daniel', 7, 'idea', 'The arrival card help saved me at Suvarnabhumi. Any plans for Cambodia?'],
  [
    'doyun',
    26,
    'problem',
    '호이안 가는 버스에서 영상을 올렸더니 한참 걸렸어요. 남은 시간이 보이면 좋겠어요.',
  ],
  ['emma', 50, 'other', 'I ordered lunch in Thai for the first time today. Thank you!'],
];

function getPastInstant({ clock }, hoursAgo) {
  return new Date(clock.now() - hoursAgo * HOUR_MS);
}

async function publishPost(context, author, { caption, ...picture }) {
  const photo = await uploadDemoMedia(context, author, await renderProductPicture(picture));
  const place = { placeName: 'Vientiane', lat: 17.9667, lng: 102.6 };
  const body = {
    clientId: randomUUID(),
    mediaIds: [photo.id],
    category: 'activity',
    caption,
    ...place,
  };
  const { id } = await author.api.post('/posts', { body });
  return { targetType: 'post', targetId: id };
}

/** Sends `reports`, each `[reporter, reason, note]`, an hour apart. Returns the id of their case. */
async function reportTarget(context, { hoursAgo, ...target }, reports) {
  const { database } = context;
  for (const [index, [reporter, reason, note]] of reports.entries()) {
    const { id } = await reporter.api.post('/reports', { body: { ...target, reason, note } });
    const createdAt = getPastInstant(context, hoursAgo - index);
    await database('reports').where({ id }).update({ createdAt });
  }
  const createdAt = getPastInstant(context, hoursAgo);
  const [{ id }] = await database('reportCases').where(target).update({ createdAt }, ['id']);
  return id;
}

async function seedOpenCases(context, users) {
  const jobOffer = await publishPost(context, users.recruiter, {
    caption:
      '월 900만 원 고수익 보장! 항공권·숙소 제공, 여권 보관은 회사에서 합니다. 텔레그램으로만 문의 주세요.',
    illustrations: ['money-bag', 'airplane'],
    palette: 'lemon',
  });
  await reportTarget(context, { ...jobOffer, hoursAgo: 9 }, [
    [users.resident, 'scam', '여권을 맡기라고 해요. 취업 사기 같아요.'],
    [users.sujin, 'scam'],
    [users.noy, 'spam'],
  ]);
  await reportTarget(
    context,
    { targetType: 'user', targetId: users.moneyChanger.id, hoursAgo: 4 },
    [
      [users.traveler, 'scam', '좋은 환율로 바꿔 준다면서 먼저 입금하라고 해요.'],
      [users.taeyang, 'spam'],
    ],
  );
  await users.traveler.api.put(`/blocks/${users.moneyChanger.id}`);
}

async function seedSuspension(context, users) {
  const post = await publishPost(context, users.spammer, {
    caption: 'Free spins every day at our online casino. Sign up now and double your money!',
    illustrations: ['slot-machine'],
    palette: 'rose',
  });
  const caseId = await reportTarget(context, { ...post, hoursAgo: 30 }, [
    [users.emma, 'spam'],
    [users.daniel, 'inappropriate'],
  ]);
  await users.admin.api.patch(`/admin/reports/${caseId}`, { body: { resolution: 'suspended' } });
}

async function seedFeedback(context, users) {
  for (const [senderKey, hoursAgo, category, text] of FEEDBACK) {
    const body = { category, text, appVersion: '0.1.0', platform: 'iOS 26.2' };
    const { id } = await users[senderKey].api.post('/feedback', { body });
    const createdAt = getPastInstant(context, hoursAgo);
    await context.database('feedback').where({ id }).update({ createdAt });
  }
}

export default {
  name: 'moderation',
  async seedData({ context, users }) {
    await seedOpenCases(context, users);
    await seedSuspension(context, users);
    await seedFeedback(context, users);
    for (const word of FLAGGED_WORDS)
      await users.admin.api.post('/admin/words', { body: { word } });
  },
};
