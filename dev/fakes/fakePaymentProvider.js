import { randomUUID } from 'node:crypto';

const DECLINED_RESULT = { status: 'declined', paymentRef: null };

/**
 * A card provider that moves no money. An amount ending in .01 is declined. One ending in .02 is
 * charged, but its first response times out. Any other succeeds.
 */
export function createFakePaymentProvider() {
  const chargeByKey = new Map();
  const listCharges = () =>
    [...chargeByKey.values()].filter(({ status }) => status === 'succeeded');

  return {
    listCharges,

    async createCharge({ idempotencyKey, amount, currency }) {
      if (chargeByKey.has(idempotencyKey)) return chargeByKey.get(idempotencyKey);
      const charge = amount.endsWith('.01')
        ? DECLINED_RESULT
        : {
            status: 'succeeded',
            paymentRef: `fake_${randomUUID()}`,
            amount,
            currency,
            isRefunded: false,
          };
      chargeByKey.set(idempotencyKey, charge);
      if (amount.endsWith('.02')) throw new DOMException('The response timed out', 'TimeoutError');
      return charge;
    },

    async finalizeCharge({ idempotencyKey }) {
      if (!chargeByKey.has(idempotencyKey)) chargeByKey.set(idempotencyKey, DECLINED_RESULT);
      return chargeByKey.get(idempotencyKey);
    },

    async refundCharge({ paymentRef }) {
      // A charge from before a restart is no longer in memory.
      const charge = listCharges().find((candidate) => candidate.paymentRef === paymentRef);
      if (charge) charge.isRefunded = true;
    },
  };
}
