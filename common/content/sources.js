// docs/content-sources.md describes each source. An undated source has the date it was read.
const READ_DATE = '2027-01-08';

export const SOURCES = {
  aseanKoreaCentre: { name: 'aseankorea.org', date: READ_DATE },
  asiaTravelNote: { name: 'asiatravelnote.com', date: '2025-06-02' },
  entryCardGuide: { name: 'github.com/onlyoasis/entrycardguide', date: '2026-12-26' },
  finnishTravelAdvice: { name: 'lentohakukone.fi', date: READ_DATE },
  frommers: { name: 'frommers.com', date: READ_DATE },
  houseOfJars: { name: 'House of Jars', date: '2026-09-01' },
  inTheWorld: { name: 'intheworld.co.kr', date: READ_DATE },
  jetro: { name: 'jetro.go.jp', date: '2025-08-28' },
  korevium: { name: 'korevium.com', date: '2026-06-01' },
  laoEmbassyParis: { name: 'ambalaos-france.com', date: READ_DATE },
  laosGuide: { name: '라자 (Laos guide)', date: '2026-11-26' },
  passportIndex: { name: 'github.com/imorte/passport-index-data', date: '2026-12-23' },
  readyPort: { name: 'github.com/inhyeuk/readyport', date: '2026-10-10' },
  seoulist: { name: 'theseoulist.pages.dev', date: '2026-05-22' },
  timeZoneDatabase: { name: 'IANA tzdata 2025b', date: '2025-03-22' },
  travelVisaPro: { name: 'travelvisapro.com', date: READ_DATE },
  unattributedFiles: { name: 'github.com', date: READ_DATE },
  usEmbassyVientiane: { name: 'la.usembassy.gov', date: READ_DATE },
  vietnamRescueNews: { name: 'vietnam.vn', date: '2025-09-15' },
  vietnamVisaNews: { name: 'vietnam.vn', date: '2025-03-07' },
  visaGov: { name: 'visagov.com', date: '2024-08-28' },
  visaMundi: { name: 'visamundi.co', date: READ_DATE },
  vizaForms: { name: 'github.com/Nanan-Holdings/VIZA-monorepo', date: READ_DATE },
  worldPlugs: { name: 'github.com/benjiao/world-plugs', date: '2017-01-01' },
  worldStandards: { name: 'worldstandards.eu', date: '2024-01-23' },
};

/** Returns a fact's `{ status, date, source }`. The date is that of the first source. */
export function createVerification(status, ...sources) {
  return {
    status,
    date: sources[0]?.date ?? READ_DATE,
    source: sources.map(({ name }) => name).join(', ') || null,
  };
}
