import accountDeletion from './accountDeletion.js';

export default {
  title: { ko: '개인정보 처리방침', en: 'Privacy notice' },
  headline: { ko: '내 정보는 이렇게 쓰여요', en: 'Your data, in plain words' },
  summary: {
    ko: '마중을 운영하는 데만 써요. 정보를 팔거나 광고를 위해 추적하지 않아요.',
    en: 'We use it only to run Majung. We don’t sell it or track you for ads.',
  },
  illustration: 'shield',
  effectiveDate: '2027-01-08',
  sections: [
    {
      illustration: 'locked-with-key',
      heading: { ko: '휴대폰에 두는 것', en: 'What stays on your phone' },
      points: [
        {
          ko: '여권, 입국 신고서 답변, 확인 이미지는 암호화해서 휴대폰에만 둬요. 여행 일정과 숙소도 휴대폰에만 두지만, 잠금 없이 볼 수 있어요.',
          en: 'Passports, entry form answers and confirmation images are encrypted and never uploaded. Your trip also stays on the phone, outside the lock.',
        },
        {
          ko: '오프라인에서 쓸 수 있게 최근에 본 내용, 임시 글, 전송 대기 항목도 저장해요.',
          en: 'The app also keeps recent content, drafts and unsent items, so that it works offline.',
        },
      ],
    },
    {
      illustration: 'identification-card',
      heading: { ko: '계정과 로그인', en: 'Your account and sign-in' },
      points: [
        {
          ko: '이메일이나 전화번호, 프로필, 나라, 설정, 차단 목록을 탈퇴할 때까지 보관해요. 이 중 닉네임, 사진, 내 나라, 가입 시기만 공개돼요.',
          en: 'We keep your e-mail or phone number, profile, countries, settings and blocks until you delete the account. Of these, only your name, photo, home country and joining date are public.',
        },
        {
          ko: '인증번호는 10분 뒤에, 로그인은 60일 동안 쓰지 않으면 만료돼요. 남용을 막으려고 IP 주소와 로그인 주소의 해시값으로 요청 횟수를 하루 정도 세요.',
          en: 'A code expires after 10 minutes, and a sign-in after 60 days without use. To stop abuse, we count requests for about a day under a hash of your IP or sign-in address.',
        },
        {
          ko: '요청 로그에는 요청의 종류, 시각, 결과가 남아요. IP 주소, 위치, 검색어는 남지 않아요.',
          en: 'Our request log holds each request’s kind, time and result, without your IP address, position or search words.',
        },
      ],
    },
    {
      illustration: 'round-pushpin',
      heading: { ko: '게시물과 위치', en: 'Posts and location' },
      points: [
        {
          ko: '게시물, 커뮤니티 글, 댓글, 모임 참석, 가게 정보는 지울 때까지 누구나 볼 수 있어요. 좋아요와 저장 목록도 보관해요. 사진과 영상에 담긴 촬영 위치 등은 지워요.',
          en: 'Anyone can see your posts, listings, comments, meetup seats and stores until you delete them. We also keep your likes and saves. Photos and videos lose their metadata.',
        },
        {
          ko: '게시물에는 내가 고른 정확한 장소가 저장돼요. 공개일을 정하면 그날까지 다른 사람에게 보이지 않아요.',
          en: 'A post stores the exact place that you choose. If you set a reveal date, others can’t see that place until then.',
        },
        {
          ko: '위치 권한은 선택이에요. 가까운 게시물과 가게를 찾을 때 보낸 위치는 저장하지 않고, 백그라운드에서는 위치를 읽지 않아요.',
          en: 'Location access is optional. A position sent to find nearby posts or stores isn’t stored, and we never read it in the background.',
        },
      ],
    },
    {
      illustration: 'speaking-head',
      heading: { ko: '번역과 학습', en: 'Translation and practice' },
      points: [
        {
          ko: '입력한 문장과 번역은 30일 동안 보관해서 다시 써요. 채팅 메시지의 번역은 보관하지 않아요.',
          en: 'Text that you translate is kept with its translation for 30 days, for reuse. Translations of chat messages aren’t kept.',
        },
        {
          ko: '로그인 상태에서는 계정, 문장, 약 1km 단위 지역을 30일 동안 연결해 두고, 그 뒤에는 횟수만 남겨요. 직접 입력한 문장은 한 지역에서 다섯 명이 써야 주변 목록에 나와요.',
          en: 'When you’re signed in, we link your account, the phrase and its area of about 1 km for 30 days; then only a count stays. Your own wording is listed nearby only after five people use it in one area.',
        },
        {
          ko: '저장한 문장과 퀴즈 기록은 계정에 보관해요.',
          en: 'Saved phrases and quiz results are kept with your account.',
        },
      ],
    },
    {
      illustration: 'speech-balloon',
      heading: { ko: '채팅, 신고, 의견', en: 'Chats, reports and feedback' },
      points: [
        {
          ko: '모든 통신은 암호화하지만, 채팅은 종단 간 암호화 없이 서버에 저장돼요. 알림은 90일 동안 보관해요.',
          en: 'Everything is encrypted in transit, but chats are stored on our server without end-to-end encryption. Notices are kept for 90 days.',
        },
        {
          ko: '신고되거나 주의 단어가 들어간 콘텐츠와 메시지는 운영자가 사본을 봐요. 차단 관계인 사람을 신고하면 그 사람에게 받은 최근 메시지 10개도 전달돼요. 사본은 처리 후 90일 뒤에 지워요.',
          en: 'Moderators see a copy of content and messages that are reported or contain a flagged word. Reporting someone after a block includes their last 10 messages to you. Copies are cleared 90 days after the decision.',
        },
        {
          ko: '보낸 의견은 앱 버전, 운영체제와 함께 보관하고, 로그인했다면 계정과 연결해요.',
          en: 'Feedback is kept with the app’s version and platform, and with your account if you’re signed in.',
        },
      ],
    },
    {
      illustration: 'takeout-box',
      heading: { ko: '정보를 받는 곳', en: 'Who else receives data' },
      points: [
        {
          ko: '주문과 예약은 서버에 보관해요. 가게는 그 내용과 닉네임, 내가 입력한 주소, 지도 핀, 전화번호, 메모를 봐요.',
          en: 'We keep your orders and reservations. The store sees them with your name and any address, pin, phone number and notes that you give.',
        },
        {
          ko: '가게가 등록한 입금 계좌는 이체하는 손님에게 보여요.',
          en: 'A store’s bank details are shown to customers who pay by transfer.',
        },
        {
          ko: '메일·문자 발송 업체는 받는 주소와 보낼 내용을 받아요. 지도를 열면 Google이 IP 주소, 기기 정보, 보고 있는 지역을 받아요.',
          en: 'Our mail and text providers receive your address and what we send to it. When you open a map, Google receives your IP address, device details and the area shown.',
        },
        {
          ko: '광고를 누르기 전에는 광고주에게 아무것도 전달되지 않아요. 날씨·환율 제공처는 누가 조회했는지 알 수 없어요.',
          en: 'Advertisers receive nothing until you tap an ad. Weather and rate providers never learn who asked.',
        },
      ],
    },
    {
      illustration: 'key',
      heading: { ko: '내 권리', en: 'Your choices' },
      points: [
        {
          ko: '‘나’ 탭에서 프로필을 고칠 수 있어요. 계정은 나 > 계정과 개인정보나 웹에서 삭제할 수 있어요. 내 정보의 열람이나 처리 정지는 문의해 주세요.',
          en: 'Edit your profile in Me. Delete your account in Me > Account and privacy, or on the web. Contact us to see your data or object to its use.',
        },
      ],
    },
    ...accountDeletion.sections,
  ],
};
