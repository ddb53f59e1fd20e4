import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { HONEST_POSTS, SCAM_POSTS_BY_SIGNAL } from '../../test/support/jobPostSamples.js';
import { assertProperty } from '../../test/support/propertyTest.js';
import { findJobScamSignals } from './jobScamSignals.js';

const findSignals = (body) => findJobScamSignals({ type: 'job', title: 'Staff', body });

const TEXTS_BY_SIGNAL = {
  passportCustody: [
    '여권은 회사에서 안전하게 보관합니다',
    '도착하면 여권을 맡겨 주세요',
    '입사 시 여권 원본 제출',
    '여권은 비자 진행 때문에 사무실에서 가지고 있습니다',
    '입국 후 여권은 팀장님께 제출해 주세요',
    '도착하면 여권 담보로 잡습니다',
    'HR will take your passport on arrival',
    'You must submit your original passport',
    'Passport to be surrendered on arrival',
    'We will keep your passport during the contract.',
    'The company holds passports.',
    'Passports are held by HR',
    'Your passport stays with the manager',
    'Hand over your passport on arrival',
    '여권은 계약 종료 시 반환해 드립니다',
    '여권:\n회사 보관',
    'Travel documents will be collected at the airport',
  ],
  prepaidFlight: [
    '항공권·숙소 제공',
    '비행기 표는 저희가 끊어 드려요',
    '무료 왕복 항공권',
    '항공료 전액 회사 부담',
    '왕복 티켓 끊어드립니다 몸만 오세요',
    '항공 숙식 전액 지원',
    '회사에서 항공권 예매해드립니다',
    '티켓팅 해드립니다',
    'We book your flight and pick you up',
    'Free ticket, visa and accommodation',
    '오시는 비행기 저희가 잡아드립니다',
    'We fly you in at no cost',
    'Prepaid flight and hotel',
    'We pay for your one-way flight',
    'Airfare, visa and housing provided',
    'Benefits: flight, private room, 3 meals',
  ],
  messengerOnly: [
    '텔레그램으로만 문의 주세요',
    '텔.레.그.램 @job_king',
    '연락은 카톡으로만 받아요',
    'ㅌㄹ @money88 문의',
    '지원 문의 카톡 아이디 job777',
    '전화 문의 사절, 라인 주세요',
    't.me/highpayjob',
    'Add LINE ID @jobs88 to apply',
    'DM me on WhatsApp, no calls',
    'Contact: WhatsApp only',
    'Apply only via LINE',
    '오픈채팅 외 연락은 받지 않습니다',
    'Interview by Signal chat, we do not take phone calls',
    'Message @hr_fast on ＴＥＬＥＧＲＡＭ',
  ],
};

for (const [signal, texts] of Object.entries(TEXTS_BY_SIGNAL)) {
  test(`${signal} is found in Korean and English`, () => {
    for (const text of texts) assert.deepEqual(findSignals(text), [signal], text);
  });
}

test('ordinary mentions of passports, flights and messengers are no signal', () => {
  const texts = [
    '이력서와 여권 사본을 제출해 주세요',
    '항공권 발권 업무 경력자 우대',
    '항공권은 본인 부담이에요',
    '온라인으로만 접수합니다',
    '카톡 또는 전화로 문의하세요',
    '여행사 항공권 예약 및 고객 지원 업무',
    '여권 소지자, 창고 보관 업무',
    '가이드라인만 지키면 됩니다',
    '텔레마케팅 경력 우대',
    'Line cook only, weekends',
    'Production line supervisor only',
    'Reporting line: General Manager',
    'Keep your passport valid for six months',
    'Applicants must hold a valid passport.',
    'Flight attendant training provided',
    'Apply online only',
    '고객 여권 접수와 서류 관리 업무',
    'I can pay for my own flight',
    'Call 081-234-5678 or use Telegram',
    'Telegram or jobs@example.com',
  ];
  for (const text of texts) assert.deepEqual(findSignals(text), [], text);
});

test('a cue in another sentence than its subject is no signal', () => {
  assert.deepEqual(findSignals('Bring your passport. You will keep stock records.'), []);
});

test('at least 23 of 30 held-out scam posts have their signal', () => {
  const detectedPosts = Object.entries(SCAM_POSTS_BY_SIGNAL).flatMap(([signal, posts]) =>
    posts.filter((post) => findSignals(post).includes(signal)),
  );
  assert.ok(detectedPosts.length >= 23, `Detected ${detectedPosts.length} posts`);
});

test('no held-out honest post has a signal', () => {
  for (const post of HONEST_POSTS) assert.deepEqual(findSignals(post), [], post);
});

test('only a job listing has signals', () => {
  assert.deepEqual(findJobScamSignals({ type: 'travelInfo', title: '여권 보관 요령' }), []);
});

test('separators between Korean syllables do not hide a signal', () => {
  const separatorArbitrary = fc.string({
    unit: fc.constantFrom(' ', '.', '*', '\u200b', '\n'),
    maxLength: 3,
  });
  assertProperty(separatorArbitrary, (separator) => {
    assert.deepEqual(findSignals([...'여권보관'].join(separator)), ['passportCustody']);
  });
});
