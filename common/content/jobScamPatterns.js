// These patterns run on one lowercase sentence, without separators between its Korean letters.
// Normalization turns the abbreviation ㅌㄹ into \u1110\u1105, and ㅋㅌ into \u110f\u1110.

const TELEGRAM_PATTERNS = [
  /텔[레래](?!마케|비|콤|세일)|텔그|\u1110\u1105/,
  /\b(telegram|tg|t\.me)\b/,
];

/**
 * A sentence has a signal when it matches one of its `subjects` and one of its `cues`, in any order.
 * Its `exemptions`, the ordinary uses of the same words, are deleted first.
 */
export const PATTERNS_BY_SIGNAL = {
  passportCustody: {
    subjects: [/(?<![참급부])여권|패스포트/, /\b(passports?|(travel|identity|id) documents?)\b/],
    cues: [
      // Handing over
      /맡[기겨아길깁긴습]|수거|압수|회수|반납|제출|걷[습어고는]|거[둡둬두]/,
      /넘[기겨]|(가져|받아)[갑가둡]|[주내](시면|셔야)/,
      /\b(hand(ed)?|surrender\w*|submit\w*|collect\w*|confiscat\w*|turn(ed)?)\b/,
      /\b(give|given|take|takes|taken|leave|left)\b/,
      // Keeping
      /보관|금고|담보|예치|관리|(가지고|갖고|들고)있/,
      /\b(keeps?|kept|holds?|holding|held|withh[eo]ld|retain\w*|stor(e|es|ed)|lock\w*)\b/,
      /\b(safe|safeguard\w*|safekeeping|secure[sd]?|custody|deposit\w*|collateral)\b/,
      /\b((stays?|remains?|be) (with|in|at)|look(s|ed)? after)\b/,
      // Giving back
      /반환|돌려/,
      /\b(return(s|ed)?|back|released?)\b/,
    ],
    exemptions: [
      /여권(과|및)?(사본|복사본|스캔|사진|번호|정보|소지|유효|만료|지참|확인|재?발급)/g,
      /(고객|손님|투숙객)의?여권|\b(guest|customer|client)s?['’]? passports?\b/g,
      /\b(cop(y|ies)|scans?|photos?|pictures?) of (\w+ ){0,3}passports?\b/g,
      /\bpassports?[ -](cop(y|ies)|scans?|photos?|size\w*|numbers?|details|holders?|valid\w*)\b/g,
      /\b(valid|hold an? \w+) passports?\b/g,
    ],
  },
  prepaidFlight: {
    subjects: [
      /항공|비행기|뱅기|티[켓케]팅|(왕복|편도)(티켓|표)|(출국|입국|오시?는)(비용|경비|티켓|표)/,
      /\b(flights?|air ?fares?|(air|airline|plane|one-way|round-trip|return) tickets?|e-tickets?)\b/,
      /\b(fl(y|ies) you|flown|travel (costs?|expenses)|tickets?(?=(,| and) visa))\b/,
    ],
    cues: [
      // Free of charge
      /무료|공짜|무상|제공|전액|몸만|지원(?!자|서|방법|가능|업무|바랍)/,
      /\b(free|no (cost|charge|payment)|nothing|on us|our expense|includ(ed|es))\b/,
      // Listed as a benefit
      /복지|혜택/,
      /\b(benefits?|perks?|package|offers?|complimentary)\b/,
      // Paid or booked by the employer
      /선지급|선결제|선불|대납|차감|공제|끊어|(회사|당사|본사|저희|사측).{0,6}(부담|결제|책임|냅|쏩)/,
      /(해|내|사|잡아)(드[리려립릴림]|줍|줌|줘)/,
      /\b((pre-?)?paid|pays?|cover(s|ed)?|provide[sd]?|sponsor\w*|shoulder\w*|deduct\w*|advanced?)\b/,
      /\b(buys?|bought|(we|will|we['’]ll|company|employer|hr) (book|arrange|send|handle)s?)\b/,
      /\b(booked|arranged|fronts?|fund(s|ed)?|taken? care of|fl(y|ies) you|flown)\b/,
    ],
    exemptions: [
      /항공(사|화물|운송|물류|정비|업)/g,
      /항공.{0,12}(업무|담당|판매|경력|(본인|개인|각자)부담|자비)/g,
      /\bflight (attendants?|crew|instructors?|school|operations|bookings|reservations)\b/g,
      /(고객|손님)의?(항공|비행기)/g,
      /\bown (flights?|air ?fare|travel)\b/g,
      /\bflights (\w+ ){0,2}for (\w+ ){0,2}(customers|clients|guests)\b/g,
    ],
  },
  messengerOnly: {
    subjects: [
      ...TELEGRAM_PATTERNS,
      /카카오톡|카톡|\u110f\u1110|오픈(채팅|톡)|라인|위챗|[왓와]츠앱|잘로|시그널|메신저/,
      /\b(whats ?app|wechat|kakao( ?talk)?|zalo|viber|signal|messenger)\b/,
      /\b((on|via|by|through|over|my|add) line|line(?= id| app| only|:? ?@))\b/,
    ],
    cues: [
      // The only channel
      /오직|(로|에서|문의|연락|상담|지원|그램|텔레|톡|라인|챗|앱|채팅|시그널|메신저)만(?!족|들)/,
      /\b(only|exclusively|solely|strictly|all (communication|contact|[ei]nquiries))\b/,
      // Other channels refused
      /(전화|통화|문자|메일|외).{0,8}(사절|불가|금지|안받|받지않|안됩|안돼)/,
      /\b(no|not|never|don['’]?t) (\w+ ){0,2}(calls?|phone|e-?mails?)\b/,
    ],
    exemptions: [/(온|오프|생산|조립|봉제|가이드|데드|에어)라인/g, /\bsignal processing\b/g],
  },
};

/** A messenger that is given as a contact. Telegram counts on any mention. */
export const MESSENGER_CONTACT_PATTERNS = {
  ...PATTERNS_BY_SIGNAL.messengerOnly,
  cues: [
    ...TELEGRAM_PATTERNS,
    /아이디|문의(?!응대)|연락|주세요|추가|친추/,
    /\b(id|dm|message|text|contact|add|apply|reach|me)\b/,
    // An account name
    /@\w|[가-힣:] ?[a-z]\w{3}/,
  ],
};

export const PHONE_OR_EMAIL_PATTERNS = [
  /(\+|\b0)\d([ -]?\d){7}/,
  /\w@[\w-]+\.[a-z]/,
  /(전화|메일)(또는|혹은|이?나)|(또는|혹은|이나)(전화|이?메일)/,
  /\b((?<!not |n['’]t |no )call (\w+ ){0,2}or|or (call|phone|e-?mail) (us|the|our))\b/,
];
