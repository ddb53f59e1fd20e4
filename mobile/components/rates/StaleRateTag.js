import { countStaleDays } from '@majung/common/rules/rates.js';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useNow } from '../../hooks/useNow.js';
import Tag from '../ui/Tag.js';

export default function StaleRateTag({ rateQuote }) {
  const { t } = useLocale();
  const dayCount = countStaleDays(rateQuote, useNow());
  if (dayCount === 0) return null;
  return <Tag tone="warning" label={t('exchange.stale', { count: dayCount })} style={styles.tag} />;
}

const styles = StyleSheet.create({
  tag: { alignSelf: 'flex-start', maxWidth: '100%' },
});
