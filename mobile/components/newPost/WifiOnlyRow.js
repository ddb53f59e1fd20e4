import { useConnectionType } from '../../hooks/useConnection.js';
import { useLocale } from '../../hooks/useLocale.js';
import { describeNonWifiConnection } from '../../utils/describeNonWifiConnection.js';
import SwitchRow from '../ui/SwitchRow.js';

export default function WifiOnlyRow({ value, onChange }) {
  const { t } = useLocale();
  const connectionType = useConnectionType();
  const subtitle =
    value && connectionType !== 'wifi'
      ? t('newPost.wifiOnlyWaiting', { reason: describeNonWifiConnection(t, connectionType) })
      : t('newPost.wifiOnlyHint');
  return (
    <SwitchRow
      icon="wifi-outline"
      title={t('newPost.wifiOnly')}
      subtitle={subtitle}
      value={value}
      onChange={onChange}
    />
  );
}
