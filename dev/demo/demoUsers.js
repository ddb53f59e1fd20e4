// Everybody here is fictional.
function defineUser(key, displayName, homeCountry, currentCountry, role = 'user') {
  const language = homeCountry === 'KR' ? 'ko' : 'en';
  return [
    key,
    { authId: `${key}@majung.test`, displayName, homeCountry, currentCountry, language, role },
  ];
}

export const TEST_LOGINS = Object.fromEntries([
  defineUser('traveler', 'Minji', 'KR', 'TH'),
  defineUser('resident', '박준호', 'KR', 'LA'),
  defineUser('owner', '김서연', 'KR', 'TH', 'business'),
  defineUser('admin', 'Majung Team', 'KR', 'TH', 'admin'),
]);

export const DEMO_USERS = {
  ...TEST_LOGINS,
  ...Object.fromEntries([
    defineUser('jiwoo', 'Jiwoo', 'KR', 'TH'),
    defineUser('haneul', '방콕 하늘맘', 'KR', 'TH'),
    defineUser('taeyang', '태양', 'KR', 'TH'),
    defineUser('somchai', 'Somchai', 'TH', 'TH'),
    defineUser('ploy', 'Ploy', 'TH', 'TH'),
    defineUser('emma', 'Emma', 'AU', 'TH'),
    defineUser('sujin', '메콩 수진', 'KR', 'LA'),
    defineUser('noy', 'Noy', 'LA', 'LA'),
    defineUser('doyun', '다낭 도윤', 'KR', 'VN'),
    defineUser('linh', 'Linh', 'VN', 'VN'),
    defineUser('daniel', 'Daniel', 'US', 'VN'),
    defineUser('recruiter', '해외취업 김실장', 'KR', 'LA'),
    defineUser('spammer', 'Lucky Spin 777', 'US', 'TH'),
    defineUser('moneyChanger', '24시 환전', 'KR', 'TH'),
  ]),
};
