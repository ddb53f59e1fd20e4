import { groupDigits } from '@majung/common/rules/money.js';
import { formatChangePercent } from '@majung/common/rules/rateFormatting.js';
import { getDayChangePercent } from '@majung/common/rules/rates.js';

/** Returns `USD → THB`, or `100 VND → KRW` for a rate that is quoted per several units. */
export function formatPairLabel({ base, quote }, unitCount = 1) {
  const label = `${base} → ${quote}`;
  return unitCount === 1 ? label : `${groupDigits(unitCount)} ${label}`;
}

/** Returns the day change's `label` and `tone`. As in Korea, a rise is red and a fall is blue. */
export function describeDayChange(rateQuote) {
  const percent = getDayChangePercent(rateQuote);
  if (percent === null) return { label: '–', tone: 'neutral' };
  const label = formatChangePercent(percent);
  if (percent === 0) return { label, tone: 'neutral' };
  return { label, tone: percent > 0 ? 'danger' : 'info' };
}
