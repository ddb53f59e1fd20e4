// Ids and coordinates are from GeoNames (https://www.geonames.org), licensed under CC BY 4.0.

function createCities(countryCode, timeZone, rows) {
  return rows.map(([id, ko, en, lat, lng]) => ({
    id,
    name: { ko, en },
    countryCode,
    lat,
    lng,
    timeZone,
  }));
}

/** The cities that the app knows offline, by destination country, the main city first. */
export const DESTINATION_CITIES = {
  TH: createCities('TH', 'Asia/Bangkok', [
    ['1609350', '방콕', 'Bangkok', 13.75398, 100.50144],
    ['1153671', '치앙마이', 'Chiang Mai', 18.79038, 98.98468],
    ['1614295', '파타야', 'Pattaya', 12.93333, 100.88333],
    ['1151254', '푸껫', 'Phuket', 7.89059, 98.3981],
    ['1606250', '시라차', 'Si Racha', 13.17372, 100.93111],
    ['1153269', '후아힌', 'Hua Hin', 12.57065, 99.95876],
    ['1152633', '끄라비', 'Krabi', 8.07257, 98.91052],
    ['1154689', '코사무이', 'Ko Samui', 9.53567, 99.93567],
    ['1153669', '치앙라이', 'Chiang Rai', 19.90858, 99.8325],
  ]),
  LA: createCities('LA', 'Asia/Vientiane', [
    ['1651944', '비엔티안', 'Vientiane', 17.96667, 102.6],
    ['1655559', '루앙프라방', 'Luang Prabang', 19.8933, 102.1525],
    ['1655087', '방비엥', 'Vang Vieng', 18.9235, 102.44784],
    ['1654379', '팍세', 'Pakse', 15.12022, 105.79898],
    ['1653316', '사반나켓', 'Savannakhet', 16.5703, 104.7622],
  ]),
  VN: createCities('VN', 'Asia/Ho_Chi_Minh', [
    ['1581130', '하노이', 'Hanoi', 21.0245, 105.84117],
    ['1566083', '호치민', 'Ho Chi Minh City', 10.82302, 106.62965],
    ['1583992', '다낭', 'Da Nang', 16.06778, 108.22083],
    ['1572151', '나트랑', 'Nha Trang', 12.24507, 109.19432],
    ['1580541', '호이안', 'Hoi An', 15.87944, 108.335],
    ['12253704', '푸꾸옥', 'Phu Quoc', 10.28715, 104.01047],
    ['1584071', '달랏', 'Da Lat', 11.94646, 108.44193],
    ['1581298', '하이퐁', 'Hai Phong', 20.86481, 106.68345],
    ['1591449', '박닌', 'Bac Ninh', 21.18608, 106.07631],
    ['1580410', '하롱', 'Ha Long', 20.95045, 107.07336],
  ]),
  KR: createCities('KR', 'Asia/Seoul', [
    ['1835848', '서울', 'Seoul', 37.566, 126.9784],
    ['1838524', '부산', 'Busan', 35.10168, 129.03004],
    ['1846266', '제주', 'Jeju', 33.50972, 126.52194],
    ['1843564', '인천', 'Incheon', 37.45646, 126.70515],
    ['1835329', '대구', 'Daegu', 35.87028, 128.59111],
    ['1835235', '대전', 'Daejeon', 36.34913, 127.38493],
    ['1841811', '광주', 'Gwangju', 35.15472, 126.91556],
    ['1841603', '경주', 'Gyeongju', 35.84278, 129.21167],
  ]),
};
