import { MINUTE_MS } from '@majung/common/rules/dates.js';
import { MEGABYTE } from '@majung/common/rules/media.js';
import { measureProgress } from '@majung/common/rules/uploadQueue.js';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useNow } from '../../hooks/useNow.js';
import AppText from '../ui/AppText.js';
import Icon from '../ui/Icon.js';
import ProgressBar from '../ui/ProgressBar.js';
import Row from '../ui/Row.js';

const CLOCK_INTERVAL_MS = 10_000;
const APPEARANCE_BY_STATUS = {
  waiting: { icon: 'time-outline', color: 'textSecondary' },
  waitingForWifi: { icon: 'wifi', color: 'warning' },
  offline: { icon: 'cloud-offline', color: 'warning' },
  processing: { icon: 'sparkles', color: 'primaryText' },
  retrying: { icon: 'time-outline', color: 'textSecondary' },
  failed: { icon: 'alert-circle', color: 'danger' },
  done: { icon: 'checkmark-circle', color: 'primaryText' },
};

const toMegabytes = (byteCount) => Math.ceil((10 * byteCount) / MEGABYTE) / 10;

export default function UploadStatus({ job }) {
  const { t, formatAge } = useLocale();
  const now = useNow(CLOCK_INTERVAL_MS);

  if (job.status === 'uploading') {
    const { sentByteCount, totalByteCount } = measureProgress(job);
    const label = t('uploads.status.uploading', {
      sent: toMegabytes(sentByteCount),
      total: toMegabytes(totalByteCount),
    });
    return (
      <>
        <ProgressBar progress={sentByteCount / totalByteCount} label={label} />
        <AppText variant="caption" color="textSecondary" isNumeric>
          {label}
        </AppText>
      </>
    );
  }

  const { icon, color } = APPEARANCE_BY_STATUS[job.status];
  return (
    <Row gap="xs">
      <Icon name={icon} size={15} color={color} />
      <AppText variant="caption" color={color} style={styles.label}>
        {t(`uploads.status.${job.status}`, {
          minutes: Math.max(Math.round((job.resumeAtMs - now) / MINUTE_MS), 1),
          age: job.postedAt && formatAge(job.postedAt, now),
        })}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
