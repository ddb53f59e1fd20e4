import { CONSULAR_CALL_CENTER } from '@majung/common/content/countries/consularCallCenter.js';
import { useLocale } from '../../hooks/useLocale.js';
import Notice from '../ui/Notice.js';

/** For a job without scam signals: the rule misses some scams, so silence must not imply safety. */
export default function JobSafetyAdvice() {
  const { t } = useLocale();
  return (
    <Notice
      tone="neutral"
      message={t('jobScam.generalAdvice', { number: CONSULAR_CALL_CENTER.number })}
    />
  );
}
