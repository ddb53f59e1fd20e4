export default {
  legal: {
    effectiveDate: '{{date}} 시행',
    support: '문의하기',
    supportByFeedback: '의견 보내기로 알려 주세요',
  },
  credits: {
    title: '출처와 라이선스',
    headline: '오픈소스로 만들었어요',
    description: '작업을 나눠 준 모든 분께 감사해요. 이름을 누르면 라이선스를 볼 수 있어요.',
  },
  accountDeletion: {
    title: '계정 삭제',
    guestReason: '삭제할 계정으로 로그인해 주세요.',
    refundsTitle: '환불부터 마무리해 주세요',
    refundsMessage:
      '환불할 금액은 주문 기록에 남지만, 삭제한 뒤에는 가게와 손님이 마중에서 연락할 수 없어요.',
    refundParties: {
      customer: '주문 {{number}} · 받을 금액',
      owner: '주문 {{number}} · 돌려줄 금액',
    },
    eraseVault: '여권과 여행 정보도 지우기',
    eraseVaultHint: '이 휴대폰에만 있고, 계정 없이도 쓸 수 있어요.',
    submit: '내 계정 삭제하기',
    confirmTitle: '계정을 삭제할까요?',
    confirmMessage: '되돌릴 수 없어요. 이 휴대폰의 임시 글과 전송 대기 항목도 지워져요.',
    confirm: '영구 삭제',
    doneTitle: '탈퇴가 완료됐어요',
    doneMessage: '남은 정보를 지우고 있어요. 그동안 마중과 함께해 주셔서 고마워요.',
  },
  notificationKinds: {
    meetupHostDeleted: {
      title: '모임 취소',
      body: '모임장이 탈퇴해서 {{date}} 모임이 취소됐어요.',
    },
  },
  jobNames: {
    'purge-account': '탈퇴한 계정 지우기',
    'requeue-account-purges': '계정 삭제 이어서 하기',
  },
};
