import { getCountryName, isCountryCode } from '@majung/common/rules/countryNames.js';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { spacing } from '../../theme/index.js';
import { getUserName } from '../../utils/chatLabels.js';
import IllustratedAvatar from '../chat/IllustratedAvatar.js';
import AppText from '../ui/AppText.js';
import Chevron from '../ui/Chevron.js';
import Column from '../ui/Column.js';
import Row from '../ui/Row.js';
import Touchable from '../ui/Touchable.js';

const ILLUSTRATION_BY_TARGET_TYPE = {
  reportCase: 'triangular-flag',
  user: 'shield',
  word: 'magnifying-glass-tilted-left',
  ad: 'megaphone',
  business: 'convenience-store',
  feedback: 'closed-mailbox-with-raised-flag',
  job: 'wrench',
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
        <IllustratedAvatar
          illustration={ILLUSTRATION_BY_TARGET_TYPE[targetType] ?? 'memo'}
          size={44}
        />
        <Column gap="xxs" flex={1}>
          <AppText variant="bodyStrong">{label}</AppText>
          {Boolean(targetName) && <AppText numberOfLines={2}>{targetName}</AppText>}
          <AppText variant="caption" color="textSecondary">
            {`${getUserName(t, admin)} · ${formatInstant(createdAt)}`}
          </AppText>
        </Column>
        {onPress && <Chevron />}
      </Row>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
