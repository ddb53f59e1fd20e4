export default {
  notificationKinds: {
    orderPlaced: {
      title: '새 주문 {{number}}',
      body: '{{businessName}}에 들어온 주문을 확인해 주세요.',
    },
    orderAccepted: {
      title: '{{number}} 주문이 수락됐어요',
      body: '{{businessName}}에서 준비하고 있어요.',
    },
    orderReady: { title: '{{number}} 주문이 준비됐어요', body: '{{businessName}}에서 찾아가세요.' },
    orderDispatched: {
      title: '{{number}} 주문이 출발해요',
      body: '{{businessName}}에서 배달을 시작했어요.',
    },
    orderDelivered: {
      title: '{{number}} 주문이 완료됐어요',
      body: '{{businessName}}에서 주문해 주셔서 고마워요.',
    },
    orderRejected: {
      title: '{{number}} 주문이 거절됐어요',
      body: '{{businessName}}에서 주문을 받지 못했어요. 이유를 확인해 보세요.',
    },
    orderCancelled: {
      title: '{{number}} 주문이 취소됐어요',
      body: '{{businessName}} 주문의 취소 이유를 확인해 보세요.',
    },
    orderWithdrawn: {
      title: '{{number}} 주문이 취소됐어요',
      body: '{{businessName}}에서 준비하지 않아도 돼요.',
    },
    orderExpired: {
      title: '{{number}} 주문을 놓쳤어요',
      body: '자리를 비울 때는 {{businessName}} 주문을 잠시 멈춰 두세요.',
    },
    orderPaid: {
      title: '결제가 확인됐어요',
      body: '{{businessName}}에서 {{number}} 주문의 결제를 확인했어요.',
    },
    orderRefunded: {
      title: '{{number}} 주문이 환불됐어요',
      body: '{{businessName}}에 결제한 금액이 환불됐어요.',
    },
    reservationRequested: {
      title: '새 예약 요청',
      body: '{{businessName}}에 {{partySize}}명 예약 요청이 들어왔어요.',
    },
    reservationConfirmed: {
      title: '예약이 확정됐어요',
      body: '{{businessName}} {{partySize}}명 예약이 확정됐어요.',
    },
    reservationDeclined: {
      title: '예약이 거절됐어요',
      body: '{{businessName}}에서 예약을 받지 못했어요. 다른 시간을 골라 보세요.',
    },
    reservationCancelled: {
      title: '예약이 취소됐어요',
      body: '{{businessName}} 예약의 취소 이유를 확인해 보세요.',
    },
    reservationWithdrawn: {
      title: '예약이 취소됐어요',
      body: '{{businessName}} {{partySize}}명 예약이 취소됐어요.',
    },
    reservationExpired: {
      title: '예약 요청을 놓쳤어요',
      body: '{{businessName}} 예약 요청에 제때 답하지 못했어요.',
    },
    businessApproved: {
      title: '가게가 승인됐어요',
      body: '이제 손님에게 {{businessName}} 가게가 보여요.',
    },
    businessRejected: {
      title: '가게 정보를 보완해 주세요',
      body: '{{businessName}}의 반려 사유를 확인하고 다시 신청해 주세요.',
    },
    businessSuspended: {
      title: '가게 운영이 정지됐어요',
      body: '당분간 손님에게 {{businessName}} 가게가 보이지 않아요.',
    },
    businessPending: {
      title: '가게를 다시 심사하고 있어요',
      body: '{{businessName}} 심사가 끝나면 알려 드릴게요.',
    },
  },
  auditActions: {
    businessApproved: '가게 승인',
    businessRejected: '가게 반려',
    businessSuspended: '가게 정지',
    businessPending: '가게 재심사',
    businessEdited: '가게 정보 수정',
  },
  jobNames: {
    'expire-orders': '응답 없는 주문 거절',
    'expire-reservations': '응답 없는 예약 거절',
    'settle-charges': '카드 결제 확인',
    'refund-order': '주문 환불',
    'alert-store-owner': '사장님께 알림 보내기',
  },
  reports: {
    targetTypes: { menuItem: '메뉴' },
  },
  errors: {
    PAYMENT_DECLINED: '카드 승인이 거절됐어요. 결제된 금액은 없어요.',
    STORE_CLOSED: '지금은 영업시간이 아니에요.',
    STORE_PAUSED: '가게에서 주문을 잠시 멈췄어요.',
    STORE_SERVICE_NOT_OFFERED: '이 가게에서 제공하지 않는 서비스예요.',
    STORE_CURRENCY_LOCKED: '메뉴나 은행 QR을 등록한 뒤에는 통화를 바꿀 수 없어요.',
    STORE_LIMIT_REACHED: '최대 {{maximum}}개까지 등록할 수 있어요. 먼저 하나를 삭제해 주세요.',
    MENU_ITEM_UNAVAILABLE: '{{name}} 메뉴가 방금 품절됐어요. 결제된 금액은 없어요.',
    MENU_ITEM_REMOVED: '장바구니에 더 이상 팔지 않는 메뉴가 있어요. 결제된 금액은 없어요.',
    MENU_PRICE_CHANGED:
      '{{name}} 가격이 바뀌었어요({{price}}). 합계를 확인하고 다시 주문해 주세요.',
    ORDER_TOTAL_CHANGED: '합계가 바뀌었어요({{total}}). 확인하고 다시 주문해 주세요.',
    ORDER_STATUS_CONFLICT: '주문 상태가 방금 바뀌어서 처리할 수 없어요.',
    DELIVERY_BELOW_MINIMUM: '{{minimum}}부터 배달돼요. {{shortfall}}만큼 더 담아 주세요.',
    DELIVERY_OUT_OF_RANGE: '가게에서 {{radiusKm}}km 이내만 배달돼요.',
    PAYMENT_METHOD_UNAVAILABLE: '이 가게에서 쓸 수 없는 결제 방법이에요.',
    PAYMENT_IN_PROGRESS: '카드 결제를 확인하고 있어요. 잠시 후 다시 시도해 주세요.',
    PAYMENT_UNCONFIRMED: '결제 확인이 평소보다 늦어지고 있어요.',
    RESERVATION_TOO_SOON: '지금부터 {{minutes}}분 뒤 시간부터 예약할 수 있어요.',
    RESERVATION_TOO_FAR_AHEAD: '{{days}}일 뒤까지만 예약할 수 있어요.',
    RESERVATION_OUTSIDE_HOURS: '그 시간에는 영업하지 않아요.',
    RESERVATION_STATUS_CONFLICT: '예약 상태가 방금 바뀌어서 처리할 수 없어요.',
    RESERVATION_CANCELLATION_CLOSED:
      '확정된 예약은 {{hours}}시간 전까지만 취소할 수 있어요. 가게에 연락해 주세요.',
  },
  validation: {
    promotionEndsBeforeStart: '종료일은 시작일보다 빠를 수 없어요.',
    promotionEndsInPast: '오늘이나 그 이후 날짜를 골라 주세요.',
    promptPayIdInvalid:
      '태국 휴대폰 번호, 13자리 납세자 번호, 15자리 지갑 번호 중 하나를 입력해 주세요.',
    bankBinInvalid: '은행의 6자리 BIN 번호를 입력해 주세요.',
    accountNumberInvalid: '4~19자리 계좌번호를 입력해 주세요.',
    laoQrInvalid: '올바른 LAO QR이 아니에요. QR을 다시 스캔해 전체 내용을 붙여 넣어 주세요.',
  },
};
