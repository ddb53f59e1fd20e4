import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale.js';
import { useUploadSummary } from '../../services/uploadQueueService.js';
import ListRow from '../ui/ListRow.js';
import RowGroup from '../ui/RowGroup.js';
import Tag from '../ui/Tag.js';

export default function ActivityRows() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const uploadSummary = useUploadSummary();
  return (
    <RowGroup>
      <ListRow
        icon="cloud-upload-outline"
        title={t('uploads.title')}
        trailing={uploadSummary ? <Tag tone="warning" label={uploadSummary} /> : undefined}
        onPress={() => navigation.navigate('MyUploads')}
      />
      <ListRow
        icon="calendar-outline"
        title={t('me.reservations')}
        onPress={() => navigation.navigate('Reservations')}
      />
      <ListRow
        icon="bookmark-outline"
        title={t('me.saved')}
        onPress={() => navigation.navigate('Saved')}
      />
    </RowGroup>
  );
}
