// Every advertiser is fictional, so each ad leads to a screen of the app.
const ADS = [
  {
    placement: 'home',
    countryCode: 'TH',
    title: { ko: '집밥이 그리울 땐', en: 'Miss home cooking?' },
    subtitle: { ko: '수쿰빗에서 먹는 김치찌개', en: 'Kimchi stew in Sukhumvit' },
    illustration: 'pot-of-food',
    background: 'peach',
    targetUrl: '/stores',
  },
  {
    placement: 'home',
    countryCode: 'LA',
    title: { ko: '메콩강 보며 커피 한잔', en: 'Coffee by the Mekong' },
    subtitle: { ko: '오늘 아침에 볶은 볼라벤 원두', en: 'Bolaven beans, roasted today' },
    illustration: 'hot-beverage',
    background: 'sand',
    targetUrl: '/stores',
  },
  {
    placement: 'home',
    countryCode: 'VN',
    title: { ko: '다낭에서 한 달 살기', en: 'A month in Da Nang' },
    subtitle: { ko: '미케 해변 앞 풀옵션 숙소', en: 'Furnished flats by My Khe' },
    illustration: 'house-with-garden',
    background: 'mint',
    targetUrl: '/community?type=realEstate',
  },
  {
    placement: 'community',
    title: { ko: '한국 식재료, 문 앞까지', en: 'Korean groceries, delivered' },
    subtitle: { ko: '김치와 라면을 오늘 받아요', en: 'Kimchi and ramyeon by tonight' },
    illustration: 'shopping-bags',
    background: 'lavender',
    targetUrl: '/stores',
  },
  {
    placement: 'stores',
    title: { ko: '사장님, 가게를 알려 보세요', en: 'Put your store on the map' },
    subtitle: { ko: '베타 기간에는 등록이 무료예요', en: 'List it free during the beta' },
    illustration: 'megaphone',
    background: 'sky',
    targetUrl: '/business',
  },
  {
    placement: 'home',
    title: { ko: '귀국 짐, 미리 보내세요', en: 'Moving back home?' },
    subtitle: { ko: '한국까지 문 앞 배송', en: 'Door-to-door shipping to Korea' },
    illustration: 'package',
    background: 'sky',
    targetUrl: '/stores',
    active: false,
  },
];

export default {
  name: 'ads',
  async seedData({ users }) {
    for (const body of ADS.toReversed()) await users.admin.api.post('/admin/ads', { body });
  },
};
