import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bankQrSchema } from '@majung/common/schemas/paymentSchemas.js';
import fc from 'fast-check';
import { parse, withCrcTag } from 'promptparse';
import { QRPay } from 'vietnam-qr-pay';
import { assertProperty } from '../../../test/support/propertyTest.js';
import { buildBankQrPayload, checkBankQr } from './bankQr.js';

const LAO_QR_PAYLOAD = withCrcTag(
  '00020101021138280016A0052662846625770304DEMO53034185802LA',
  '63',
);

function parsePromptPay(promptPayId, total) {
  const isStrict = true;
  return parse(
    buildBankQrPayload(bankQrSchema.parse({ scheme: 'promptPay', promptPayId }), { total }),
    isStrict,
  );
}

const PROMPT_PAY_CASES = [
  ['081-000-0001', '01', '0066810000001'],
  ['0066 81 000 0001', '01', '0066810000001'],
  ['0-1055-00000-00-1', '02', '0105500000001'],
  ['004000000000001', '03', '004000000000001'],
];

for (const [typedId, subTag, expectedValue] of PROMPT_PAY_CASES) {
  test(`promptparse finds the PromptPay id ${typedId} under tag ${subTag}`, () => {
    assert.equal(parsePromptPay(typedId, '620.00').getTagValue('29', subTag), expectedValue);
  });
}

test('promptparse accepts the checksum and reads the amount of any total', () => {
  assertProperty(fc.integer({ min: 1, max: 1e9 }), (satang) => {
    const total = (satang / 100).toFixed(2);
    assert.equal(parsePromptPay('0810000001', total).getTagValue('54'), total);
  });
});

test('vietnam-qr-pay reads the account, amount and memo of any VietQR', () => {
  assertProperty(
    fc.stringMatching(/^\d{4,19}$/),
    fc.integer({ min: 1000 }).map(String),
    (accountNumber, total) => {
      const bankQr = { scheme: 'vietQr', bankBin: '970400', accountNumber };
      const qr = new QRPay(buildBankQrPayload(bankQr, { total, paymentRef: 'MJ A27 3F9C01' }));
      assert.deepEqual(
        [
          qr.isValid,
          qr.consumer.bankBin,
          qr.consumer.bankNumber,
          qr.amount,
          qr.additionalData.purpose,
        ],
        [true, '970400', accountNumber, total, 'MJ A27 3F9C01'],
      );
    },
  );
});

test('a valid LAO QR is shown as supplied', () => {
  const bankQr = { scheme: 'laoQr', payload: LAO_QR_PAYLOAD };
  checkBankQr(bankQr, 'LAK');
  assert.equal(buildBankQrPayload(bankQr, { total: '90000' }), LAO_QR_PAYLOAD);
});

test('a LAO QR with a mistyped character is refused', () => {
  const payload = LAO_QR_PAYLOAD.replace('DEMO', 'DEM0');
  assert.throws(() => checkBankQr({ scheme: 'laoQr', payload }, 'LAK'), {
    code: 'VALIDATION_FAILED',
  });
});

test('PromptPay is refused for a store that prices in dollars', () => {
  assert.throws(() => checkBankQr({ scheme: 'promptPay' }, 'USD'), {
    code: 'PAYMENT_METHOD_UNAVAILABLE',
  });
});
