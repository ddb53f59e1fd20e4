import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { spacing } from '../../theme/index.js';
import AppText from '../ui/AppText.js';
import Column from '../ui/Column.js';
import Icon from '../ui/Icon.js';
import Touchable from '../ui/Touchable.js';
import UnsentIcon from './UnsentIcon.js';

/** The time and delivery mark beside a bubble. */
export default function MessageStatus({ row, onOpenMenu }) {
  const { t, formatInstant } = useLocale();
  const { message, status, showsStatus, endsRun } = row;

  if (status === 'pending') return <UnsentIcon />;
  if (status === 'failed') {
    return (
      <Touchable hitSlop={spacing.sm} onPress={onOpenMenu} style={styles.failure}>
        <Icon name="alert-circle" size={20} color="danger" />
        <AppText variant="label" color="danger">
          {t('chat.statuses.failed')}
        </AppText>
      </Touchable>
    );
  }
  if (!endsRun && !showsStatus) return null;
  return (
    <Column gap="none" align="flex-end">
      {showsStatus && (
        <AppText variant="label" color={status === 'read' ? 'primaryText' : 'textSecondary'}>
          {t(`chat.statuses.${status}`)}
        </AppText>
      )}
      <AppText variant="label" weight="regular" color="textSecondary">
        {formatInstant(message.createdAt, 'clock')}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  failure: { alignItems: 'flex-end' },
});
