export default {
  home: {
    betaLabel: '베타: 의견 보내기',
    greetings: {
      morning: '좋은 아침이에요',
      afternoon: '안녕하세요',
      evening: '편안한 저녁이에요',
    },
    namedGreetings: {
      morning: '{{name}}님, 좋은 아침이에요',
      afternoon: '{{name}}님, 안녕하세요',
      evening: '{{name}}님, 편안한 저녁이에요',
    },
    shortcuts: {
      EntryPrep: '입국 준비',
      CountryInfo: '국가 정보',
      Stores: '주변 가게',
      Emergency: '긴급 연락',
    },
    rates: '환율',
    calculator: '계산기',
    noPinnedPairsTitle: '자주 보는 환율을 모아 보세요',
    noPinnedPairsMessage: '관심 환율에 별표하면 여기에 표시돼요.',
    offlineTitle: '인터넷에 연결되면 환율을 보여 드려요',
    offlineMessage: '입국 준비, 국가 정보, 긴급 연락은 지금도 쓸 수 있어요.',
    weekForecast: '7일 예보',
    noForecast: '예보 없음',
  },
};
