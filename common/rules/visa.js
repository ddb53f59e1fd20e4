/**
 * Returns the visa rule of `country` for `nationality` (alpha-2) entering on `entryDate`. Without a
 * rule in force, the result has only `officialUrl` and a `requirement` of `citizen` or `unknown`.
 */
export function getVisaRule(country, nationality, entryDate) {
  const officialUrl = country.visaUrl ?? null;
  if (nationality === country.code) return { requirement: 'citizen', officialUrl };

  const rule = country.visaRules.find((candidate) => candidate.nationality === nationality);
  const isInForce = rule && (!rule.validUntil || entryDate <= rule.validUntil);
  if (!isInForce) return { requirement: 'unknown', officialUrl };
  return { ...rule, officialUrl: rule.officialUrl ?? officialUrl };
}
