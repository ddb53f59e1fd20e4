export const BANGKOK = { countryCode: 'TH', cityId: '1609350' };
export const VIENTIANE = { countryCode: 'LA', cityId: '1651944' };
export const DA_NANG = { countryCode: 'VN', cityId: '1583992' };
