export default {
  notificationKinds: {
    orderPlaced: {
      title: 'New order {{number}}',
      body: 'Accept or reject it for {{businessName}}.',
    },
    orderAccepted: {
      title: 'Order {{number}} accepted',
      body: '{{businessName}} is preparing it.',
    },
    orderReady: { title: 'Order {{number}} is ready', body: 'Pick it up at {{businessName}}.' },
    orderDispatched: {
      title: 'Order {{number}} is on its way',
      body: '{{businessName}} is bringing it to you.',
    },
    orderDelivered: {
      title: 'Order {{number}} is complete',
      body: 'Thanks for ordering from {{businessName}}.',
    },
    orderRejected: {
      title: 'Order {{number}} wasn’t accepted',
      body: '{{businessName}} couldn’t take it. Tap to see why.',
    },
    orderCancelled: {
      title: 'Order {{number}} was cancelled',
      body: 'Tap to see what happened at {{businessName}}.',
    },
    orderWithdrawn: {
      title: 'Order {{number}} was cancelled',
      body: '{{businessName}} doesn’t need to prepare it.',
    },
    orderExpired: {
      title: 'You missed order {{number}}',
      body: 'Pause orders at {{businessName}} while you’re away.',
    },
    orderPaid: {
      title: 'Payment received',
      body: '{{businessName}} confirmed your payment for order {{number}}.',
    },
    orderRefunded: {
      title: 'Order {{number}} was refunded',
      body: 'Your payment to {{businessName}} has been returned.',
    },
    reservationRequested: {
      title: 'New reservation request',
      body: 'A party of {{partySize}} wants to book {{businessName}}.',
    },
    reservationConfirmed: {
      title: 'Reservation confirmed',
      body: '{{businessName}} is expecting your party of {{partySize}}.',
    },
    reservationDeclined: {
      title: 'Reservation declined',
      body: '{{businessName}} couldn’t take it. Try another time.',
    },
    reservationCancelled: {
      title: 'Reservation cancelled',
      body: 'Tap to see what happened at {{businessName}}.',
    },
    reservationWithdrawn: {
      title: 'Reservation cancelled',
      body: 'A party of {{partySize}} isn’t coming to {{businessName}}.',
    },
    reservationExpired: {
      title: 'You missed a reservation',
      body: 'A request at {{businessName}} wasn’t answered in time.',
    },
    businessApproved: {
      title: 'Your store is approved',
      body: 'Customers can now find {{businessName}}.',
    },
    businessRejected: {
      title: 'Your store needs changes',
      body: 'See what to fix for {{businessName}}, then resubmit.',
    },
    businessSuspended: {
      title: 'Your store is suspended',
      body: 'Customers can’t see {{businessName}} for now.',
    },
    businessPending: {
      title: 'Your store is under review',
      body: 'We’re taking another look at {{businessName}}.',
    },
  },
  auditActions: {
    businessApproved: 'Approved a store',
    businessRejected: 'Rejected a store',
    businessSuspended: 'Suspended a store',
    businessPending: 'Returned a store to review',
    businessEdited: 'Edited a store',
  },
  jobNames: {
    'expire-orders': 'Rejecting unanswered orders',
    'expire-reservations': 'Declining unanswered reservations',
    'settle-charges': 'Checking card payments',
    'refund-order': 'Refunding an order',
    'alert-store-owner': 'Alerting a store owner',
  },
  reports: {
    targetTypes: { menuItem: 'Menu item' },
  },
  errors: {
    PAYMENT_DECLINED: 'Your card was declined. Nothing was charged.',
    STORE_CLOSED: 'This store is closed right now.',
    STORE_PAUSED: 'This store has paused orders for a moment.',
    STORE_SERVICE_NOT_OFFERED: 'This store doesn’t offer that service.',
    STORE_CURRENCY_LOCKED: 'The currency can’t change once there’s a menu or a bank QR.',
    STORE_LIMIT_REACHED: 'You can have up to {{maximum}}. Delete one first.',
    MENU_ITEM_UNAVAILABLE: '{{name}} has just sold out. Nothing was charged.',
    MENU_ITEM_REMOVED: 'Something in your cart is no longer on the menu. Nothing was charged.',
    MENU_PRICE_CHANGED: '{{name}} now costs {{price}}. Check the total and order again.',
    ORDER_TOTAL_CHANGED: 'The total is now {{total}}. Check it and order again.',
    ORDER_STATUS_CONFLICT: 'This order has just changed, so that’s no longer possible.',
    DELIVERY_BELOW_MINIMUM: 'Delivery starts at {{minimum}}. Add {{shortfall}} more.',
    DELIVERY_OUT_OF_RANGE: 'This store delivers only within {{radiusKm}} km.',
    PAYMENT_METHOD_UNAVAILABLE: 'That way to pay isn’t available at this store.',
    PAYMENT_IN_PROGRESS: 'We’re still checking your card payment. Try again in a minute.',
    PAYMENT_UNCONFIRMED: 'Your payment is taking longer than usual.',
    RESERVATION_TOO_SOON: 'Choose a time at least {{minutes}} minutes from now.',
    RESERVATION_TOO_FAR_AHEAD: 'You can book up to {{days}} days ahead.',
    RESERVATION_OUTSIDE_HOURS: 'The store is closed at that time.',
    RESERVATION_STATUS_CONFLICT: 'This reservation has just changed, so that’s no longer possible.',
    RESERVATION_CANCELLATION_CLOSED:
      'A confirmed reservation can be cancelled up to {{hours}} hours before. Please contact the store.',
  },
  validation: {
    promotionEndsBeforeStart: 'The end date can’t be before the start date.',
    promotionEndsInPast: 'Choose today or a later date.',
    promptPayIdInvalid: 'Enter a Thai mobile number, a 13-digit tax ID or a 15-digit wallet ID.',
    bankBinInvalid: 'Enter your bank’s 6-digit BIN.',
    accountNumberInvalid: 'Enter an account number of 4 to 19 letters or digits.',
    laoQrInvalid: 'That isn’t a complete LAO QR. Scan your QR again and paste all of its text.',
  },
};
