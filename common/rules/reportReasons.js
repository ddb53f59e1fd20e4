const USER_CONTENT_REASONS = ['spam', 'scam', 'harassment', 'inappropriate', 'privacy', 'other'];

const REASONS_BY_TARGET_TYPE = {
  listing: ['scam', 'spam', 'misleading', 'inappropriate', 'privacy', 'other'],
  message: ['spam', 'scam', 'jobScam', 'harassment', 'inappropriate', 'other'],
  user: ['spam', 'scam', 'jobScam', 'harassment', 'inappropriate', 'other'],
  business: ['misleading', 'scam', 'inappropriate', 'other'],
  phrase: ['wrongTranslation', 'inappropriate', 'other'],
  ad: ['misleading', 'scam', 'inappropriate', 'other'],
};

export const REPORT_REASONS = [
  ...new Set([...USER_CONTENT_REASONS, ...Object.values(REASONS_BY_TARGET_TYPE).flat()]),
];

/** Returns the reasons that the app offers for `targetType`. `isJob` marks a job listing. */
export function listReportReasons({ targetType, isJob }) {
  const reasons = REASONS_BY_TARGET_TYPE[targetType] ?? USER_CONTENT_REASONS;
  return isJob ? reasons.map((reason) => (reason === 'scam' ? 'jobScam' : reason)) : reasons;
}
