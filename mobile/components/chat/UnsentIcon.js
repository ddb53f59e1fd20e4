import { View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import Icon from '../ui/Icon.js';

export default function UnsentIcon({ hasFailed }) {
  const { t } = useLocale();
  return (
    <View accessible role="img" aria-label={t(`chat.statuses.${hasFailed ? 'failed' : 'pending'}`)}>
      <Icon
        name={hasFailed ? 'alert-circle' : 'time-outline'}
        color={hasFailed ? 'danger' : 'textSecondary'}
        size={15}
      />
    </View>
  );
}
