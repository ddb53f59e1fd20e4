export default {
  title: { ko: '이용약관', en: 'Terms of use' },
  headline: { ko: '함께 쓰기 위한 약속', en: 'Be a good neighbor' },
  summary: {
    ko: '마중을 이용하면 아래 약속에 동의하는 거예요.',
    en: 'By using Majung, you agree to these few rules.',
  },
  illustration: 'handshake',
  effectiveDate: '2027-01-08',
  sections: [
    {
      illustration: 'seedling',
      heading: { ko: '베타 서비스와 계정', en: 'The beta and your account' },
      points: [
        {
          ko: '마중은 무료 베타 서비스예요. 기능이 바뀌거나 멈출 수 있고, 광고가 나와요.',
          en: 'Majung is a free beta with ads. Features can change or stop.',
        },
        {
          ko: '만 14세부터 가입할 수 있어요. 인증번호는 다른 사람에게 알려 주지 마세요. 계정은 언제든 삭제할 수 있어요.',
          en: 'You must be 14 or older. Keep your sign-in codes to yourself. You can delete your account at any time.',
        },
      ],
    },
    {
      illustration: 'camera',
      heading: { ko: '내가 올린 콘텐츠', en: 'What you post' },
      points: [
        {
          ko: '올린 콘텐츠의 권리는 올린 사람에게 있어요. 마중은 서비스에 필요한 만큼 저장하고, 크기를 바꾸고, 보여 줘요. 공유할 권리가 있는 것만 올려 주세요.',
          en: 'It stays yours. You let us store, resize and show it in Majung. Post only what you have the right to share.',
        },
        {
          ko: '사기, 가짜 구인, 스팸, 괴롭힘, 혐오, 성적·폭력적 내용, 불법 거래, 타인의 개인정보 노출은 허용하지 않아요.',
          en: 'We don’t tolerate scams, fake jobs, spam, harassment, hate, sexual or violent content, illegal trade, or exposing other people’s details.',
        },
      ],
    },
    {
      illustration: 'triangular-flag',
      heading: { ko: '신고와 이용 정지', en: 'Reports and suspensions' },
      points: [
        {
          ko: '콘텐츠와 사용자를 신고하고, 사용자를 차단할 수 있어요. 세 명이 신고한 게시물과 커뮤니티 글은 검토할 때까지 숨겨져요.',
          en: 'You can report content and people, and block anyone. A post or listing that three people report is hidden until we review it.',
        },
        {
          ko: '약속을 어기면 콘텐츠를 삭제하거나 계정을 정지하고, 그 사실을 알려 드려요. 잘못된 조치라면 문의해 주세요.',
          en: 'If you break these rules, we may remove content or suspend your account, and we’ll tell you. Contact us if we got it wrong.',
        },
      ],
    },
    {
      illustration: 'shopping-bags',
      heading: { ko: '거래, 주문, 예약', en: 'Deals, orders and reservations' },
      points: [
        {
          ko: '거래는 이용자끼리, 또는 이용자와 가게 사이에서 이루어져요. 마중은 판매자나 고용주가 아니고, 매물과 일자리를 보증하지 않아요.',
          en: 'A deal is between you and the other person or store. Majung isn’t the seller or employer, and doesn’t vouch for a listing.',
        },
        {
          ko: '현금과 계좌 이체는 가게가 직접 받고, 환불도 가게가 해요. 가게는 메뉴와 가격을 정확하게 유지해야 해요.',
          en: 'Cash and bank transfers go straight to the store, which also refunds them. Stores must keep their menus and prices accurate.',
        },
      ],
    },
    {
      illustration: 'compass',
      heading: { ko: '중요한 정보는 한 번 더 확인해요', en: 'Double-check what matters' },
      points: [
        {
          ko: '비자, 긴급 전화, 환율, 날씨 정보는 참고용이라 틀리거나 오래됐을 수 있어요. 마중은 정부 기관이 아니고, 입국 신고서를 대신 제출하지 않아요.',
          en: 'Visa rules, emergency numbers, rates and weather can be wrong or out of date. Majung isn’t a government service and doesn’t file forms for you.',
        },
        {
          ko: '번역과 회화 문장은 AI 모델이 써서 틀릴 수 있어요. 알레르기나 건강 문제는 번역에만 기대지 마세요.',
          en: 'Translations and phrases are model-written and can be wrong. Don’t rely on them alone for allergies or health.',
        },
        {
          ko: '마중은 있는 그대로 제공돼요. 법이 보장하는 권리는 이 약관으로 줄어들지 않아요.',
          en: 'Majung is provided as it is. Nothing here limits the rights that the law gives you.',
        },
      ],
    },
  ],
};
