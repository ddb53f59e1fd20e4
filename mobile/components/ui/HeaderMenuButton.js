import { useLocale } from '../../hooks/useLocale.js';
import HeaderButton from './HeaderButton.js';

export default function HeaderMenuButton({ onPress }) {
  const { t } = useLocale();
  return <HeaderButton icon="ellipsis-horizontal" label={t('common.more')} onPress={onPress} />;
}
