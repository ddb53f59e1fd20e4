/** Returns a rule in a few words, such as "Visa-free · 90 days". */
export function describeVisaRule(t, { requirement, permittedDayCount }) {
  const requirementText = t(`countryInfo.visa.requirements.${requirement}`);
  if (!permittedDayCount) return requirementText;
  return `${requirementText} · ${t('countryInfo.visa.days', { count: permittedDayCount })}`;
}
