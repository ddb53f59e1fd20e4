export default {
  title: { ko: '계정 삭제', en: 'Delete account' },
  headline: { ko: '떠나기 전에 확인해 주세요', en: 'Before you go' },
  summary: {
    ko: '삭제하면 되돌릴 수 없어요. 같은 이메일이나 전화번호로 새로 가입할 수는 있어요.',
    en: 'Deleting can’t be undone. You can start afresh with the same e-mail or phone number.',
  },
  illustration: 'waving-hand',
  sections: [
    {
      illustration: 'wastebasket',
      heading: { ko: '삭제하면 사라지는 것', en: 'What deleting removes' },
      points: [
        {
          ko: '바로 모든 기기에서 로그아웃되고 프로필, 게시물, 커뮤니티 글, 댓글, 가게가 숨겨져요.',
          en: 'You’re signed out everywhere at once, and your profile, posts, listings, comments and stores are hidden.',
        },
        {
          ko: '진행 중인 주문과 예약, 내가 연 모임은 취소되고 상대방에게 알림이 가요.',
          en: 'Open orders, reservations and the meetups you host are cancelled, and the others are told.',
        },
        {
          ko: '계정과 콘텐츠, 사진, 영상, 좋아요, 학습 기록은 보통 몇 분 안에, 늦어도 30일 안에 완전히 지워져요.',
          en: 'Your account, content, photos, videos, likes and study records are erased, usually in minutes and within 30 days at most.',
        },
      ],
    },
    {
      illustration: 'receipt',
      heading: { ko: '삭제해도 남는 것', en: 'What stays after deleting' },
      points: [
        {
          ko: '보낸 메시지의 글은 상대방 채팅에 ‘탈퇴한 사용자’ 이름으로 남아요.',
          en: 'The text of your messages stays in other people’s chats, from “Deleted user”.',
        },
        {
          ko: '영수증과 환불 기록은 내 이름, 주소, 전화번호, 메모 없이 남아요. 가게 이름은 손님의 영수증과 알림에 남아요.',
          en: 'Receipts and refunds due stay, without your name, address, phone or notes. A store’s name stays on its customers’ receipts and notices.',
        },
        {
          ko: '내가 한 신고와 문장 사용 횟수는 내 이름과 메모 없이 남아요.',
          en: 'Reports that you sent and phrase counts stay, without your name or notes.',
        },
      ],
    },
  ],
};
