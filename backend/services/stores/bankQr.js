// EMVCo merchant-presented QR payloads. A field is a two-digit tag, a two-digit length and a value.
import { ApiError } from '@majung/common/ApiError.js';
import { BANK_QR_SCHEME_BY_CURRENCY } from '@majung/common/rules/stores/payments.js';
import { crc16ccitt } from 'crc';

const TAGS = {
  format: '00',
  initiationMethod: '01',
  promptPayAccount: '29',
  vietQrAccount: '38',
  currency: '53',
  amount: '54',
  country: '58',
  additionalData: '62',
};
const APPLICATION_IDS = {
  promptPay: 'A000000677010111',
  vietQr: 'A000000727',
  laoQr: 'A005266284662577',
};
const SINGLE_USE_INITIATION_METHOD = '12';
const CHECKSUM_HEADER = '6304';
const CHECKSUM_LENGTH = 4;

function encodeField(tag, ...valueParts) {
  const value = valueParts.join('');
  return `${tag}${String(value.length).padStart(2, '0')}${value}`;
}

function computeChecksum(text) {
  return crc16ccitt(text).toString(16).toUpperCase().padStart(CHECKSUM_LENGTH, '0');
}

function encodePayload(fields) {
  const text = [
    encodeField(TAGS.format, '01'),
    encodeField(TAGS.initiationMethod, SINGLE_USE_INITIATION_METHOD),
    ...fields,
    CHECKSUM_HEADER,
  ].join('');
  return text + computeChecksum(text);
}

function encodePromptPayId(promptPayId) {
  if (promptPayId.startsWith('+')) return encodeField('01', promptPayId.replace('+', '00'));
  const isTaxId = promptPayId.length === 13;
  return encodeField(isTaxId ? '02' : '03', promptPayId);
}

function buildPromptPayPayload({ promptPayId }, { total }) {
  return encodePayload([
    encodeField(
      TAGS.promptPayAccount,
      encodeField('00', APPLICATION_IDS.promptPay),
      encodePromptPayId(promptPayId),
    ),
    encodeField(TAGS.currency, '764'),
    encodeField(TAGS.amount, total),
    encodeField(TAGS.country, 'TH'),
  ]);
}

function buildVietQrPayload({ bankBin, accountNumber }, { total, paymentRef }) {
  return encodePayload([
    encodeField(
      TAGS.vietQrAccount,
      encodeField('00', APPLICATION_IDS.vietQr),
      encodeField('01', encodeField('00', bankBin), encodeField('01', accountNumber)),
      encodeField('02', 'QRIBFTTA'),
    ),
    encodeField(TAGS.currency, '704'),
    encodeField(TAGS.amount, total),
    encodeField(TAGS.country, 'VN'),
    encodeField(TAGS.additionalData, encodeField('08', paymentRef)),
  ]);
}

const PAYLOAD_BUILDERS = {
  promptPay: buildPromptPayPayload,
  vietQr: buildVietQrPayload,
  // Implementations of LAO QR disagree on an amount's decimals, so the customer types the amount.
  laoQr: ({ payload }) => payload,
};

export function buildBankQrPayload(bankQr, order) {
  return PAYLOAD_BUILDERS[bankQr.scheme](bankQr, order);
}

function isLaoQrPayload(payload) {
  const text = payload.slice(0, -CHECKSUM_LENGTH);
  return (
    text.startsWith(encodeField(TAGS.format, '01')) &&
    text.includes(APPLICATION_IDS.laoQr) &&
    text.endsWith(CHECKSUM_HEADER) &&
    computeChecksum(text) === payload.slice(-CHECKSUM_LENGTH).toUpperCase()
  );
}

/** Throws unless customers can pay an amount in `currency` with `bankQr`. */
export function checkBankQr({ scheme, payload }, currency) {
  if (scheme !== BANK_QR_SCHEME_BY_CURRENCY[currency]) {
    throw new ApiError(
      'PAYMENT_METHOD_UNAVAILABLE',
      `bankQr.scheme ${scheme} cannot receive ${currency}`,
    );
  }
  if (scheme === 'laoQr' && !isLaoQrPayload(payload)) {
    throw new ApiError(
      'VALIDATION_FAILED',
      'body.bankQr.payload: Expected a LAO QR payload with a valid CRC',
      {
        issues: [{ field: 'bankQr.payload', reason: 'laoQrInvalid' }],
      },
    );
  }
}
