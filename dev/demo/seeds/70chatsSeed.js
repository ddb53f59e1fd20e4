import { renderScene } from '../../artwork/scenes/index.js';
import { seedConversation } from '../seedConversation.js';

const HOUR_MINUTES = 60;
const DAY_MINUTES = 24 * HOUR_MINUTES;

async function buildConversations({ traveler, resident, owner, ploy, jiwoo, haneul, emma, noy }) {
  return [
    {
      unreadCount: 1,
      lines: [
        [traveler, 14, 'Hi Ploy! Are you free for a language exchange this week?'],
        [ploy, 12, 'พรุ่งนี้มาได้ไหมคะ'],
        [traveler, 6, 'Yes! Shall we meet at the café at 5?'],
        [ploy, 5, 'ได้ค่ะ'],
      ],
    },
    {
      unreadCount: 2,
      lines: [
        [jiwoo, DAY_MINUTES + 40, '민지님, 방콕 잘 도착하셨어요?'],
        [traveler, DAY_MINUTES + 35, '네! 왓 아룬 노을은 어디서 보는 게 제일 좋아요?'],
        [jiwoo, 48, await renderScene('wat-arun')],
        [jiwoo, 48, '타티엔 선착장 쪽이요. 5시 반까지 가야 자리가 있어요!'],
      ],
    },
    {
      lines: [
        [
          traveler,
          5 * HOUR_MINUTES,
          '다음 주에 비엔티안에 가는데, 환전은 어디서 하는 게 좋을까요?',
        ],
        [resident, 4 * HOUR_MINUTES, '공항에서는 택시비만 바꾸고 시내 은행에서 하세요.'],
        [traveler, 3 * HOUR_MINUTES, '감사합니다! 도착하면 연락드릴게요.'],
      ],
    },
    {
      lines: [
        [emma, DAY_MINUTES + 200, 'Loved your market photos! Which section was that?'],
        [traveler, DAY_MINUTES + 190, 'Near the clock tower. Go before 11, it gets hot.'],
        [emma, DAY_MINUTES + 185, 'Perfect, going on Saturday. Thanks!'],
      ],
    },
    {
      lines: [
        [traveler, 3 * DAY_MINUTES + 20, '프롬퐁 근처에 늦게까지 하는 약국이 있을까요?'],
        [haneul, 3 * DAY_MINUTES, '역 바로 앞에 있어요. 얼른 나으세요!'],
      ],
    },
    {
      unreadCount: 1,
      lines: [
        [resident, 30, 'Hi Noy, shall we have the Lao lesson tomorrow?'],
        [noy, 9, 'ພົບກັນຢູ່ໃສດີ'],
      ],
    },
    {
      lines: [
        [haneul, 2 * HOUR_MINUTES, '사장님, 가게에 아기 의자도 있나요?'],
        [owner, 110, '네, 두 개 있어요. 편하게 오세요!'],
      ],
    },
  ];
}

export default {
  name: 'chats',

  async seedData({ context, users }) {
    for (const conversation of await buildConversations(users)) {
      const [initiator, counterpart] = new Set(conversation.lines.map(([user]) => user));
      const thread = await initiator.api.post('/threads', { body: { userId: counterpart.id } });
      await seedConversation(context, { threadId: thread.id, ...conversation });
    }
  },
};
