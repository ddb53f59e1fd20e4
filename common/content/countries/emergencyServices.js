export const POLICE = { kind: 'police', service: { ko: '경찰', en: 'Police' } };
export const AMBULANCE = { kind: 'ambulance', service: { ko: '구급차', en: 'Ambulance' } };
export const FIRE = { kind: 'fire', service: { ko: '소방', en: 'Fire' } };
