import { getCountryName, isCountryCode } from '@majung/common/rules/countryNames.js';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { spacing } from '../../theme/index.js';
import { getUserName } from '../../utils/chatLabels.js';
import { joinLabels } from '../../utils/joinLabels.js';
import AppText from '../ui/AppText.js';
import Chevron from '../ui/Chevron.js';
import Column from '../ui/Column.js';
import IllustrationTile from '../ui/IllustrationTile.js';
import Row from '../ui/Row.js';
import Touchable from '../ui/Touchable.js';

const DEFAULT_ARTWORK = { name: 'memo', gradient: 'sand' };
const ARTWORK_BY_TARGET_TYPE = {
  reportCase: { name: 'triangular-flag', gradient: 'peach' },
  user: { name: 'shield', gradient: 'peach' },
  word: { name: 'magnifying-glass-tilted-left', gradient: 'sand' },
  ad: { name: 'megaphone', gradient: 'sky' },
  business: { name: 'convenience-store', gradient: 'lavender' },
  feedback: { name: 'closed-mailbox-with-raised-flag', gradient: 'sky' },
  job: { name: 'wrench', gradient: 'mint' },
  feed: { name: 'satellite-antenna', gradient: 'mint' },
  country: { name: 'globe-showing-asia-australia', gradient: 'sky' },
  appLink: { name: 'mobile-phone', gradient: 'lavender' },
};

function getTargetName({ t, language }, { targetType, targetId, targetName }) {
  if (targetType === 'feed') return t(`importFeeds.kinds.${targetId}.title`);
  return isCountryCode(targetId) ? getCountryName(targetId, language) : targetName;
}

export default function AuditEntryRow({ entry, onPress }) {
  const locale = useLocale();
  const { t, formatInstant } = locale;
  const { admin, action, targetType, createdAt } = entry;
  const targetName = getTargetName(locale, entry);
  // A newer server can record actions that this version of the app has no label for.
  const label = t([`auditActions.${action}`, 'admin.auditLog.otherAction']);
  const Container = onPress ? Touchable : View;

  return (
    <Container onPress={onPress}>
      <Row gap="md" style={styles.row}>
        <IllustrationTile {...(ARTWORK_BY_TARGET_TYPE[targetType] ?? DEFAULT_ARTWORK)} size={44} />
        <Column gap="xxs" flex={1}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {targetName ?? label}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {joinLabels([targetName && label, getUserName(t, admin)])}
          </AppText>
        </Column>
        <AppText variant="caption" color="textSecondary">
          {formatInstant(createdAt, 'time')}
        </AppText>
        {onPress && <Chevron />}
      </Row>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
