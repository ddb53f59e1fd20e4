import { AD_BACKGROUNDS, AD_ILLUSTRATIONS } from '@majung/common/schemas/adSchemas.js';
import AdForm from '../../components/ads/AdForm.js';
import { useLocale } from '../../hooks/useLocale.js';

const BLANK_AD = {
  placement: 'home',
  countryCode: null,
  title: { ko: '', en: '' },
  subtitle: { ko: '', en: '' },
  illustration: AD_ILLUSTRATIONS[0],
  background: AD_BACKGROUNDS[0],
  targetUrl: '',
  active: true,
};

export default function NewAdScreen() {
  const { t } = useLocale();
  return <AdForm ad={BLANK_AD} title={t('admin.ads.create')} />;
}
