export default {
  me: {
    guestTitle: '둘러보는 중이에요',
    guestMessage: '로그인하면 글쓰기, 채팅, 주문을 할 수 있어요.',
    wifiOnly: 'Wi-Fi에서만 업로드',
    languages: '언어 설정',
    counts: { posts: '게시물', listings: '커뮤니티', orders: '주문', phrases: '표현' },
    reservations: '예약 내역',
    saved: '저장함',
    savedPhrases: '저장한 표현',
    notifications: '알림 설정',
    newBusiness: {
      title: '가게를 운영하시나요?',
      description: '베타 기간에는 등록과 홍보가 무료예요',
    },
    ownBusiness: { title: '내 가게', description: '주문, 예약, 메뉴, 홍보 관리' },
    admin: { title: '관리자', description: '신고, 승인, 콘텐츠, 의견 관리' },
  },
};
